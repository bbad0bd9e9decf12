import { fillField, openLink, openTab, pressButton, restartApp } from '../support/actions.js';
import { defineScreenshots } from '../support/screenshots.js';

defineScreenshots('new callout', async ({ users, openApp, capture, translate }) => {
  const page = await openApp(users.owner);
  const press = (english, spanish) => pressButton(page, translate(english, spanish));
  await openLink(page, `companies/${users.owner.companies[0].id}/new-callout`);
  await press('Review members', 'Revisar miembros');
  await capture(page, 'new-callout-invalid');

  await fillField(page, translate('Incident name', 'Nombre del incidente'), 'Dry Creek Fire');
  await page
    .getByRole('button', { name: translate('Incident location:', 'Lugar del incidente:') })
    .click();
  await fillField(page, translate('Coordinates', 'Coordenadas'), '43.7, -121.2');
  await fillField(page, translate('Place name', 'Nombre del lugar'), 'Dry Creek, near La Pine');
  await press('Done', 'Listo');
  await capture(page, 'new-callout');

  await press('Review members', 'Revisar miembros');
  await capture(page, 'new-callout-review');
  await page.getByRole('checkbox').first().click();
  await capture(page, 'new-callout-short');
  await press('Change Crew Boss', 'Cambiar Jefe de cuadrilla');
  await capture(page, 'new-callout-position');
  await press('Close', 'Cerrar');

  await press('Back', 'Atrás');
  await press('Edit counts', 'Editar puestos');
  await capture(page, 'new-callout-counts');
  await press('Change', 'Cambiar');
  await press('Add order numbers or a note', 'Agregar números o una nota');
  await capture(page, 'new-callout-terms');
});

defineScreenshots('crews', async ({ server, users, openApp, capture, translate }) => {
  const page = await openApp(users.owner);
  const press = (english, spanish) => pressButton(page, translate(english, spanish));
  const openCrews = () =>
    page.getByRole('radio', { name: translate('Crews', 'Cuadrillas') }).click();
  await openTab(page, 'Rosters');
  await openCrews();
  await capture(page, 'crews');

  await page.getByRole('button', { name: /^Engine 61/ }).click();
  await capture(page, 'crew');
  await press('Edit crew', 'Editar cuadrilla');
  await capture(page, 'crew-edit');
  await press('Choose members', 'Elegir miembros');
  await capture(page, 'crew-members');

  await server.context.database('crews').delete();
  await restartApp(page);
  await openCrews();
  await page.getByText(translate('No crews yet', 'Aún no hay cuadrillas')).waitFor();
  await capture(page, 'crews-empty');
  await press('New crew', 'Nueva cuadrilla');
  await press('Save crew', 'Guardar cuadrilla');
  await capture(page, 'crew-edit-invalid');
});
