import {
  getButton,
  getText,
  interceptApi,
  openTab,
  pressButton,
  setAirplaneMode,
} from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const listAlertTitles = (page) =>
  page.evaluate(() => window.handlinePlatform.pushGateway.receivedAlerts.map(({ title }) => title));
const openLastAlert = (page) =>
  page.evaluate(() => window.handlinePlatform.pushGateway.openAlert());

/** Opens a member's app and resolves once it has a live cursor. */
async function openMemberApp(server, openApp) {
  const company = await server.createCompany();
  const worker = await server.createMember(company);
  const opportunity = await server.createUrgentOpportunity(company);
  const page = await openApp(worker);
  await page.waitForFunction((userId) => localStorage.getItem(`alertCursor.${userId}`), worker.id);

  const sendOffer = () =>
    company.owner.api
      .post(`/opportunities/${opportunity.id}/offers`, { userIds: [worker.id] })
      .expect(201);
  return { page, worker, opportunity, sendOffer };
}

test('opening an alert lands on Offer detail without waiting for a request', async ({
  server,
  openApp,
}) => {
  const { page, sendOffer } = await openMemberApp(server, openApp);
  await sendOffer();
  await expect.poll(() => listAlertTitles(page)).toEqual(['Offer: Cedar Butte Fire']);
  await interceptApi(page, () => {});

  await openLastAlert(page);

  await expect(page.getByRole('heading', { name: 'Cedar Butte Fire' })).toBeVisible();
  await expect(getButton(page, 'Accept')).toBeEnabled();
});

test('a scripted offer opens Offer detail', async ({ server, openApp }) => {
  const { page, worker, opportunity } = await openMemberApp(server, openApp);
  const { id } = await server.createOffer(opportunity, worker);
  const { body: offer } = await worker.api.get(`/offers/${id}`).expect(200);

  await page.evaluate((record) => window.handlinePlatform.pushGateway.emitOffer(record), offer);
  await openLastAlert(page);

  await expect(getButton(page, 'Accept')).toBeEnabled();
});

test('an offer sent while the phone had no signal arrives on reconnect', async ({
  server,
  openApp,
}) => {
  const { page, sendOffer } = await openMemberApp(server, openApp);
  await setAirplaneMode(page, true);
  await page.reload();
  await page.getByRole('tablist').waitFor();
  await sendOffer();

  await setAirplaneMode(page, false);

  await expect.poll(() => listAlertTitles(page)).toEqual(['Offer: Cedar Butte Fire']);
});

test('the unread badge counts a new notification until it is opened', async ({
  server,
  openApp,
}) => {
  const { page, sendOffer } = await openMemberApp(server, openApp);
  await sendOffer();

  await page.getByRole('tab', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: /^Unread. Offer/ }).click();
  await pressButton(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Notifications', exact: true })).toBeVisible();
});

test('Enable alerts tells the server that alerts are on', async ({ server, openApp }) => {
  const { page, worker } = await openMemberApp(server, openApp);
  await openTab(page, 'Me');

  await pressButton(page, 'Enable alerts');

  await expect
    .poll(() => server.context.database('users').where({ id: worker.id }).first('alertsEnabled'))
    .toEqual({ alertsEnabled: true });
});

test('a test alert reaches the gateway', async ({ server, openApp }) => {
  const { page } = await openMemberApp(server, openApp);
  await openTab(page, 'Notifications');
  await pressButton(page, 'Enable alerts');
  await pressButton(page, 'Notification settings');

  await pressButton(page, 'Send a test alert');

  await expect(getText(page, 'Test alert sent')).toBeVisible();
  await expect.poll(() => listAlertTitles(page)).toEqual(['Test alert']);
});
