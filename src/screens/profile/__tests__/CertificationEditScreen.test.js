import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, pressElement } from '../../../../test/support/pressElement';
import { buildCertification, buildProfile } from '../../../../test/support/profileRecords';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createResponse, NO_RESPONSE } from '../../../../test/support/stubApi';
import { Button } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { CertificationEditScreen } from '../CertificationEditScreen';

const STORED_CERTIFICATION = buildCertification({ name: 'squad boss' });
const CREATE_ROUTE = 'POST /me/certifications';
const RECORD_PATH = `/me/certifications/${STORED_CERTIFICATION.id}`;

function StubDatePicker({ onConfirm }) {
  return ['2025-04-01', '2026-06-01'].map((date) => (
    <Button key={date} label={date} onPress={() => onConfirm(date)} />
  ));
}

function renderEditor(params, responses) {
  return renderScreen(CertificationEditScreen, {
    params,
    platform: { DatePicker: StubDatePicker },
    responses: {
      'GET /users/user-1': buildProfile({ certifications: [STORED_CERTIFICATION] }),
      [CREATE_ROUTE]: buildCertification({ id: 'certification-2' }),
      [`DELETE ${RECORD_PATH}`]: createResponse(204),
      ...responses,
    },
  });
}

async function pickDate(fieldName, date) {
  await pressButton(fieldName);
  await pressButton(date);
}

it('suggests the expiry from the issue date', async () => {
  await renderEditor({ code: 'RED-CARD' });

  await pickDate(/^Issue date/, '2025-04-01');

  expect(screen.getByLabelText('Expiry date: Apr 1, 2026')).toBeOnTheScreen();
});

it('keeps an expiry that the user chose', async () => {
  await renderEditor({ code: 'RED-CARD' });
  await pickDate(/^Expiry date/, '2026-06-01');

  await pickDate(/^Issue date/, '2025-04-01');

  expect(screen.getByLabelText('Expiry date: Jun 1, 2026')).toBeOnTheScreen();
});

it('refuses an expiry before the issue date', async () => {
  await renderEditor({ code: 'RED-CARD' });
  await pickDate(/^Issue date/, '2026-06-01');
  await pickDate(/^Expiry date/, '2025-04-01');

  await pressButton('Save');

  expect(screen.getByText('Choose a date on or after the issue date.')).toBeOnTheScreen();
});

it('saves a trainee position with its suffix', async () => {
  const { listRequests } = await renderEditor({ code: 'CRWB' });
  await pickDate(/^Issue date/, '2025-04-01');
  await pressElement(screen.getByRole('switch', { name: /trainee/ }));

  await pressButton('Save');

  expect(listRequests(CREATE_ROUTE)[0].body.name).toBe('CRWB(T)');
});

it('retries a create with the same clientRequestId', async () => {
  const { listRequests } = await renderEditor({ code: 'FFT2' }, { [CREATE_ROUTE]: NO_RESPONSE });
  await pickDate(/^Issue date/, '2025-04-01');
  await pressButton('Save');

  await pressButton('Retry');

  const [firstId, secondId] = listRequests(CREATE_ROUTE).map(({ body }) => body.clientRequestId);
  expect([typeof firstId, secondId]).toEqual(['string', firstId]);
});

it('accepts a typed name that the catalog lacks', async () => {
  await renderEditor({});
  await pressButton(/^Certification:/);

  fireEvent.changeText(screen.getByLabelText('Search by name or code'), 'Swiftwater rescue');
  await pressButton('Use “Swiftwater rescue”');

  expect(screen.getByLabelText('Certification: Swiftwater rescue')).toBeOnTheScreen();
});

it('closes without a request when nothing changed', async () => {
  const { listRequests, getCurrentRoute } = await renderEditor({
    certificationId: STORED_CERTIFICATION.id,
  });

  await pressButton('Save');

  expect(getCurrentRoute().name).toBe(SCREENS.HOME);
  expect(listRequests(`PATCH ${RECORD_PATH}`)).toEqual([]);
});

it('deletes after a confirmation', async () => {
  const { listRequests } = await renderEditor({ certificationId: STORED_CERTIFICATION.id });

  await pressButton('Delete certification');
  await pressButton('Delete');

  expect(listRequests(`DELETE ${RECORD_PATH}`)).toHaveLength(1);
});

it('explains a certification that no longer exists', async () => {
  await renderEditor({ certificationId: 'deleted' });

  expect(await screen.findByText("This isn't available")).toBeOnTheScreen();
});
