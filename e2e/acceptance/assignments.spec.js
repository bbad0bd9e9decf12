import { readFile } from 'node:fs/promises';
import { uploadTestFile } from '../../server/test/files/fixtures.js';
import {
  fillField,
  getButton,
  getText,
  openLink,
  openTab,
  pressButton,
  restartApp,
  setAirplaneMode,
  waitUntilCached,
} from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const HOUR_MS = 3_600_000;

/** Returns a job that reports in one hour, its company's owner, and a member with an offer. */
async function createOfferedWorker(server, offerOverrides) {
  const company = await server.createCompany();
  const worker = await server.createMember(company, { displayName: 'Ada Whitehorse' });
  const opportunity = await server.createUrgentOpportunity(company, {
    reportAt: new Date(Date.now() + HOUR_MS),
    reportLocation: { lat: 44.05, lng: -121.31, label: 'Juniper Ridge shop' },
  });
  const offer = await server.createOffer(opportunity, worker, offerOverrides);
  return { owner: company.owner, worker, opportunity, offer };
}

function createAssignedWorker(server) {
  return createOfferedWorker(server, { status: 'accepted', answeredAt: new Date() });
}

test('a worker goes from on my way to check-in to release', async ({ server, openApp }) => {
  const { owner, worker, opportunity, offer } = await createAssignedWorker(server);
  const workerPage = await openApp(worker);
  const adminPage = await openApp(owner);
  await openLink(workerPage, `assignments/${offer.id}`);
  await openLink(adminPage, `opportunities/${opportunity.id}/incident`);

  await pressButton(workerPage, 'On my way');
  await pressButton(workerPage, 'Send arrival time');
  await expect(getText(adminPage, 'On the way')).toBeVisible();

  await pressButton(workerPage, 'Arrived');
  await pressButton(adminPage, 'Check in Ada Whitehorse');
  await expect(getText(adminPage, '1 / 1')).toBeVisible();

  server.advanceClock({ days: 3 });
  await adminPage.getByRole('button', { name: 'Ada Whitehorse' }).click();
  await pressButton(adminPage, 'Release');
  await adminPage.getByRole('alertdialog').getByRole('button', { name: 'Release' }).click();
  await expect(getText(adminPage, 'Off the incident (1)')).toBeVisible();

  await openLink(workerPage, `users/${worker.id}/work-history`);
  await expect(workerPage.getByRole('button', { name: /Cedar Butte Fire.*3 days/ })).toBeVisible();
});

test('an accepted assignment opens after a cold start offline', async ({ server, openApp }) => {
  const { worker, offer } = await createOfferedWorker(server);
  await server.createCertification(worker, 'FFT2');
  const page = await openApp(worker);
  await openLink(page, `offers/${offer.id}`);
  await pressButton(page, 'Accept');
  await waitUntilCached(page, 'crewMates');

  await setAirplaneMode(page, true);
  await restartApp(page);
  await openTab(page, 'Rosters');
  await page.getByRole('button', { name: 'Your next assignment' }).click();

  await expect(getText(page, 'Juniper Ridge shop').first()).toBeVisible();
  await expect(getText(page, 'Firefighter Type 2')).toBeVisible();
});

test('a certification card that was never opened opens offline', async ({ server, openApp }) => {
  const { worker, offer } = await createAssignedWorker(server);
  const fileKey = await uploadTestFile(worker, 'document');
  await server.createCertification(worker, 'FFT2', { fileKey });
  const page = await openApp(worker);
  await page.waitForFunction(
    (cacheKey) => window.handlinePlatform.fileTransfer.findDownload({ cacheKey }),
    fileKey,
  );

  await setAirplaneMode(page, true);
  await openLink(page, `assignments/${offer.id}`);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Firefighter Type 2' }).click();

  expect((await download).suggestedFilename()).toBe('FFT2.pdf');
});

test('a worker withdraws with a reason', async ({ server, openApp }) => {
  const { worker, offer } = await createAssignedWorker(server);
  const page = await openApp(worker);
  await openLink(page, `assignments/${offer.id}`);

  await pressButton(page, 'Withdraw from assignment');
  await page.getByRole('dialog').getByRole('textbox').fill('Truck broke down');
  await page.getByRole('dialog').getByRole('button').last().click();

  await expect(getText(page, 'This assignment is cancelled')).toBeVisible();
});

test('the shared manifest lists a member and an added guest', async ({ server, openApp }) => {
  const { owner, opportunity } = await createAssignedWorker(server);
  const page = await openApp(owner);
  await openLink(page, `opportunities/${opportunity.id}/manifest`);
  await pressButton(page, 'Add person');
  await fillField(page, 'Name', 'José Muñoz');
  await pressButton(page, 'Save');

  const download = page.waitForEvent('download');
  await getButton(page, 'Share CSV').click();

  const csv = await readFile(await (await download).path(), 'utf8');
  expect(csv).toMatch(/1,Ada Whitehorse.*\n2,José Muñoz/);
});
