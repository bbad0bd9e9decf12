import { listAccessibilityViolations } from './accessibility.js';
import { waitUntilLoaded } from './actions.js';
import { expect, test } from './fixtures.js';

const LONG_PERSON_NAME = 'María Guadalupe Villaseñor-Etxeberria';
const LONG_COMPANY_NAME = 'Cascade and High Desert Wildland Services';

const VARIANTS = {
  light: { colorScheme: 'light', safeAreaInsets: { top: 44, bottom: 24 } },
  dark: { colorScheme: 'dark', safeAreaInsets: { top: 44, bottom: 24 } },
  narrow: {
    colorScheme: 'light',
    viewport: { width: 320, height: 640 },
    safeAreaInsets: { top: 20 },
  },
};

async function applyLongNames({ database }) {
  await database('users').whereLike('displayName', 'M%').update({ displayName: LONG_PERSON_NAME });
  await database('companies').whereLike('name', 'Juniper%').update({ name: LONG_COMPANY_NAME });
}

/**
 * Defines one test per variant: light, dark, and Spanish at 320 pt with long names. `run` receives
 * the seeded `server`, the demo `users`, `openApp(user)`, `translate(english, spanish)` and
 * `capture(page, name)`, which writes screenshots/<variant>/<name>.png and checks accessibility.
 */
export function defineScreenshots(title, run) {
  for (const [variant, contextOptions] of Object.entries(VARIANTS)) {
    test(`${title} (${variant})`, async ({ server, openApp }) => {
      const isSpanish = variant === 'narrow';
      const users = await server.seed();
      await server.context.database('users').update({ language: isSpanish ? 'es' : 'en' });
      if (isSpanish) await applyLongNames(server.context);

      async function capture(page, name, { isLoading = false } = {}) {
        if (!isLoading) await waitUntilLoaded(page);
        // Lets images fade in and lists finish measuring.
        await page.waitForTimeout(500);
        await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
        expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
      }

      await run({
        server,
        users,
        capture,
        translate: (english, spanish) => (isSpanish ? spanish : english),
        openApp: (user, options) =>
          openApp(user, { ...contextOptions, locale: isSpanish ? 'es-US' : 'en-US', ...options }),
      });
    });
  }
}
