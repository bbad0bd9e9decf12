import { openLink, openTab } from '../support/actions.js';
import { defineScreenshots } from '../support/screenshots.js';

defineScreenshots('readiness', async ({ server, users, openApp, capture, translate }) => {
  const companyId = users.owner.companies[0].id;
  const page = await openApp(users.owner);
  await openLink(page, `companies/${companyId}/readiness`);
  await capture(page, 'readiness');

  const membership = await server.context
    .database('memberships')
    .where({ companyId, userId: users.squadBoss.id })
    .first();
  await openLink(page, `members/${membership.id}`);
  const redCardRow = page.getByRole('button', { name: translate(/^Red card/, /^Tarjeta roja/) });
  await redCardRow.scrollIntoViewIfNeeded();
  await capture(page, 'member-certifications');
  await redCardRow.click();
  await capture(page, 'member-certification-actions');
});

defineScreenshots('checklists', async ({ server, users, openApp, capture, translate }) => {
  const workerPage = await openApp(users.firstYear);
  await openTab(workerPage, 'Rosters');
  await workerPage.getByRole('button', { name: translate('Get ready', 'Prepárate') }).click();
  await workerPage
    .getByRole('button', { name: translate('Hide this list', 'Ocultar esta lista') })
    .scrollIntoViewIfNeeded();
  await capture(workerPage, 'worker-checklist');

  const company = await server.createCompany({ name: 'Three Rivers Forestry' });
  await company.owner.api.patch('/me', { language: translate('en', 'es') }).expect(200);
  const adminPage = await openApp(company.owner);
  await openTab(adminPage, 'Rosters');
  await capture(adminPage, 'company-checklist');
  await openLink(adminPage, `companies/${company.id}/readiness`);
  await capture(adminPage, 'readiness-empty');
});
