import { act, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { renderScreen } from '../../../test/support/renderScreen';
import { buildAccount } from '../../../test/support/records';
import { createErrorResponse, NO_RESPONSE } from '../../../test/support/stubApi';
import { Button, FormField, Screen, ScrollBody } from '../../components';
import { useUpdateAccount } from '../../queries/accountQueries';
import { useConnectionStore } from '../../store/connectionStore';
import { getFieldRules } from '../../utils/fieldRules';

function NameForm() {
  const form = useForm({ defaultValues: { displayName: '' } });
  const update = useUpdateAccount({ form, successMessage: 'Saved' });
  return (
    <Screen
      title="Name"
      footer={<Button label="Save" onPress={form.handleSubmit(update.mutate)} />}
    >
      <ScrollBody>
        <FormField
          control={form.control}
          name="displayName"
          label="Your name"
          rules={getFieldRules('updateAccount', 'displayName')}
        />
      </ScrollBody>
    </Screen>
  );
}

const pressSave = () => userEvent.press(screen.getByRole('button', { name: 'Save' }));

async function renderFilledForm(response) {
  const responses = response === undefined ? {} : { 'PATCH /me': response };
  const rendered = await renderScreen(NameForm, { responses });
  await userEvent.paste(screen.getByLabelText('Your name'), 'Ada');
  return rendered;
}

it('confirms a successful write', async () => {
  await renderFilledForm(buildAccount());

  await pressSave();

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

it('sends one request for two presses', async () => {
  const { listRequests } = await renderFilledForm();

  await pressSave();
  await pressSave();

  expect(listRequests('PATCH /me')).toHaveLength(1);
});

it('does not send an offline write after reconnecting', async () => {
  const { listRequests } = await renderFilledForm(buildAccount());
  act(() => useConnectionStore.setState({ hasNetwork: false }));

  await pressSave();
  await screen.findByText("You're offline.");
  await act(async () => useConnectionStore.setState({ hasNetwork: true }));

  expect(listRequests('PATCH /me')).toEqual([]);
});

it('keeps the input after a timeout', async () => {
  await renderFilledForm(NO_RESPONSE);

  await pressSave();

  expect(await screen.findByText("Can't reach the server")).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Ada');
});

it('repeats the request on Retry after a 5xx', async () => {
  const { listRequests } = await renderFilledForm(createErrorResponse(503, 'unavailable'));
  await pressSave();

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(listRequests('PATCH /me')).toHaveLength(2);
});

it('shows a server validation error under the field', async () => {
  await renderFilledForm(
    createErrorResponse(400, 'validation_failed', { fields: { displayName: 'invalid' } }),
  );

  await pressSave();

  expect(await screen.findByText(/This doesn't look right/)).toBeOnTheScreen();
});
