import {
  fillField,
  getButton,
  getText,
  openTab,
  pressButton,
  restartApp,
} from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const PASSWORD = 'a long password';

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });
const pressRow = (page, name) => page.getByRole('button', { name }).click();
const confirmDialog = (page, name) => getButton(page.getByRole('alertdialog'), name).click();

async function openMeTab(openApp, user) {
  const page = await openApp(user);
  await openTab(page, 'Me');
  return page;
}

async function requestAccountDeletion(page) {
  await pressRow(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await confirmDialog(page, 'Delete');
}

test('a new worker goes from sign-up through role setup to the tabs', async ({ openApp }) => {
  const page = await openApp();

  await pressButton(page, 'Create an account');
  await page.getByRole('textbox', { name: 'Email' }).fill('new@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await pressButton(page, 'Create account');
  await pressButton(page, "I'm a worker");
  await fillField(page, 'Full name', 'José Muñoz');
  await pressButton(page, 'Continue');
  await openTab(page, 'Me');

  await expect(getText(page, 'José Muñoz')).toBeVisible();
});

test('a mailed code resets the password and signs in', async ({ server, openApp }) => {
  const { email } = await server.createUser();
  const { sentMessages } = server.context.mailSender;
  const page = await openApp();

  await fillField(page, 'Email', email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await expect.poll(() => sentMessages).toHaveLength(1);
  await fillField(page, 'Code', sentMessages[0].text.match(/\d{8}/)[0]);
  await fillField(page, 'New password', PASSWORD);
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('sign-out revokes the token and lasts through a restart', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openMeTab(openApp, user);

  await pressRow(page, 'Sign out');
  await confirmDialog(page, 'Sign out');
  await expect.poll(async () => (await user.api.get('/me')).status).toBe(401);
  await restartApp(page);

  await expect(getHeading(page, 'Sign in')).toBeVisible();
});

test('choosing Spanish translates the app', async ({ server, openApp }) => {
  const page = await openMeTab(openApp, await server.createUser());

  await pressRow(page, 'Language');
  await page.getByRole('radio', { name: 'Español' }).click();

  await expect(getHeading(page, 'Preferencias')).toBeVisible();
});

test('the language can be chosen before sign-in', async ({ openApp }) => {
  const page = await openApp();

  await pressButton(page, 'Usar en español');

  await expect(getHeading(page, 'Iniciar sesión')).toBeVisible();
});

test('an owner adds the worker role later', async ({ server, openApp }) => {
  const page = await openMeTab(openApp, (await server.createCompany()).owner);

  await pressRow(page, 'Switch');
  await pressRow(page, 'Add a worker profile');
  await pressButton(page, 'Continue');

  await expect(getHeading(page, 'My work')).toBeVisible();
});

test('deleting the account returns to Sign in', async ({ server, openApp }) => {
  const page = await openMeTab(openApp, await server.createUser());

  await requestAccountDeletion(page);

  await expect(getHeading(page, 'Sign in')).toBeVisible();
  expect(await server.context.database('users')).toEqual([]);
});

test('a sole owner who deletes the account is led to the transfer', async ({ server, openApp }) => {
  const page = await openMeTab(openApp, (await server.createCompany()).owner);

  await requestAccountDeletion(page);
  await pressRow(page, 'Choose a new owner');

  await expect(getHeading(page, 'Admins')).toBeVisible();
});
