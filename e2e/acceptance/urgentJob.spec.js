import { fillField, getText, openTab, pickDate, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const WORKER_NAMES = ['Ada Whitehorse', 'Tom Becker'];

const getRow = (page, name) => page.getByRole('button', { name });

async function signUp(page, email) {
  await pressButton(page, 'Create an account');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await pressButton(page, 'Create account');
}

async function signUpWorker(page, name) {
  await signUp(page, `${name.split(' ')[0]}@example.com`);
  await getRow(page, "I'm a worker").click();
  await fillField(page, 'Full name', name);
  await pressButton(page, 'Continue');
  await page.getByRole('tablist').waitFor();
}

async function createCompany(page) {
  await getRow(page, 'I represent a company').click();
  await fillField(page, 'Company name', 'Juniper Ridge Fire');
  await pressButton(page, 'Region: Choose');
  await page.getByRole('radio', { name: 'Northwest' }).click();
  await fillField(page, 'Your name', 'Dale Whitaker');
  await pressButton(page, 'Create company');
}

async function inviteWorkers(page) {
  await openTab(page, 'Rosters');
  await pressButton(page, 'Invite');
  for (const name of WORKER_NAMES) {
    await fillField(page, 'Name or email address', name);
    await pressButton(page, `Invite ${name}`);
    await getText(page, `Invite sent to ${name}`).waitFor();
  }
  await pressButton(page, 'Back');
}

async function acceptInvite(page) {
  await openTab(page, 'Rosters');
  await page.getByRole('textbox', { name: /phone/i }).fill('541-555-0142');
  await pressButton(page, 'Accept');
  await getRow(page, /^Juniper Ridge Fire/).waitFor();
}

async function postUrgentJob(page) {
  const nextYear = new Date().getFullYear() + 1;
  await openTab(page, 'Opportunities');
  await pressButton(page, 'New opportunity');
  await fillField(page, 'Title', 'Cedar Butte Fire');
  await page.getByRole('switch', { name: 'Urgent' }).click();
  await page.getByRole('button', { name: /^Location:/ }).click();
  await fillField(page, 'Coordinates', '44.0582, -121.3153');
  await fillField(page, 'Place name', 'Bend, OR');
  await pressButton(page, 'Done');
  await pickDate(page, 'Start date', `${nextYear}-08-09`);
  await pickDate(page, 'End date', `${nextYear}-08-23`);
  await pressButton(page, 'Publish');
}

test('an urgent job is filled, from sign-up to the accepted offer', async ({ openApp }) => {
  test.slow();
  const [adminPage, ...workerPages] = [await openApp(), await openApp(), await openApp()];
  await Promise.all(workerPages.map((page, index) => signUpWorker(page, WORKER_NAMES[index])));

  await signUp(adminPage, 'dale@example.com');
  await createCompany(adminPage);
  await inviteWorkers(adminPage);
  await Promise.all(workerPages.map(acceptInvite));

  await postUrgentJob(adminPage);
  await pressButton(adminPage, 'Urgent fill');
  await pressButton(adminPage, 'Select all');
  await pressButton(adminPage, 'Send 2 offers');
  await expect(getText(adminPage, '0 of 1 confirmed')).toBeVisible();

  await getRow(workerPages[0], 'You have an offer').click();
  await pressButton(workerPages[0], 'Accept');

  await expect(getText(workerPages[0], "You're confirmed")).toBeVisible();
  await expect(getText(adminPage, '1 of 1 confirmed')).toBeVisible();
  await expect(getText(adminPage, 'Filled', { exact: true })).toBeVisible();
  await expect(getRow(adminPage, /^Ada Whitehorse/)).toContainText('Accepted');
  await expect(getRow(adminPage, /^Tom Becker/)).toContainText('Cancelled');
});
