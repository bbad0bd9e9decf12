import { screen } from '@testing-library/react-native';
import { buildUrgentOpportunity } from '../../../../test/support/offerRecords';
import { pressButton } from '../../../../test/support/pressElement';
import { buildAdminAccount } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { TextUnseenButton } from '../components/TextUnseenButton';

const PHONES = ['541-555-0101', '541-555-0102', '541-555-0103'];

/** Presses the button once. Every text message ends with `result`. */
async function pressTextButton(result) {
  const composeSms = jest.fn(async () => result);
  await renderScreen(
    () => <TextUnseenButton opportunity={buildUrgentOpportunity()} phones={PHONES} />,
    { account: buildAdminAccount(), platform: { links: { composeSms } } },
  );
  await pressButton('Text 3 unseen');
  return { listRecipients: () => composeSms.mock.calls.map(([phone]) => phone) };
}

it('opens a separate message for each member while they are sent', async () => {
  const { listRecipients } = await pressTextButton('sent');

  expect(listRecipients()).toEqual(PHONES);
});

it('offers to text again after the last member', async () => {
  await pressTextButton('sent');

  expect(screen.getByRole('button', { name: 'Text 3 again' })).toBeOnTheScreen();
});

it('returns to the same member after a cancelled message', async () => {
  const { listRecipients } = await pressTextButton('cancelled');

  await pressButton('Text 3 unseen');

  expect(listRecipients()).toEqual([PHONES[0], PHONES[0]]);
});

it('opens one message per press when the phone reports no result', async () => {
  const { listRecipients } = await pressTextButton('unknown');

  await pressButton('Text 2 unseen');

  expect(listRecipients()).toEqual([PHONES[0], PHONES[1]]);
});
