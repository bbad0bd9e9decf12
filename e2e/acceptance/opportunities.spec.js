import {
  fillField,
  getButton,
  getText,
  openLink,
  openTab,
  pickDate,
  pressButton,
} from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const BEND = { lat: 44.0582, lng: -121.3153, label: 'Bend, OR' };

async function createNearAndFarJobs(server) {
  const company = await server.createCompany();
  await server.createOpportunity(company, { title: 'Engine crew in Bend' });
  await server.createOpportunity(company, {
    title: 'Hand crew in Fairbanks',
    lat: 64.84,
    lng: -147.6,
    locationLabel: 'Fairbanks, AK',
  });
}

test('acceptance check 9: without location or a home base the list is unfiltered, with a banner', async ({
  server,
  openApp,
}) => {
  await createNearAndFarJobs(server);
  const page = await openApp(await server.createUser({ homeBase: null }));
  await page.evaluate(() => Object.assign(window.handlinePlatform.location, { answer: 'blocked' }));

  await pressButton(page, 'Use my location');
  await expect(getText(page, 'Location is off for Handline')).toBeVisible();
  await pressButton(page, 'Cancel');

  await expect(getText(page, 'Showing all locations')).toBeVisible();
  await expect(getText(page, 'Engine crew in Bend')).toBeVisible();
  await expect(getText(page, 'Hand crew in Fairbanks')).toBeVisible();
});

test('granting location limits the list to the default radius', async ({ server, openApp }) => {
  await createNearAndFarJobs(server);
  const page = await openApp(await server.createUser({ homeBase: null }));
  await expect(getText(page, 'Hand crew in Fairbanks')).toBeVisible();

  await pressButton(page, 'Use my location');

  await expect(getText(page, 'Bend, OR · < 1 mi')).toBeVisible();
  await expect(getText(page, 'Hand crew in Fairbanks')).toBeHidden();
});

test('a worker applies, and the admin accepts and invites them to the roster', async ({
  server,
  openApp,
}) => {
  const company = await server.createCompany();
  const opportunity = await server.createOpportunity(company, { title: 'Fuels crew' });
  const worker = await server.createUser({ homeBase: BEND });

  const workerPage = await openApp(worker);
  await getText(workerPage, 'Fuels crew').click();
  await pressButton(workerPage, 'Apply');
  await fillField(workerPage, 'Note', 'Two seasons on an engine.');
  await workerPage.getByRole('dialog').getByRole('textbox').last().fill('541-555-0142');
  await pressButton(workerPage, 'Send application');
  await expect(getText(workerPage, 'You applied')).toBeVisible();

  const adminPage = await openApp(company.owner);
  await openLink(adminPage, `opportunities/${opportunity.id}`);
  await pressButton(adminPage, 'Applicants (1)');
  await expect(getText(adminPage, 'Two seasons on an engine.')).toBeVisible();
  await expect(getButton(adminPage, 'Call Marisol Reyes')).toBeVisible();
  await pressButton(adminPage, 'Accept');
  await expect(getText(adminPage, '1 of 1 filled').last()).toBeVisible();
  await adminPage.getByRole('radio', { name: 'Accepted' }).click();
  await pressButton(adminPage, 'Invite to roster');
  await expect(getText(adminPage, 'Invited', { exact: true })).toBeVisible();

  await openLink(workerPage, 'applications');
  await expect(getText(workerPage, 'Accepted', { exact: true })).toBeVisible();
});

test("an admin's dates are stored in the time zone of the location", async ({
  server,
  openApp,
}) => {
  const company = await server.createCompany();
  const year = new Date().getFullYear() + 1;
  const page = await openApp(company.owner);

  await openTab(page, 'Opportunities');
  await pressButton(page, 'New opportunity');
  await fillField(page, 'Title', 'Hand crew in Fairbanks');
  await page.getByRole('button', { name: 'Location:' }).click();
  await fillField(page, 'Coordinates', '64 50.431 147 36.262');
  await pressButton(page, 'Yes, west');
  await fillField(page, 'Place name', 'Fairbanks, AK');
  await pressButton(page, 'Done');
  await pickDate(page, 'Start date', `${year}-07-01`);
  await pickDate(page, 'End date', `${year}-07-14`);
  await pressButton(page, 'Publish');

  await expect(getText(page, '14 days · Starts 8:00 AM AKDT')).toBeVisible();
  const { body } = await company.owner.api.get('/opportunities');
  expect(body.items).toMatchObject([
    { startsAt: `${year}-07-01T16:00:00.000Z`, location: { lat: 64.84052, lng: -147.60437 } },
  ]);
});

test('an admin moves the pin and adds a paid position', async ({ server, openApp }) => {
  const company = await server.createCompany();
  const { id } = await server.createOpportunity(company);
  const page = await openApp(company.owner);

  await openLink(page, `opportunities/${id}`);
  await pressButton(page, 'Edit');
  await page.getByRole('button', { name: 'Location:' }).click();
  await page
    .getByRole('dialog')
    .getByTestId('map')
    .click({ position: { x: 20, y: 20 } });
  await pressButton(page, 'Done');
  await pressButton(page, 'Add position');
  await page.getByRole('button', { name: 'Crew Boss' }).click();
  await pressButton(page, 'Increase CRWB');
  await getText(page, 'Set pay').click();
  await page.getByRole('dialog').getByRole('textbox').fill('42,50');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect(getText(page, 'CRWB · 2 needed · $42.50 / hr')).toBeVisible();
  const { body } = await company.owner.api.get(`/opportunities/${id}`);
  expect(body.location.lat).toBeGreaterThan(BEND.lat);
  expect(body.location.lng).toBeLessThan(BEND.lng);
});

test('a closed opportunity leaves the board', async ({ server, openApp }) => {
  const company = await server.createCompany();
  const { id } = await server.createOpportunity(company);
  const page = await openApp(company.owner);

  await openLink(page, `opportunities/${id}`);
  await pressButton(page, 'More options');
  await pressButton(page, 'Close posting');
  await pressButton(page, 'Close posting');

  await expect(getText(page, 'Posting closed')).toBeVisible();
  expect((await company.owner.api.get('/opportunities')).body.items).toEqual([]);
});
