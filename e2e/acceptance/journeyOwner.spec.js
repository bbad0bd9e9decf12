import { readFile } from 'node:fs/promises';
import { fillField, getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const CREW = [
  { displayName: 'Tom Becker', email: 'tom@example.com', positionCode: 'ENGB' },
  { displayName: 'Ada Whitehorse', email: 'ada@example.com', positionCode: 'FFT2' },
  { displayName: 'José Muñoz', email: 'jose@example.com', positionCode: 'FFT2' },
];

const getRow = (page, name) => page.getByRole('button', { name });
const chooseOption = (page, name) => page.getByRole('radio', { name }).click();

async function createWorker(server, { positionCode, ...profile }) {
  const worker = await server.createUser(profile);
  await server.createCertification(worker, positionCode);
  await server.createCertification(worker, 'Red card');
  return worker;
}

/** Accepts the worker's only record in `collection`: a roster invite or an offer. */
async function acceptOnlyRecord({ api }, collection) {
  const { body } = await api.get(`/me/${collection}`).expect(200);
  await api.post(`/${collection}/${body.items[0].id}/accept`, {}).expect(200);
}

async function signUpOwner(page) {
  await pressButton(page, 'Create an account');
  await page.getByRole('textbox', { name: 'Email' }).fill('dale@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await pressButton(page, 'Create account');
  await getRow(page, 'I represent a company').click();
  await fillField(page, 'Company name', 'Juniper Ridge Fire');
  await pressButton(page, 'Region: Choose');
  await chooseOption(page, 'Northwest');
  await fillField(page, 'Your name', 'Dale Whitaker');
  await pressButton(page, 'Create company');
  await expect(getText(page, 'Nobody on the roster yet')).toBeVisible();
}

async function inviteCrew(page) {
  await pressButton(page, 'Add people');
  await getRow(page, 'Import a list').click();
  await fillField(page, 'Or paste email addresses', CREW.map(({ email }) => email).join('\n'));
  await pressButton(page, 'Check addresses');
  await pressButton(page, 'Send 3 invites');
  await expect(getText(page, 'Invited', { exact: true })).toHaveCount(3);
}

async function buildEngineCrew(page) {
  await chooseOption(page, 'Crews');
  await pressButton(page, 'New crew');
  await fillField(page, 'Crew name', 'Engine 61');
  await chooseOption(page, 'Type 6 engine');
  await pressButton(page, 'Choose members');
  for (const { displayName } of CREW) {
    await page.getByRole('checkbox', { name: displayName }).click();
  }
  await pressButton(page, 'Done · 3 chosen');
  await pressButton(page, 'Save crew');
  await expect(getText(page, 'Going (3)')).toBeVisible();
  await pressButton(page, 'Back');
}

async function issueRadio(page) {
  await chooseOption(page, 'Gear');
  await pressButton(page, 'Add item');
  await fillField(page, 'Name', 'BK radio');
  await pressButton(page, 'Save');
  await pressButton(page, 'Issue gear');
  await getRow(page, 'Issue to:').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Tom Becker' }).click();
  await page.getByRole('checkbox', { name: 'BK radio' }).click();
  await pressButton(page, 'Issue 1 item');
  await expect(getRow(page, 'BK radio')).toContainText('Tom Becker');
}

async function callOutCrew(page) {
  await chooseOption(page, 'Members');
  await pressButton(page, 'New callout');
  await fillField(page, 'Incident name', 'Dry Creek Fire');
  await getRow(page, 'Incident location:').click();
  await fillField(page, 'Coordinates', '43.7, -121.2');
  await fillField(page, 'Place name', 'Dry Creek');
  await pressButton(page, 'Done');
  await pressButton(page, 'Review members');
  await expect(getText(page, '3 from Engine 61')).toBeVisible();
  await pressButton(page, 'Send 3 offers');
  await expect(getText(page, '0 of 3 confirmed')).toBeVisible();
}

async function shareManifest(page) {
  await pressButton(page, 'Manifest');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share CSV');
  const csv = await readFile(await (await download).path(), 'utf8');
  for (const { displayName } of CREW) expect(csv).toContain(displayName);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
}

async function releaseCrew(page) {
  await getRow(page, 'Dry Creek Fire').click();
  await getRow(page, /^More/).click();
  await getRow(page, 'Release the whole crew').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Release' }).click();
  await expect(getText(page, 'Off the incident (3)')).toBeVisible();
  await pressButton(page, 'Back');
}

async function returnRadio(page) {
  await getRow(page, 'Tom Becker').click();
  await getRow(page, 'BK radio').click();
  await pressButton(page, 'Return');
  await chooseOption(page, 'Worn');
  await pressButton(page, 'Return to stock');
  await expect(getText(page, 'Returned by Tom Becker')).toBeVisible();
}

test('an owner goes from sign-up to a released crew and returned gear', async ({
  server,
  openApp,
}) => {
  test.slow();
  const workers = await Promise.all(CREW.map((member) => createWorker(server, member)));
  const page = await openApp();

  await signUpOwner(page);
  await inviteCrew(page);
  for (const worker of workers) await acceptOnlyRecord(worker, 'memberships');
  await expect(getText(page, 'Active', { exact: true })).toHaveCount(3);
  await buildEngineCrew(page);
  await issueRadio(page);

  await callOutCrew(page);
  for (const worker of workers) await acceptOnlyRecord(worker, 'offers');
  await expect(getText(page, '3 of 3 confirmed')).toBeVisible();
  await shareManifest(page);

  server.advanceClock({ days: 3 });
  await releaseCrew(page);
  await returnRadio(page);
});
