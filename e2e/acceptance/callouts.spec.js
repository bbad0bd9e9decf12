import { createSession } from '../../server/src/modules/auth/sessions.js';
import { createApiClient } from '../../server/test/support/apiClient.js';
import { fillField, getButton, getText, openTab, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const TAP_BUDGET = 8;

/** Counts the taps that reach the page from now on. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    document.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

async function enterIncident(page) {
  await fillField(page, 'Incident name', 'Dry Creek Fire');
  await page.getByRole('button', { name: 'Incident location:' }).click();
  await fillField(page, 'Coordinates', "N 43° 42.0' W 121° 12.0'");
  await fillField(page, 'Place name', 'Dry Creek');
  await pressButton(page, 'Done');
}

/** Sends a Type 2 callout from the app's first screen. Returns the taps besides the incident's. */
async function sendType2Callout(page) {
  const getTapCount = await startTapCounter(page);
  await openTab(page, 'Rosters');
  await pressButton(page, 'New callout');
  await page.getByRole('radio', { name: 'Type 2 hand crew' }).click();

  const tapCountBeforeIncident = await getTapCount();
  await enterIncident(page);
  const incidentTapCount = (await getTapCount()) - tapCountBeforeIncident;

  await pressButton(page, 'Review members');
  await expect(page.getByRole('switch', { name: /Automatic backfill/ })).toBeChecked();
  await pressButton(page, 'Send 20 offers');
  await expect(getText(page, '0 of 20 confirmed')).toBeVisible();
  return (await getTapCount()) - incidentTapCount;
}

/** Acts as the members of the callout, each through the API with their own session. */
async function createMemberDriver(server, owner) {
  const { context, url } = server;
  const { id } = await context.database('opportunities').where({ title: 'Dry Creek Fire' }).first();

  async function listOffers(status) {
    const { body } = await owner.api.get(`/opportunities/${id}/offers`).expect(200);
    return body.items.filter((offer) => offer.status === status);
  }

  async function answerOffer(offer, action) {
    const api = createApiClient(url, await createSession(context, offer.userId));
    await api.post(`/offers/${offer.id}/${action}`).expect(200);
  }

  async function acceptReplacement() {
    await expect.poll(() => listOffers('sent')).toHaveLength(1);
    const [offer] = await listOffers('sent');
    await answerOffer(offer, 'accept');
  }

  return { opportunityId: id, listOffers, answerOffer, acceptReplacement };
}

test('sends 20 offers for a Type 2 crew within the tap budget', async ({ server, openApp }) => {
  const { owner } = await server.seed();

  const tapCount = await sendType2Callout(await openApp(owner));

  expect(tapCount).toBeLessThanOrEqual(TAP_BUDGET);
});

test('backfill completes the crew after a decline, an expiry and a withdrawal', async ({
  server,
  openApp,
}) => {
  const { owner } = await server.seed();
  const page = await openApp(owner);
  await sendType2Callout(page);
  const { opportunityId, listOffers, answerOffer, acceptReplacement } = await createMemberDriver(
    server,
    owner,
  );
  const offers = await listOffers('sent');
  const [declined, expired, withdrawn] = ['CRWB', 'FFT1', 'FFT2'].map((code) =>
    offers.find(({ positionCode }) => positionCode === code),
  );

  await test.step('the crew boss declines, a squad boss never answers and the rest accept', async () => {
    await answerOffer(declined, 'decline');
    await expect.poll(() => listOffers('sent')).toHaveLength(20);
    for (const offer of await listOffers('sent')) {
      if (offer.id !== expired.id) await answerOffer(offer, 'accept');
    }
    await expect(getText(page, '19 of 20 confirmed')).toBeVisible();
  });

  await test.step('the unanswered offer expires', async () => {
    server.advanceClock({ minutes: 31 });
    await server.runJob('expireOffers');
    await acceptReplacement();
  });

  await test.step('a firefighter withdraws', async () => {
    await answerOffer(withdrawn, 'withdraw');
    await acceptReplacement();
  });

  for (const name of ['Crew Boss: 1 of 1', 'Type 1: 3 of 3', 'Type 2: 16 of 16']) {
    await expect(page.getByRole('progressbar', { name })).toBeVisible();
  }
  const acceptedOffers = await listOffers('accepted');
  expect(acceptedOffers).toHaveLength(20);

  const manifest = await owner.api.get(`/opportunities/${opportunityId}/manifest?format=csv`);
  const manifestRows = manifest.text.split('\n').filter((row) => /\b(CRWB|FFT[12])\b/.test(row));
  expect(manifestRows).toHaveLength(20);
  for (const { user, positionCode } of acceptedOffers) {
    expect(manifestRows.find((row) => row.includes(user.displayName))).toContain(positionCode);
  }
});

test('a new crew shows its short position until a member covers it', async ({
  server,
  openApp,
}) => {
  const company = await server.createCompany();
  await server.createMember(company, {
    displayName: 'Tom Becker',
    certifications: ['ENGB', 'Red card'],
  });
  const page = await openApp(company.owner);
  await openTab(page, 'Rosters');
  await page.getByRole('radio', { name: 'Crews' }).click();
  await pressButton(page, 'New crew');
  await fillField(page, 'Crew name', 'Engine 61');
  await page.getByRole('radio', { name: 'Type 6 engine' }).click();
  await pressButton(page, 'Save crew');
  await expect(getText(page, 'Short 1 ENGB, 2 FFT2')).toBeVisible();

  await pressButton(page, 'Add members');
  await pressButton(page, 'Choose members');
  await page.getByRole('checkbox', { name: 'Tom Becker' }).click();
  await pressButton(page, 'Done · 1 chosen');
  await pressButton(page, 'Save crew');

  await expect(getButton(page, 'Call out Engine 61')).toBeVisible();
  await expect(getText(page, 'Short 2 FFT2')).toBeVisible();
});
