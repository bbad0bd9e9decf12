import { createImage } from '../../server/test/files/fixtures.js';
import { getButton, openLink, pressButton } from '../support/actions.js';
import { chooseFiles } from '../support/chooseFiles.js';
import { defineScreenshots } from '../support/screenshots.js';

defineScreenshots('company page', async ({ server, users, openApp, capture, translate }) => {
  const [company] = users.owner.companies;
  const page = await openApp(users.squadBoss);
  await openLink(page, `companies/${company.id}`);
  await getButton(page, /^(Photo|Foto) 1 /).waitFor();
  await capture(page, 'company');

  await pressButton(page, /^(Photo|Foto) 3 /);
  await capture(page, 'media-viewer-photo');
  await pressButton(page, translate('Previous', 'Anterior'));
  await page.locator('video').waitFor();
  await capture(page, 'media-viewer-video');
  await pressButton(page, translate('Close', 'Cerrar'));

  const newCompany = await server.createCompany({ name: 'Ochoco Hand Crews' });
  await openLink(page, `companies/${newCompany.id}`);
  await capture(page, 'company-empty');

  await openLink(page, 'new-company');
  await capture(page, 'company-create');
  await pressButton(page, translate('Create company', 'Crear empresa'));
  await capture(page, 'company-create-invalid');
});

defineScreenshots('company gallery editing', async ({ users, openApp, capture, translate }) => {
  const [company] = users.owner.companies;
  const addLabel = translate('Add photos or video', 'Agregar fotos o video');
  const page = await openApp(users.owner);
  await openLink(page, `companies/${company.id}`);
  await pressButton(page, translate('Edit', 'Editar'));
  await capture(page, 'company-gallery-edit');
  await pressButton(page, translate('Done', 'Listo'));

  await page.evaluate(() => window.handlinePlatform.mediaPicker.deniedSources.push('camera'));
  await pressButton(page, addLabel);
  await capture(page, 'media-source');
  await pressButton(page, translate('Take a photo', 'Tomar una foto'));
  await capture(page, 'media-denied');
  await pressButton(page, translate('Not now', 'Ahora no'));

  // The first upload gets no response and the second stays in progress.
  await page.route(/files\?.*Briefing/, (route) => route.abort());
  await page.route(/files\?.*Engine/, () => {});
  const buffer = await createImage().jpeg().toBuffer();
  const photos = ['Briefing.jpg', 'Engine 61.jpg'].map((name) => ({
    name,
    mimeType: 'image/jpeg',
    buffer,
  }));
  await pressButton(page, addLabel);
  await chooseFiles(page, translate('Choose from library', 'Elegir de la galería'), photos);
  await getButton(page, translate('Retry', 'Reintentar')).waitFor();
  await getButton(page, addLabel).scrollIntoViewIfNeeded();
  await capture(page, 'media-uploads');
});

defineScreenshots('company management', async ({ server, users, openApp, capture, translate }) => {
  const [company] = users.owner.companies;
  await server.createAdmin(company, { displayName: 'Renee Okafor' });
  const page = await openApp(users.owner);
  await openLink(page, `companies/${company.id}/edit`);
  await capture(page, 'company-edit');

  await openLink(page, `companies/${company.id}/admins`);
  await capture(page, 'company-admins');
  await pressButton(page, /Renee Okafor/);
  await capture(page, 'company-admin-menu');
  await pressButton(page, translate('Close', 'Cerrar'));
  await pressButton(page, translate(/Delete company/, /Eliminar empresa/));
  await capture(page, 'company-delete');
  await pressButton(page, translate('Cancel', 'Cancelar'));

  await pressButton(page, translate('Add an admin', 'Agregar administrador'));
  await capture(page, 'company-add-admin');
  await page.getByRole('dialog').getByRole('textbox').fill('mar');
  await getButton(page, /Mar/).first().waitFor();
  await capture(page, 'company-add-admin-results');
});
