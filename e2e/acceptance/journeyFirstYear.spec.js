import { format, subMonths } from 'date-fns';
import { createImage } from '../../server/test/files/fixtures.js';
import { fillField, getText, openTab, pickDate, pressButton } from '../support/actions.js';
import { chooseFiles } from '../support/chooseFiles.js';
import { expect, test } from '../support/fixtures.js';

const SPANISH_PHONE = { locale: 'es-US', viewport: { width: 320, height: 640 } };
const ISSUE_DATE = format(subMonths(new Date(), 1), 'yyyy-MM-dd');

const pressRow = (page, name) => page.getByRole('button', { name }).click();

async function signUp(page) {
  await pressButton(page, 'Crea una cuenta');
  await page.getByRole('textbox', { name: 'Correo' }).fill('nico@example.com');
  await page.getByRole('textbox', { name: 'Contraseña' }).fill('una clave larga');
  await pressButton(page, 'Crear cuenta');
  await pressRow(page, 'Soy trabajador');
  await fillField(page, 'Nombre completo', 'Nico Arriaga');
  await fillField(page, 'Número de teléfono', '541-555-0142');
  await pressButton(page, 'Continuar');
  await page.getByRole('tablist').waitFor();
}

async function applyToTraining(page) {
  await openTab(page, 'Opportunities');
  await pressRow(page, 'Escuela básica de incendios');
  await pressButton(page, 'Postularme');
  await pressButton(page, 'Enviar solicitud');
  await expect(getText(page, 'Te postulaste')).toBeVisible();
  await pressButton(page, 'Atrás');
}

async function chooseCertification(page, searchText, rowName) {
  await pressRow(page, 'Certificación:');
  await fillField(page, 'Buscar por nombre o código', searchText);
  await page.getByRole('dialog').getByRole('button', { name: rowName }).click();
}

async function saveCertification(page) {
  await pickDate(page, 'Fecha de emisión', ISSUE_DATE);
  await pressButton(page, 'Guardar');
  await page.getByRole('heading', { name: 'Agregar certificación' }).waitFor({ state: 'hidden' });
}

async function addPosition(page) {
  await openTab(page, 'Rosters');
  await pressRow(page, 'Agrega tu puesto');
  await chooseCertification(page, 'fft2', 'Combatiente tipo 2');
  await saveCertification(page);
}

async function addRedCard(page) {
  const buffer = await createImage().jpeg().toBuffer();
  await pressRow(page, 'Agrega tu tarjeta roja');
  await pressButton(page, 'Agregar foto o PDF');
  await chooseFiles(page, 'Tomar una foto', { name: 'card.jpg', mimeType: 'image/jpeg', buffer });
  await getText(page, /^Adjunto/).waitFor();
  await saveCertification(page);
}

async function addCourses(page) {
  await openTab(page, 'Me');
  await pressRow(page, 'Mis documentos');
  await pressButton(page, 'Agregar certificación');
  await chooseCertification(page, 'S-130/190', 'Usar “S-130/190”');
  await saveCertification(page);
  await expect(page.getByTestId('expiry-badge-success')).toHaveCount(3);
  await pressButton(page, 'Atrás');
}

async function requestMembership(page, joinCode) {
  await openTab(page, 'Rosters');
  await pressRow(page, 'Únete a una plantilla');
  await fillField(page, 'Código de ingreso', joinCode);
  await getText(page, 'Compartir mi teléfono').waitFor();
  await pressButton(page, 'Pedir unirme');
  await expect(getText(page, 'Esperando aprobación')).toBeVisible();
}

async function markAvailability(page) {
  await page
    .getByRole('button', { name: /^\d+ \w+\.? \d{4}$/, disabled: false })
    .first()
    .click();
  await pressButton(page, 'Disponible');
  await expect(getText(page, 'Disponibilidad guardada')).toBeVisible();
}

async function publishPost(page) {
  await openTab(page, 'Feed');
  await pressButton(page, 'Nueva publicación');
  await fillField(page, 'Tu publicación', 'Ya tengo mi tarjeta roja.');
  await pressButton(page, 'Publicar');
  await expect(page.getByRole('article')).toContainText('Ya tengo mi tarjeta roja.');
}

test('a first-year firefighter goes from sign-up to an accepted offer in Spanish', async ({
  server,
  openApp,
}) => {
  test.slow();
  const company = await server.createCompany({ joinCode: 'K7RM4WXP' });
  await server.createOpportunity(company, {
    kind: 'training',
    title: 'Escuela básica de incendios',
    positionsNeeded: 20,
  });
  const page = await openApp(null, SPANISH_PHONE);

  await signUp(page);
  await applyToTraining(page);
  await addPosition(page);
  await addRedCard(page);
  await addCourses(page);
  await requestMembership(page, 'k7rm-4wxp');

  const { id: membershipId, userId } = await server.context.database('memberships').first();
  await company.owner.api.post(`/memberships/${membershipId}/approve`).expect(200);
  await expect(getText(page, 'Esperando aprobación')).toBeHidden();
  await markAvailability(page);
  await publishPost(page);

  const job = await server.createUrgentOpportunity(company, {
    requiredCerts: ['FFT2', 'RED-CARD', 'S-130', 'S-190'],
  });
  await company.owner.api
    .post(`/opportunities/${job.id}/offers`, { userIds: [userId] })
    .expect(201);
  await pressRow(page, 'Tienes una oferta');
  await pressButton(page, 'Aceptar');

  await expect(getText(page, 'Tu puesto está confirmado')).toBeVisible();
});
