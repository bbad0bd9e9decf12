import {
  fillField,
  getButton,
  getText,
  openLink,
  openTab,
  pressButton,
} from '../support/actions.js';
import { chooseFiles } from '../support/chooseFiles.js';
import { expect, test } from '../support/fixtures.js';

const getMemberRow = (page, name) => page.getByRole('button', { name }).first();

test('acceptance check 4: an accepted invite shows as active on the roster within 5 seconds', async ({
  server,
  openApp,
}) => {
  const company = await server.createCompany();
  const worker = await server.createUser({ phone: '541-555-0142' });
  const adminPage = await openApp(company.owner);
  await pressButton(adminPage, 'Invite');
  await fillField(adminPage, 'Name or email address', 'marisol');
  await pressButton(adminPage, 'Invite Marisol Reyes');
  await expect(getText(adminPage, 'Invite sent to Marisol Reyes')).toBeVisible();
  await pressButton(adminPage, 'Back');
  await expect(getMemberRow(adminPage, 'Marisol Reyes')).toContainText('Invited');

  const workerPage = await openApp(worker);
  await openTab(workerPage, 'Rosters');
  await pressButton(workerPage, 'Accept');

  await expect(getMemberRow(adminPage, 'Marisol Reyes')).toContainText('Active', {
    timeout: 5_000,
  });
});

test('acceptance check 5: a worker on two rosters sees both companies', async ({
  server,
  openApp,
}) => {
  const worker = await server.createMember(await server.createCompany());
  await server.createMembership(await server.createCompany({ name: 'Cascade Wildland' }), worker);
  const page = await openApp(worker);

  await openTab(page, 'Rosters');

  await expect(getText(page, 'Juniper Ridge Fire', { exact: true })).toBeVisible();
  await expect(getText(page, 'Cascade Wildland', { exact: true })).toBeVisible();
});

test("acceptance check 11: a worker's request for another company's roster is denied", async ({
  server,
}) => {
  const worker = await server.createMember(await server.createCompany());
  const otherCompany = await server.createCompany({ name: 'Cascade Wildland' });
  await server.createMember(otherCompany, { displayName: 'Ada Whitehorse' });

  const response = await worker.api.get(`/companies/${otherCompany.id}/roster`);

  expect(response.status).toBe(403);
  expect(response.text).not.toContain('Ada Whitehorse');
});

test('an 80-row spreadsheet becomes 80 invites', async ({ server, openApp }) => {
  const company = await server.createCompany();
  const rows = Array.from(
    { length: 80 },
    (_, index) => `"Muñoz, José ${index}";jose${index}@example.com`,
  );
  const csvText = ['\uFEFFCrew list', '', 'Nombre;Correo', ...rows].join('\r\n');
  const page = await openApp(company.owner);

  await pressButton(page, 'Invite');
  await page.getByRole('button', { name: 'Import a list' }).click();
  await chooseFiles(page, 'Choose a file', {
    name: 'crew.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(csvText),
  });
  await pressButton(page, 'Send 80 invites');

  await expect(getMemberRow(page, 'Muñoz, José 0')).toContainText('Invited');
  const roster = await company.owner.api.get(
    `/companies/${company.id}/roster?status=invited&limit=200`,
  );
  expect(roster.body.items).toHaveLength(80);
});

test('a worker joins through a shared link and the admin approves', async ({ server, openApp }) => {
  const company = await server.createCompany({ joinCode: 'K7RM4WXP' });
  const workerPage = await openApp(await server.createUser());
  await openLink(workerPage, 'join/K7RM4WXP');
  await fillField(workerPage, 'Phone number', '541-555-0142');
  await pressButton(workerPage, 'Ask to join');
  await expect(getText(workerPage, 'Waiting for approval')).toBeVisible();

  const adminPage = await openApp(company.owner);
  await pressButton(adminPage, '1 join request');
  await pressButton(adminPage, 'Approve Marisol Reyes');

  await expect(getText(workerPage, 'Choose the positions you want')).toBeVisible();
});

test("a date that a worker marks shows on the admin's roster", async ({ server, openApp }) => {
  const company = await server.createCompany();
  const workerPage = await openApp(await server.createMember(company));
  await openTab(workerPage, 'Rosters');

  await workerPage
    .getByRole('button', { name: /^\w{3} \d+, \d{4}$/, disabled: false })
    .first()
    .click();
  await getButton(workerPage, 'Unavailable').click();
  await expect(getText(workerPage, 'Availability saved')).toBeVisible();

  const adminPage = await openApp(company.owner);
  await expect(getMemberRow(adminPage, 'Marisol Reyes')).toContainText('Unavailable');
});

test('the roster is exported as a CSV file', async ({ server, openApp }) => {
  const company = await server.createCompany();
  const page = await openApp(company.owner);
  await pressButton(page, 'Invite');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export the roster' }).click(),
  ]);

  expect(download.suggestedFilename()).toMatch(/^roster-[\d-]+\.csv$/);
});

test('a roster of 1,000 members mounts only the rows near the screen', async ({
  server,
  openApp,
}) => {
  const company = await server.createCompany();
  const text = Array.from({ length: 1000 }, (_, index) => `member${index}@example.com`).join('\n');
  await company.owner.api.post(`/companies/${company.id}/roster-imports?confirm=true`, { text });
  const page = await openApp(company.owner);
  const rows = getText(page, /^member\d+@example\.com$/);

  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getText(page, /^member99\d@/).first()).toBeVisible({ timeout: 500 });
  }).toPass();

  expect(await rows.count()).toBeLessThan(60);
});
