import { openLink, openTab, pressButton } from '../support/actions.js';
import { defineScreenshots } from '../support/screenshots.js';

defineScreenshots('gear', async ({ server, users, openApp, capture, translate }) => {
  const [company] = users.owner.companies;
  const page = await openApp(users.owner);

  await openTab(page, 'Rosters');
  await page.getByRole('radio', { name: translate('Gear', 'Equipo'), exact: true }).click();
  await capture(page, 'gear-list');
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 420);
  await capture(page, 'gear-list-rows');

  const item = await server.context.database('gearItems').where({ serial: '189 554 201' }).first();
  await openLink(page, `gear/${item.id}`);
  await capture(page, 'gear-item');
  await pressButton(page, translate('Return', 'Recibir'));
  await capture(page, 'gear-return');
  await pressButton(page, translate('Close', 'Cerrar'));
  await pressButton(page, translate('Edit', 'Editar'));
  await capture(page, 'gear-edit');

  await openLink(page, `companies/${company.id}/gear/edit`);
  await pressButton(page, translate('Save', 'Guardar'));
  await capture(page, 'gear-add-invalid');

  await openLink(page, `companies/${company.id}/gear/issue`);
  await page.getByRole('checkbox', { name: 'BK radio' }).click();
  await capture(page, 'gear-issue');
  await page.getByRole('button', { name: translate('Issue to:', 'Entregar a:') }).click();
  await capture(page, 'gear-issue-member');
});

defineScreenshots('my gear', async ({ users, openApp, capture }) => {
  const page = await openApp(users.squadBoss);
  await openLink(page, 'my-gear');
  await capture(page, 'my-gear');

  const firstYearPage = await openApp(users.firstYear);
  await openLink(firstYearPage, 'my-gear');
  await capture(firstYearPage, 'my-gear-empty');
});
