import { getText, openLink, openTab, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

test('a member with an expired red card receives the reminder', async ({ server, openApp }) => {
  const company = await server.createCompany();
  const member = await server.createMember(company);
  await server.createCertification(member, 'Red card', { expiresOn: '2021-04-01' });
  const adminPage = await openApp(company.owner);
  await openTab(adminPage, 'Rosters');
  await adminPage.getByRole('button', { name: /^Readiness/ }).click();
  await expect(getText(adminPage, 'Red card expired Apr 1, 2021')).toBeVisible();

  await pressButton(adminPage, 'Remind 1 member');

  const memberPage = await openApp(member);
  await openTab(memberPage, 'Notifications');
  await expect(getText(memberPage, 'Juniper Ridge Fire needs a few updates')).toBeVisible();
});

test('a verified certification names the admin', async ({ server, openApp }) => {
  const company = await server.createCompany();
  const member = await server.createMember(company, { certifications: ['FFT1'] });
  const page = await openApp(company.owner);
  await openLink(page, `members/${member.membership.id}`);

  await page.getByRole('button', { name: /Firefighter Type 1/ }).click();
  await page.getByRole('button', { name: /Mark as verified/ }).click();

  await expect(getText(page, 'Verified by Dale Whitaker')).toBeVisible();
});
