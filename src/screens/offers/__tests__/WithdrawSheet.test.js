import { screen, userEvent } from '@testing-library/react-native';
import { buildOffer } from '../../../../test/support/offerRecords';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { WithdrawSheet } from '../components/WithdrawSheet';

const WITHDRAW = 'POST /offers/offer-1/withdraw';

function renderSheet() {
  const Sheet = () => <WithdrawSheet offerId="offer-1" onClose={() => {}} />;
  return renderScreen(Sheet, { responses: { [WITHDRAW]: buildOffer({ status: 'cancelled' }) } });
}

it('asks for a reason', async () => {
  await renderSheet();

  await pressButton('Withdraw');

  expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
});

it('asks before it discards a typed reason', async () => {
  await renderSheet();
  await userEvent.paste(screen.getByLabelText('Reason'), 'Truck broke down');

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
});

it('sends the reason', async () => {
  const { listRequests } = await renderSheet();
  await userEvent.paste(screen.getByLabelText('Reason'), 'Truck broke down');

  await pressButton('Withdraw');

  await screen.findByText('You withdrew');
  expect(listRequests(WITHDRAW)).toMatchObject([{ body: { reason: 'Truck broke down' } }]);
});
