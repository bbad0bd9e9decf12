import { setTimeout as delay } from 'node:timers/promises';
import { uploadTestFile } from '../../server/test/files/fixtures.js';
import {
  getButton,
  getText,
  interceptApi,
  pressButton,
  restartApp,
  restoreApi,
  setAirplaneMode,
  waitUntilCached,
} from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const CONFIRMED = "You're confirmed";
const REPORT_LOCATION = { lat: 44.05, lng: -121.31, label: 'Juniper Ridge shop' };
const RESPONSE_DELAY_MS = 800;

/** Opens the app of a squad boss who has a card and overlapping offers from two companies. */
async function openAppWithTwoOffers(server, openApp) {
  const company = await server.createCompany();
  const otherCompany = await server.createCompany({ name: 'Cascade Wildland' });
  const worker = await server.createMember(company, { displayName: 'Marisol Reyes' });
  await server.createMembership(otherCompany, worker);
  const fileKey = await uploadTestFile(worker, 'document');
  await server.createCertification(worker, 'FFT1', { fileKey });
  const opportunities = [
    await server.createUrgentOpportunity(company, { reportLocation: REPORT_LOCATION }),
    await server.createUrgentOpportunity(otherCompany, { title: 'Elk Fire' }),
  ];
  await Promise.all(opportunities.map((opportunity) => server.createOffer(opportunity, worker)));

  const page = await openApp(worker);
  await expect(getOfferBanners(page)).toHaveCount(2);
  return { page, fileKey };
}

const getOfferBanners = (page) => page.getByRole('button', { name: /Offer from|have an offer/ });
const isAccept = (route) => route.request().url().endsWith('/accept');

async function pressButtonMatching(page, name) {
  await page.getByRole('button', { name }).click();
}

function waitUntilDownloaded(page, fileKey) {
  return expect
    .poll(
      () =>
        page.evaluate(
          (cacheKey) => window.handlinePlatform.fileTransfer.findDownload({ cacheKey }),
          fileKey,
        ),
      { timeout: 30_000 },
    )
    .toBeTruthy();
}

/** Delays every response, and drops that of an accept after the server has stored it. */
function simulateWeakSignal(page) {
  return interceptApi(page, async (route) => {
    await delay(RESPONSE_DELAY_MS);
    if (!isAccept(route)) return route.continue();
    await route.fetch();
    return route.abort('timedout');
  });
}

test('a squad boss compares two offers, accepts on weak signal and shows a card offline', async ({
  server,
  openApp,
}) => {
  const { page, fileKey } = await openAppWithTwoOffers(server, openApp);

  await test.step('compare the offers in airplane mode', async () => {
    await setAirplaneMode(page, true);
    await pressButtonMatching(page, /Offer from Cascade Wildland/);
    await pressButton(page, 'See the other offer');
    await expect(getText(page, 'Elk Fire with Cascade Wildland')).toBeVisible();
  });

  await test.step('an accept in airplane mode is not confirmed', async () => {
    await pressButton(page, 'Accept');
    await expect(getText(page, "Your answer isn't confirmed")).toBeVisible();
  });

  await test.step('an accept whose response is lost is confirmed', async () => {
    await setAirplaneMode(page, false);
    await simulateWeakSignal(page);
    await pressButton(page, 'Accept');
    await expect(getText(page, CONFIRMED)).toBeVisible();
    await waitUntilDownloaded(page, fileKey);
    await waitUntilCached(page, fileKey);
  });

  // The fake file transfer keeps downloads in memory, so the card is opened before the cold start.
  await test.step('the card opens in airplane mode', async () => {
    await setAirplaneMode(page, true);
    await pressButton(page, 'View assignment');
    const download = page.waitForEvent('download');
    await pressButtonMatching(page, 'Firefighter Type 1');
    expect((await download).suggestedFilename()).toBe('FFT1.pdf');
  });

  await test.step('only the assignment remains after a cold start', async () => {
    await restartApp(page);
    await expect(page.getByRole('button', { name: 'Your next assignment' })).toBeVisible();
    await expect(getOfferBanners(page)).toHaveCount(0);
  });
});

test('the report location opens when the signal is lost right after an accept', async ({
  server,
  openApp,
}) => {
  const { page } = await openAppWithTwoOffers(server, openApp);
  await pressButtonMatching(page, /Offer from Juniper Ridge Fire/);
  await interceptApi(page, (route) => (isAccept(route) ? route.continue() : route.abort()));

  await pressButton(page, 'Accept');
  await pressButton(page, 'View assignment');

  await expect(getButton(page, 'On my way')).toBeVisible();
  await expect(getText(page, REPORT_LOCATION.label).first()).toBeVisible();
});

test('a card is downloaded again after a failed download', async ({ server, openApp }) => {
  const { page, fileKey } = await openAppWithTwoOffers(server, openApp);
  await page.route(`**/files/${fileKey}*`, (route) => route.fulfill({ status: 503 }));
  await pressButtonMatching(page, /Offer from Juniper Ridge Fire/);
  const failedDownload = page.waitForResponse(`**/files/${fileKey}*`);
  await pressButton(page, 'Accept');
  await failedDownload;

  await restoreApi(page);

  await waitUntilDownloaded(page, fileKey);
});
