import { screen, userEvent } from '@testing-library/react-native';
import { buildAdminAccount } from '../../../../test/support/records';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createErrorResponse } from '../../../../test/support/stubApi';
import { RosterImportScreen } from '../RosterImportScreen';

const IMPORT_ROUTE = 'POST /companies/company-1/roster-imports';
const PREVIEW = {
  rows: [
    { rowNumber: 1, name: '', email: 'ana@example.com', status: 'new' },
    { rowNumber: 2, name: '', email: 'luis@', status: 'invalid', reason: 'invalid_email' },
  ],
  counts: { new: 1, existing: 0, duplicate: 0, invalid: 1 },
  invitedCount: 0,
};

function renderImport({ response = PREVIEW, platform } = {}) {
  return renderScreen(RosterImportScreen, {
    account: buildAdminAccount(),
    params: { companyId: 'company-1' },
    responses: { [IMPORT_ROUTE]: response },
    platform,
  });
}

async function checkAddresses() {
  await userEvent.paste(
    screen.getByLabelText('Or paste email addresses'),
    'ana@example.com\nluis@',
  );
  await pressButton('Check addresses');
}

it('names the row and the reason of an invalid address', async () => {
  await renderImport();

  await checkAddresses();

  expect(await screen.findByText('Row 2 · Not an email address')).toBeOnTheScreen();
});

it('confirms only after the preview', async () => {
  const { listRequests } = await renderImport();

  await checkAddresses();
  await pressButton('Send 1 invite');

  await screen.findByText(/invites? sent/);
  expect(listRequests(IMPORT_ROUTE).map(({ params }) => params.confirm)).toEqual([false, true]);
});

it('keeps the pasted text when the list is refused', async () => {
  await renderImport({
    response: createErrorResponse(413, 'import_too_many_rows', { params: { maxRowCount: 2000 } }),
  });

  await checkAddresses();

  expect(await screen.findByText(/more than 2000 rows/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Or paste email addresses')).toHaveDisplayValue(/ana@/);
});

it('refuses a file over 1 MB without uploading it', async () => {
  const pickSpreadsheet = async () => ({ fileName: 'crew.csv', sizeBytes: 2_000_000, bytes: null });
  const { listRequests } = await renderImport({ platform: { mediaPicker: { pickSpreadsheet } } });

  await pressButton('Choose a file');

  expect(await screen.findByText(/over 1 MB/)).toBeOnTheScreen();
  expect(listRequests(IMPORT_ROUTE)).toEqual([]);
});
