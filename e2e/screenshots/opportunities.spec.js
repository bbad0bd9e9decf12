import { fillField, getText, openLink, openTab, pressButton } from '../support/actions.js';
import { defineScreenshots } from '../support/screenshots.js';

const findOpportunity = (server, title) =>
  server.context.database('opportunities').where({ title }).first();

async function scrollDown(page, distance) {
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, distance);
}

defineScreenshots(
  'opportunities for a worker',
  async ({ server, users, openApp, capture, translate }) => {
    const page = await openApp(users.squadBoss);
    const closeSheet = () => pressButton(page, translate('Close', 'Cerrar'));
    await capture(page, 'opportunities-board');
    await scrollDown(page, 700);
    await capture(page, 'opportunities-board-scrolled');

    await page.getByRole('button', { name: translate('Distance:', 'Distancia:') }).click();
    await capture(page, 'opportunities-distance');
    await closeSheet();

    await pressButton(page, translate('Show map', 'Ver mapa'));
    await pressButton(page, 'Eugene, OR');
    await capture(page, 'opportunities-map');
    await pressButton(page, translate('Show list', 'Ver lista'));

    await page.getByRole('textbox').fill('smokejumper');
    await getText(page, translate('No matches', 'Sin resultados')).waitFor();
    await capture(page, 'opportunities-no-matches');

    await openLink(
      page,
      `opportunities/${(await findOpportunity(server, 'Type 6 engine crew, 14 days')).id}`,
    );
    await capture(page, 'opportunity-detail');
    await scrollDown(page, 2000);
    await capture(page, 'opportunity-detail-requirements');
    await pressButton(page, translate('Apply', 'Postularme'));
    await capture(page, 'opportunity-apply');
    await closeSheet();

    await openLink(page, 'applications');
    await capture(page, 'my-applications');
    await getText(page, 'Prescribed burn module').last().click();
    await capture(page, 'opportunity-applied');

    const language = translate('en', 'es');
    const newWorkerPage = await openApp(await server.createUser({ language }));
    await capture(newWorkerPage, 'opportunities-no-origin');
    await openLink(newWorkerPage, 'applications');
    await capture(newWorkerPage, 'my-applications-empty');
  },
);

defineScreenshots(
  'opportunities for an admin',
  async ({ server, users, openApp, capture, translate }) => {
    const page = await openApp(users.owner);
    const goBack = () => pressButton(page, translate('Back', 'Atrás'));
    await openTab(page, 'Opportunities');
    await capture(page, 'company-postings');

    const seasonJob = await findOpportunity(server, 'Hand crew firefighter, full season');
    await openLink(page, `opportunities/${seasonJob.id}/applicants`);
    await capture(page, 'applicants');
    await page.getByRole('radio', { name: translate('Withdrawn', 'Retiradas') }).click();
    await capture(page, 'applicants-empty');
    await goBack();

    const urgentJob = await findOpportunity(server, 'Type 6 engine crew, 14 days');
    await openLink(page, `opportunities/${urgentJob.id}`);
    await capture(page, 'opportunity-admin');
    await page.getByRole('button', { name: translate('Applicants', 'Solicitudes') }).click();
    await capture(page, 'applicants-urgent');
    await goBack();
    await pressButton(page, translate('More options', 'Más opciones'));
    await capture(page, 'opportunity-menu');
    await pressButton(page, translate('Close', 'Cerrar'));

    await pressButton(page, translate('Edit', 'Editar'));
    await capture(page, 'opportunity-edit');
    await scrollDown(page, 700);
    await capture(page, 'opportunity-edit-openings');
    await scrollDown(page, 3000);
    await capture(page, 'opportunity-edit-report');
    await goBack();

    await openLink(page, `companies/${urgentJob.companyId}/opportunities/edit`);
    await pressButton(page, translate('Publish', 'Publicar'));
    await capture(page, 'opportunity-edit-invalid');
    await page.getByRole('button', { name: translate('Location:', 'Ubicación:') }).click();
    await capture(page, 'location-picker');
    await fillField(page, translate('Coordinates', 'Coordenadas'), '44.0582, 121.3153');
    await capture(page, 'location-picker-hemisphere');
  },
);
