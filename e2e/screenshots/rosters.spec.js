import { fillField, getText, openLink, openTab, pressButton } from '../support/actions.js';
import { chooseFiles } from '../support/chooseFiles.js';
import { defineScreenshots } from '../support/screenshots.js';

const SPREADSHEET = [
  'Name,Email',
  'Rosa Medina,rosa.medina@example.com',
  'Tom Becker,tom.becker@example.com',
  'Elias Navarro,elias.navarro@example.com',
  'June Sato,june.sato@example',
  'Elias Navarro,elias.navarro@example.com',
  'Willa Grant,willa.grant@example.com',
].join('\n');

const pressRow = (page, name) => page.getByRole('button', { name }).first().click();
const buildFile = (buffer) => ({ name: 'Crew list.csv', mimeType: 'text/csv', buffer });

async function scrollToEnd(page) {
  await page.mouse.move(160, 320);
  await page.mouse.wheel(0, 5000);
}

async function findMembershipId({ context }, email) {
  const membership = await context
    .database('memberships')
    .join('users', 'users.id', 'memberships.userId')
    .join('companies', 'companies.id', 'memberships.companyId')
    .where({ email })
    .whereNotNull('companies.joinCode')
    .first('memberships.id');
  return membership.id;
}

defineScreenshots("a worker's rosters", async ({ server, users, openApp, capture, translate }) => {
  const page = await openApp(users.squadBoss);
  await openTab(page, 'Rosters');
  await capture(page, 'rosters-worker');
  await scrollToEnd(page);
  await capture(page, 'rosters-availability');
  await pressButton(page, translate('Set dates', 'Marcar días'));
  const days = page.getByRole('dialog').getByRole('button', { name: /\d{4}$/, disabled: false });
  await days.first().click();
  await days.last().click();
  await capture(page, 'rosters-availability-sheet');
  await pressButton(page, translate('Close', 'Cerrar'));
  await openLink(page, `memberships/${await findMembershipId(server, users.squadBoss.email)}`);
  await capture(page, 'membership');

  const newWorkerPage = await openApp(await server.createUser({ language: translate('en', 'es') }));
  await openTab(newWorkerPage, 'Rosters');
  await capture(newWorkerPage, 'rosters-worker-empty');
  await pressButton(newWorkerPage, translate('Enter a join code', 'Escribir un código'));
  const codeLabel = translate('Join code', 'Código de ingreso');
  await fillField(newWorkerPage, codeLabel, 'ABCD-2345');
  await capture(newWorkerPage, 'join-roster-invalid');
  await fillField(newWorkerPage, codeLabel, 'K7RM-4WXP');
  await capture(newWorkerPage, 'join-roster');
});

defineScreenshots("a company's roster", async ({ server, users, openApp, capture, translate }) => {
  const page = await openApp(users.owner);
  await capture(page, 'roster');
  await pressButton(page, translate('Search members', 'Buscar miembros'));
  await fillField(page, translate('Name or email', 'Nombre o correo'), 'ma');
  await getText(page, 'Ada Whitehorse').waitFor({ state: 'hidden' });
  await capture(page, 'roster-search');
  await fillField(page, translate('Name or email', 'Nombre o correo'), 'zzz');
  await getText(page, translate('No matches', 'Sin resultados')).waitFor();
  await capture(page, 'roster-no-matches');
  await pressButton(page, translate('Show everyone', 'Ver a todos'));
  await pressRow(page, translate('join requests', 'solicitudes'));
  await capture(page, 'roster-requests');

  await openLink(page, `members/${await findMembershipId(server, 'colby.renner@example.com')}`);
  await capture(page, 'member-request');
  await pressButton(page, translate('Back', 'Atrás'));
  await openLink(page, `members/${await findMembershipId(server, users.assigned.email)}`);
  await capture(page, 'member');
  await scrollToEnd(page);
  await capture(page, 'member-certifications');
  await pressButton(page, translate('Remove member', 'Dar de baja'));
  await capture(page, 'member-removal');

  const { owner } = await server.createCompany({ name: 'Blue Mountain Fire' });
  await owner.api.patch('/me', { language: translate('en', 'es') });
  const newOwnerPage = await openApp(owner);
  await capture(newOwnerPage, 'roster-empty');
});

defineScreenshots('adding people', async ({ users, openApp, capture, translate }) => {
  const page = await openApp(users.owner);
  const searchLabel = translate('Name or email address', 'Nombre o correo');
  await pressButton(page, translate('Invite', 'Invitar'));
  await capture(page, 'invite');
  await fillField(page, searchLabel, 'ren');
  await getText(page, 'Renee Thibodeaux').waitFor();
  await capture(page, 'invite-search');
  await fillField(page, searchLabel, 'elias.navarro@example.com');
  await capture(page, 'invite-email');
  await fillField(page, searchLabel, '');

  await pressRow(page, translate('Share a join code', 'Compartir un código'));
  await capture(page, 'join-code');
  await pressButton(page, translate('Switch off', 'Desactivar'));
  await page.getByRole('alertdialog').getByRole('button').first().click();
  await capture(page, 'join-code-off');
  await pressButton(page, translate('Back', 'Atrás'));

  await pressRow(page, translate('Import a list', 'Importar una lista'));
  await capture(page, 'roster-import');
  const chooseLabel = translate('Choose a file', 'Elegir un archivo');
  await chooseFiles(page, chooseLabel, buildFile(Buffer.from(SPREADSHEET, 'utf16le')));
  await getText(page, 'CSV UTF-8').waitFor();
  await capture(page, 'roster-import-invalid');
  await chooseFiles(page, chooseLabel, buildFile(Buffer.from(SPREADSHEET)));
  await getText(page, 'Crew list.csv').waitFor();
  await capture(page, 'roster-import-preview');
});
