import { fillField, openLink, openTab, pickDate, pressButton } from '../support/actions.js';
import { defineScreenshots } from '../support/screenshots.js';

const pressRow = (page, name) => page.getByRole('button', { name }).first().click();
const scrollTo = (page, name) => page.getByRole('button', { name }).last().scrollIntoViewIfNeeded();

defineScreenshots('sign-in and first steps', async ({ users, openApp, capture, translate }) => {
  const page = await openApp();
  const emailField = page.getByRole('textbox', { name: translate('Email', 'Correo') });
  const passwordField = page.getByRole('textbox', { name: translate('Password', 'Contraseña') });
  await capture(page, 'sign-in');

  await emailField.fill(users.squadBoss.email);
  await passwordField.fill('wrong password');
  await pressButton(page, translate('Sign in', 'Iniciar sesión'));
  await page.getByRole('alert').waitFor();
  await capture(page, 'sign-in-invalid');

  await pressButton(page, translate('Forgot password?', '¿Olvidaste tu contraseña?'));
  await capture(page, 'forgot-password');
  await pressButton(page, translate('Send code', 'Enviar código'));
  await page.getByLabel(translate('Code', 'Código'), { exact: true }).waitFor();
  await capture(page, 'forgot-password-code');
  await pressButton(page, translate('Back', 'Atrás'));
  await pressButton(page, translate('Back', 'Atrás'));

  await pressButton(page, translate('Create an account', 'Crea una cuenta'));
  await capture(page, 'sign-up');
  await emailField.fill('nuevo@example.com');
  await passwordField.fill('a long password');
  await pressButton(page, translate('Create account', 'Crear cuenta'));
  const workerCard = page.getByRole('button', {
    name: translate("I'm a worker", 'Soy trabajador'),
  });
  await workerCard.waitFor();
  await capture(page, 'role-setup');

  await workerCard.click();
  await capture(page, 'profile-setup');
  await pressButton(page, translate('Continue', 'Continuar'));
  await capture(page, 'profile-setup-invalid');
  await fillField(page, translate('Full name', 'Nombre completo'), 'Nico Arriaga');
  await pressButton(page, translate('Continue', 'Continuar'));
  await openTab(page, 'Me');
  await pressRow(page, 'Nico Arriaga');
  await capture(page, 'profile-empty');
});

defineScreenshots('own profile', async ({ users, openApp, capture, translate }) => {
  const page = await openApp(users.squadBoss);
  const goBack = () => pressButton(page, translate('Back', 'Atrás'));
  await openLink(page, `users/${users.squadBoss.id}`);
  await capture(page, 'profile');
  await scrollTo(page, 'End-of-season');
  await capture(page, 'profile-evaluations');

  await pressButton(page, translate('Edit profile', 'Editar perfil'));
  await capture(page, 'profile-edit');
  await page.getByLabel(translate('About you', 'Sobre ti')).scrollIntoViewIfNeeded();
  await capture(page, 'profile-edit-end');
  await goBack();

  await pressButton(page, translate('Upload evaluation', 'Subir evaluación'));
  await capture(page, 'evaluation-upload');
  await pressButton(page, translate('Save', 'Guardar'));
  await capture(page, 'evaluation-upload-invalid');
  await goBack();

  await pressRow(page, translate('Red card', 'Tarjeta roja'));
  await capture(page, 'certification-edit');
  await goBack();

  await pressButton(page, translate('Add certification', 'Agregar certificación'));
  await pressRow(page, translate('Certification:', 'Certificación:'));
  await capture(page, 'certification-picker');
  await fillField(page, translate('Search by name or code', 'Buscar por nombre o código'), 'fal');
  await capture(page, 'certification-picker-search');
  await pressRow(page, 'FAL1');
  await pickDate(page, translate('Issue date', 'Fecha de emisión'), '2026-05-04');
  await capture(page, 'certification-add');
});

defineScreenshots('Me tab', async ({ users, openApp, capture, translate }) => {
  const page = await openApp(users.squadBoss);
  const goBack = () => pressButton(page, translate('Back', 'Atrás'));
  await openTab(page, 'Me');
  await capture(page, 'me');

  await pressRow(page, translate('Emergency contact', 'Contacto de emergencia'));
  await capture(page, 'emergency-contact');
  await goBack();
  await pressRow(page, translate('Change password', 'Cambiar contraseña'));
  await capture(page, 'change-password');
  await goBack();
  await scrollTo(page, translate('Delete account', 'Eliminar cuenta'));
  await capture(page, 'me-end');
  await pressRow(page, translate('Appearance', 'Apariencia'));
  await capture(page, 'me-appearance');
});

defineScreenshots('account of an owner', async ({ users, openApp, capture, translate }) => {
  const page = await openApp(users.owner);
  await openLink(page, `users/${users.assigned.id}`);
  await scrollTo(page, translate('Call', 'Llamar'));
  await capture(page, 'profile-as-admin');
  await pressButton(page, translate('Back', 'Atrás'));

  await openTab(page, 'Me');
  await capture(page, 'me-company');
  await pressRow(page, translate('Switch', 'Cambiar'));
  await capture(page, 'context-switch');
  await pressButton(page, translate('Close', 'Cerrar'));

  await pressRow(page, translate('Delete account', 'Eliminar cuenta'));
  await capture(page, 'delete-account');
  await pressButton(page, translate('Delete my account', 'Eliminar mi cuenta'));
  await pressButton(page, translate('Delete', 'Eliminar'));
  await page.getByRole('dialog').waitFor();
  await capture(page, 'delete-account-sole-owner');
});
