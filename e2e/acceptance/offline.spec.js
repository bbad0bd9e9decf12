import {
  getText,
  interceptApi,
  openLink,
  openTab,
  restartApp,
  restoreApi,
  setAirplaneMode,
  waitUntilCached,
} from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const TITLE = 'Engine crew for the season';

/** Opens the board with one opportunity on it and waits until the phone has stored it. */
async function openCachedBoard(server, openApp) {
  const company = await server.createCompany();
  const opportunity = await server.createOpportunity(company, {
    title: TITLE,
    description: 'Bring boots.',
  });
  const worker = await server.createUser();
  const page = await openApp(worker);
  await waitUntilCached(page, TITLE);
  return { page, company, opportunity, worker };
}

const listStorageKeys = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => /^(queries|secure)\./.test(key)));

test('a cold start with no network shows the cached list and its age', async ({
  server,
  openApp,
}) => {
  const { page } = await openCachedBoard(server, openApp);

  await setAirplaneMode(page, true);
  await restartApp(page);

  await expect(getText(page, TITLE)).toBeVisible();
  await expect(getText(page, /^Offline · updated/)).toBeVisible();
});

test('a detail that was opened before opens with no network', async ({ server, openApp }) => {
  const { page, opportunity } = await openCachedBoard(server, openApp);
  await openLink(page, `opportunities/${opportunity.id}`);
  // Only the detail response has this field.
  await waitUntilCached(page, 'requirementNames');
  await setAirplaneMode(page, true);
  await restartApp(page);

  await getText(page, TITLE).click();

  await expect(getText(page, 'Bring boots.')).toBeVisible();
});

test('cached rows show before the server answers', async ({ server, openApp }) => {
  const { page } = await openCachedBoard(server, openApp);

  await interceptApi(page, () => {});
  await restartApp(page);

  await expect(getText(page, TITLE)).toBeVisible({ timeout: 8_000 });
});

test('a connected phone that cannot reach the server recovers by itself', async ({
  server,
  openApp,
}) => {
  const { page, company } = await openCachedBoard(server, openApp);
  await interceptApi(page, (route) => route.abort('connectionrefused'));
  await restartApp(page);
  await expect(getText(page, /^Offline · updated/)).toBeVisible();
  await server.createOpportunity(company, { title: 'Sawyer for fuels work' });

  await restoreApi(page);

  await expect(getText(page, 'Sawyer for fuels work')).toBeVisible();
});

test('a 5xx keeps the rows and offers Retry', async ({ server, openApp }) => {
  const { page } = await openCachedBoard(server, openApp);

  await interceptApi(page, (route) =>
    route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await restartApp(page);

  await expect(page.getByRole('alert').getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(getText(page, TITLE)).toBeVisible();
});

test('a revoked token returns to Sign in and clears the phone', async ({ server, openApp }) => {
  const { page, worker } = await openCachedBoard(server, openApp);

  await worker.api.post('/auth/logout').expect(204);
  await restartApp(page);

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => listStorageKeys(page)).toEqual([]);
});

test('an unchanged roster poll is answered with 304', async ({ server, openApp }) => {
  const company = await server.createCompany();
  await server.createMember(company);
  const page = await openApp(company.owner);

  await page.waitForResponse(
    (response) => response.url().includes('/roster') && response.status() === 304,
  );

  await expect(getText(page, 'Marisol Reyes')).toBeVisible();
});

test('a hidden screen stops polling', async ({ server, openApp }) => {
  const company = await server.createCompany();
  const page = await openApp(company.owner);
  await page.waitForRequest(/\/roster/);
  await openTab(page, 'Me');
  await page.getByRole('heading', { name: 'Me', exact: true }).waitFor();

  const nextPoll = page.waitForRequest(/\/roster/, { timeout: 7_000 });

  await expect(nextPoll).rejects.toThrow('Timeout');
});
