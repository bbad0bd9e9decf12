import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from './startTestServer.js';

// Runs in the page before the app. The session is stored once, so that sign-out survives a reload.
function prepareApp({ apiUrl, session }) {
  window.handlineApiUrl = apiUrl;
  Object.defineProperty(navigator, 'onLine', { get: () => !localStorage.getItem('test.offline') });
  if (session && !localStorage.getItem('test.started')) {
    localStorage.setItem('secure.session', JSON.stringify(session));
  }
  localStorage.setItem('test.started', 'true');
}

export const test = baseTest.extend({
  /** Each test has its own server and database. */
  server: async ({}, use) => {
    const server = await startTestServer();
    await use(server);
    await server.stop();
  },

  /** `openApp(user?, contextOptions?)` opens one phone, signed in as `user`, and returns its page. */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const pageErrors = [];

    await use(async (user, { safeAreaInsets, ...contextOptions } = {}) => {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...contextOptions });
      contexts.push(context);
      const session = user && { token: user.token, userId: user.id };
      await context.addInitScript(prepareApp, { apiUrl: server.url, session });
      // Keeps a development server's hot reload from restarting the app during a test.
      await context.routeWebSocket(/.*/, () => {});
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.message));
      if (safeAreaInsets) {
        const devtools = await context.newCDPSession(page);
        await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
      }
      await page.goto('/');
      await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
