import { getText, openLink, pressButton } from '../support/actions.js';
import { defineScreenshots } from '../support/screenshots.js';

async function findIncidentId(server, incidentName) {
  return (await server.context.database('opportunities').where({ incidentName }).first('id')).id;
}

defineScreenshots('assignment', async ({ users, openApp, capture, translate }) => {
  const { assigned, owner } = users;
  const [{ id: offerId, opportunityId }] = (await assigned.api.get('/me/assignments')).body.items;
  const page = await openApp(assigned);

  await openLink(page, `assignments/${offerId}`);
  await capture(page, 'assignment');
  const withdrawLabel = translate('Withdraw from assignment', 'Retirarme de la asignación');
  await getText(page, withdrawLabel).scrollIntoViewIfNeeded();
  await capture(page, 'assignment-end');

  await pressButton(page, withdrawLabel);
  await capture(page, 'assignment-withdraw');
  await pressButton(page, translate('Close', 'Cerrar'));

  await pressButton(page, translate('On my way', 'En camino'));
  await capture(page, 'assignment-on-my-way-sheet');
  await pressButton(page, translate('Send arrival time', 'Enviar hora de llegada'));
  await getText(page, translate('Arriving', 'Llegada:')).scrollIntoViewIfNeeded();
  await capture(page, 'assignment-on-the-way');

  await owner.api.post(`/opportunities/${opportunityId}/incident/release`, { offerIds: [offerId] });
  await getText(
    page,
    translate('This assignment is cancelled', 'Esta asignación se canceló'),
  ).waitFor({ timeout: 30_000 });
  await capture(page, 'assignment-cancelled');
});

defineScreenshots('work history', async ({ users, openApp, capture }) => {
  const page = await openApp(users.squadBoss);
  await openLink(page, `users/${users.squadBoss.id}/work-history`);
  await capture(page, 'work-history');
  await page.getByRole('button', { name: 'Flat Top Fire' }).click();
  await capture(page, 'assignment-completed');

  const firstYearPage = await openApp(users.firstYear);
  await openLink(firstYearPage, `users/${users.firstYear.id}/work-history`);
  await capture(firstYearPage, 'work-history-empty');
});

defineScreenshots('incident', async ({ server, users, openApp, capture, translate }) => {
  const { assigned, owner } = users;
  const [{ id: offerId, opportunityId }] = (await assigned.api.get('/me/assignments')).body.items;
  await assigned.api.post(`/assignments/${offerId}/arrive`);
  const page = await openApp(owner);
  const closeSheet = () => pressButton(page, translate('Close', 'Cerrar'));

  await openLink(page, `opportunities/${opportunityId}/incident`);
  await capture(page, 'incident-reporting');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 380);
  await capture(page, 'incident-crew');

  await openLink(page, `opportunities/${await findIncidentId(server, 'Dry Canyon Fire')}/incident`);
  await capture(page, 'incident');
  await pressButton(page, translate('Extend', 'Extender'));
  await getText(page, translate("Can't stay", 'No pueden quedarse')).waitFor();
  await capture(page, 'incident-extension');
  await closeSheet();

  await pressButton(page, translate('Message crew', 'Escribirles'));
  await pressButton(page, translate('Send', 'Enviar'));
  await capture(page, 'incident-message-invalid');
  await closeSheet();

  await page
    .getByRole('button', { name: translate('Crew contact', 'Contacto de la cuadrilla') })
    .click();
  await capture(page, 'incident-contact');
  await closeSheet();

  await page.getByRole('button', { name: 'Carla Jennings' }).click();
  await capture(page, 'incident-member');
  await closeSheet();

  await pressButton(page, translate('More options', 'Más opciones'));
  await capture(page, 'incident-menu');
  await pressButton(page, translate('Release the whole crew', 'Liberar a toda la cuadrilla'));
  await capture(page, 'incident-release');
});

defineScreenshots('manifest', async ({ server, users, openApp, capture, translate }) => {
  const opportunityId = await findIncidentId(server, 'Dry Canyon Fire');
  await users.owner.api.post(`/opportunities/${opportunityId}/manifest/guests`, {
    name: 'Abe Lund',
    positionCode: 'ENOP',
  });
  const page = await openApp(users.owner);

  await openLink(page, `opportunities/${opportunityId}/manifest`);
  await capture(page, 'manifest');
  await pressButton(page, translate('Add person', 'Agregar persona'));
  await pressButton(page, translate('Save', 'Guardar'));
  await capture(page, 'manifest-guest-invalid');
  await pressButton(page, translate('Close', 'Cerrar'));

  const { id } = await server.createUrgentOpportunity({
    ...users.owner.companies[0],
    owner: users.owner,
  });
  await openLink(page, `opportunities/${id}/manifest`);
  await capture(page, 'manifest-empty');
  await openLink(page, `opportunities/${id}/incident`);
  await capture(page, 'incident-empty');
});
