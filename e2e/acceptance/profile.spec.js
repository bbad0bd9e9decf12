import { addDays } from 'date-fns';
import { getLocalDate } from '../../server/src/modules/opportunities/dates.js';
import { createImage, createPdf, uploadTestFile } from '../../server/test/files/fixtures.js';
import { fillField, getText, openLink, pickDate, pressButton } from '../support/actions.js';
import { chooseFiles } from '../support/chooseFiles.js';
import { expect, test } from '../support/fixtures.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;
// The light theme's `warning` and `warningBackground` colors.
const AMBER_TEXT = 'rgb(154, 74, 6)';
const AMBER_BACKGROUND = 'rgb(255, 243, 224)';

async function openOwnProfile(openApp, user) {
  const page = await openApp(user);
  await openLink(page, `users/${user.id}`);
  return page;
}

async function choosePdf(page, sizeMegabytes) {
  await page.getByRole('button', { name: 'Add a photo or PDF' }).click();
  await chooseFiles(page, 'Choose a file', {
    name: 'Évaluation 2026 (1).PDF',
    mimeType: 'application/pdf',
    buffer: createPdf(sizeMegabytes * BYTES_PER_MEGABYTE),
  });
}

test('acceptance check 2: a certification that expires in 10 days has an amber badge', async ({
  server,
  openApp,
  timezoneId,
}) => {
  const worker = await server.createUser();
  const expiresOn = getLocalDate(addDays(new Date(), 10), timezoneId);
  await server.createCertification(worker, 'RT-130', { expiresOn });

  const page = await openOwnProfile(openApp, worker);

  const badge = page.getByTestId('expiry-badge-warning');
  await expect(badge).toHaveCSS('background-color', AMBER_BACKGROUND);
  await expect(badge.getByText('10 days left')).toHaveCSS('color', AMBER_TEXT);
});

test('acceptance check 3: a 12 MB PDF evaluation is rejected with a size message', async ({
  server,
  openApp,
}) => {
  const page = await openOwnProfile(openApp, await server.createUser());
  await pressButton(page, 'Upload evaluation');

  await choosePdf(page, 12);

  await expect(getText(page, 'That file is too large. The limit is 10 MB.')).toBeVisible();
  expect(await server.context.database('files')).toEqual([]);
});

test('an uploaded evaluation appears on the profile', async ({ server, openApp }) => {
  const page = await openOwnProfile(openApp, await server.createUser());
  await pressButton(page, 'Upload evaluation');

  await choosePdf(page, 2);
  await fillField(page, 'Title', 'Flat Top Fire evaluation');
  await pickDate(page, 'Evaluation date', '2025-07-18');
  await pressButton(page, 'Save');

  await expect(getText(page, 'Jul 18, 2025 · PDF, 2 MB')).toBeVisible();
});

test('a crew boss adds the lower positions with one tap', async ({ server, openApp }) => {
  const page = await openOwnProfile(openApp, await server.createUser());
  await pressButton(page, 'Add certification');

  await pressButton(page, 'Certification: Choose');
  await fillField(page, 'Search by name or code', 'crwb');
  await page.getByRole('button', { name: 'Crew Boss' }).click();
  await pickDate(page, 'Issue date', '2025-04-01');
  await page.getByRole('switch', { name: 'Also add FFT1, FFT2' }).click();
  await pressButton(page, 'Save');

  await expect(getText(page, '· Apr 1, 2030')).toHaveText([/^CRWB/, /^FFT1/, /^FFT2/]);
});

test('renewing a certification moves its expiry', async ({ server, openApp }) => {
  const worker = await server.createUser();
  await server.createCertification(worker, 'RED-CARD', { expiresOn: '2021-04-01' });
  const page = await openOwnProfile(openApp, worker);

  await page.getByRole('button', { name: 'Red card Apr 1, 2021' }).click();
  await pickDate(page, 'Issue date', '2025-04-01');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Red card Apr 1, 2026' })).toBeVisible();
});

test('a deleted evaluation leaves the profile', async ({ server, openApp }) => {
  const worker = await server.createUser();
  const fileKey = await uploadTestFile(worker, 'document');
  await worker.api.post('/me/evaluations', { title: 'Review', evaluatedOn: '2025-07-18', fileKey });
  const page = await openOwnProfile(openApp, worker);

  await pressButton(page, 'Delete Review');
  await pressButton(page, 'Delete');

  await expect(getText(page, 'Upload an evaluation')).toBeVisible();
});

test('a chosen photo is saved with the profile', async ({ server, openApp }) => {
  const worker = await server.createUser();
  const page = await openOwnProfile(openApp, worker);
  const buffer = await createImage().jpeg().toBuffer();

  await pressButton(page, 'Edit profile');
  await pressButton(page, 'Add photo');
  await chooseFiles(page, 'Choose from library', {
    name: 'me.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(getText(page, 'Change photo')).toBeVisible();
  await pressButton(page, 'Save');

  await expect.poll(async () => (await worker.api.get('/me')).body.photoKey).not.toBeNull();
});
