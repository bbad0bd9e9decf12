import { fileURLToPath } from 'node:url';
import { createImage, createPdf } from '../../server/test/files/fixtures.js';
import {
  fillField,
  getButton,
  getText,
  openLink,
  pressButton,
  setAirplaneMode,
} from '../support/actions.js';
import { chooseFiles } from '../support/chooseFiles.js';
import { expect, test } from '../support/fixtures.js';

const VIDEO_PATH = fileURLToPath(
  new URL('../../server/dev/seed/media/seasonHighlights.mp4', import.meta.url),
);

async function createPhoto(name = 'crew.jpg') {
  return { name, mimeType: 'image/jpeg', buffer: await createImage().jpeg().toBuffer() };
}

async function openCompanyPath(openApp, user, company, path = '') {
  const page = await openApp(user);
  await openLink(page, `companies/${company.id}${path}`);
  return page;
}

async function addToGallery(page, files) {
  await pressButton(page, 'Add photos or video');
  await chooseFiles(page, 'Choose from library', files);
}

test('acceptance check 12: a video that an admin adds plays from the gallery', async ({
  server,
  openApp,
}) => {
  const company = await server.createCompany();
  const adminPage = await openCompanyPath(openApp, company.owner, company);
  await addToGallery(adminPage, VIDEO_PATH);
  await expect(getButton(adminPage, 'Video 1 of 1')).toBeVisible();

  const workerPage = await openCompanyPath(openApp, await server.createUser(), company);
  await pressButton(workerPage, 'Video 1 of 1');

  const getPlaybackSeconds = () =>
    workerPage.locator('video').evaluate((video) => video.currentTime);
  await expect.poll(getPlaybackSeconds).toBeGreaterThan(1);
});

test('the viewer moves to the next photo on a horizontal scroll', async ({ server, openApp }) => {
  const company = await server.createCompany();
  const page = await openCompanyPath(openApp, company.owner, company);
  await addToGallery(page, [await createPhoto('first.jpg'), await createPhoto('second.jpg')]);
  await pressButton(page, 'Photo 1 of 2');

  await page.getByRole('img', { name: 'Photo 1 of 2' }).hover();
  await page.mouse.wheel(390, 0);

  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('the viewer zooms a photo on a double tap', async ({ server, openApp }) => {
  const company = await server.createCompany();
  const page = await openCompanyPath(openApp, company.owner, company);
  await addToGallery(page, await createPhoto());
  await pressButton(page, 'Photo 1 of 1');
  const photo = page.getByRole('img', { name: 'Photo 1 of 1' });

  await photo.dblclick();

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});

test('an upload that failed offline succeeds on retry', async ({ server, openApp }) => {
  const company = await server.createCompany();
  const page = await openCompanyPath(openApp, company.owner, company);
  await getButton(page, 'Add photos or video').waitFor();
  await setAirplaneMode(page, true);
  await addToGallery(page, await createPhoto());
  await getText(page, "You're offline.").first().waitFor();

  await setAirplaneMode(page, false);
  await pressButton(page, 'Retry');

  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();
});

test('a PDF that is named as a photo is refused with a message', async ({ server, openApp }) => {
  const company = await server.createCompany();
  const page = await openCompanyPath(openApp, company.owner, company);

  await addToGallery(page, { name: 'crew.jpg', mimeType: 'image/jpeg', buffer: createPdf() });

  await expect(getText(page, "That file is damaged or can't be read")).toBeVisible();
});

test('a new account creates a company with a logo and reaches the tabs', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ isWorker: false, displayName: '' });
  const page = await openApp(user);
  await page.getByRole('button', { name: 'I represent a company' }).click();

  await pressButton(page, 'Add logo');
  await chooseFiles(page, 'Choose from library', await createPhoto());
  await getButton(page, 'Change logo').waitFor();
  await fillField(page, 'Company name', 'Cascade Wildland');
  await pressButton(page, 'Region: Choose');
  await page.getByRole('radio', { name: 'Northwest' }).click();
  await fillField(page, 'Your name', 'Dale Whitaker');
  await pressButton(page, 'Create company');

  await expect(page.getByRole('tab', { name: 'Rosters' })).toBeVisible();
  expect((await user.api.get('/me')).body).toMatchObject({
    displayName: 'Dale Whitaker',
    companies: [{ name: 'Cascade Wildland', region: 'NWCC', logoKey: expect.any(String) }],
  });
});

test('an owner adds an admin and transfers ownership', async ({ server, openApp }) => {
  const company = await server.createCompany();
  const successor = await server.createUser({ displayName: 'Ada Whitehorse' });
  const page = await openCompanyPath(openApp, company.owner, company, '/admins');

  await pressButton(page, 'Add an admin');
  await fillField(page, 'Name or full email address', successor.email);
  await pressButton(page, /Ada Whitehorse/);
  await pressButton(page, 'Make admin');
  await pressButton(page, 'Manage Ada Whitehorse');
  await pressButton(page, 'Transfer ownership');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Transfer ownership' }).click();

  await expect(getButton(page, /Step down as admin/)).toBeVisible();
  expect((await successor.api.get('/me')).body.companies).toMatchObject([{ role: 'owner' }]);
});

test('an owner who deletes their only company returns to role setup', async ({
  server,
  openApp,
}) => {
  const company = await server.createCompany();
  const page = await openCompanyPath(openApp, company.owner, company, '/admins');

  await pressButton(page, /Delete company/);
  await pressButton(page, 'Delete for good');

  await expect(getText(page, 'I represent a company')).toBeVisible();
});
