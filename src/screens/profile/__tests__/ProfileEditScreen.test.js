import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressElement';
import { buildAccount } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { ProfileEditScreen } from '../ProfileEditScreen';

function renderEditor(options) {
  return renderScreen(ProfileEditScreen, {
    responses: { 'PATCH /me': buildAccount() },
    ...options,
  });
}

it('saves a cleared phone number as null', async () => {
  const { listRequests } = await renderEditor({ account: buildAccount({ phone: '541-555-0101' }) });

  fireEvent.changeText(screen.getByLabelText('Phone number'), '');
  await pressButton('Save');

  expect(listRequests('PATCH /me')[0].body.phone).toBeNull();
});

it('sends only the edited field', async () => {
  const { listRequests } = await renderEditor();

  fireEvent.changeText(screen.getByLabelText('About you'), 'Sawyer');
  await pressButton('Save');

  expect(listRequests('PATCH /me')[0].body).toEqual({ bio: 'Sawyer' });
});

it('refuses an incomplete phone number', async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText('Phone number'), '555');
  await pressButton('Save');

  expect(screen.getByText(/Enter a phone number/)).toBeOnTheScreen();
});

it('adds the worker role with addsWorkerRole', async () => {
  const { listRequests } = await renderEditor({
    account: buildAccount({ isWorker: false }),
    params: { addsWorkerRole: true },
  });

  await pressButton('Continue');

  expect(listRequests('PATCH /me')[0].body.isWorker).toBe(true);
});

it('asks before discarding an edit', async () => {
  await renderEditor();

  fireEvent.changeText(screen.getByLabelText('About you'), 'Sawyer');
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
