import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { buildOffer } from '../../../../test/support/offerRecords';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createErrorResponse, NO_RESPONSE } from '../../../../test/support/stubApi';
import { SCREENS } from '../../../constants/screens';
import { useConnectionStore } from '../../../store/connectionStore';
import { OfferDetailScreen } from '../OfferDetailScreen';

const GET_OFFER = 'GET /offers/offer-1';
const ACCEPT = 'POST /offers/offer-1/accept';
const CONFIRMED = "You're confirmed";

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

function renderOffer(responses) {
  return renderScreen(OfferDetailScreen, {
    params: { offerId: 'offer-1' },
    responses: { [GET_OFFER]: buildOffer(), ...responses },
  });
}

/** The server stores `storedOffer` when it receives `route`, and answers with `response`. */
function renderOfferWithAnswer(route, storedOffer, response = storedOffer) {
  let offer = buildOffer();
  return renderOffer({
    [GET_OFFER]: () => offer,
    [route]: () => {
      offer = storedOffer;
      return response;
    },
  });
}

it('shows the time left to answer', async () => {
  await renderOffer();

  expect(await screen.findByText('27 min left to answer')).toBeOnTheScreen();
});

it('marks the offer seen', async () => {
  const { listRequests } = await renderOffer();

  await waitFor(() => expect(listRequests('POST /offers/offer-1/seen')).toHaveLength(1));
});

it('names the pending offer that accepting would cancel', async () => {
  const overlappingOffers = [{ id: 'offer-2', title: 'Elk Fire', companyName: 'Cascade Wildland' }];
  await renderOffer({ [GET_OFFER]: buildOffer({ overlappingOffers }) });

  expect(await screen.findByText('Elk Fire with Cascade Wildland')).toBeOnTheScreen();
});

it('does not confirm before the server answers', async () => {
  await renderOffer();

  await pressButton('Accept');

  expect(await screen.findByRole('button', { name: 'Accept', busy: true })).toBeOnTheScreen();
  expect(screen.queryByText(CONFIRMED)).toBeNull();
});

it('leads to the assignment after an accept', async () => {
  const { getCurrentRoute } = await renderOfferWithAnswer(
    ACCEPT,
    buildOffer({ status: 'accepted' }),
  );

  await pressButton('Accept');
  await pressButton('View assignment');

  expect(getCurrentRoute()).toMatchObject({
    name: SCREENS.ASSIGNMENT,
    params: { offerId: 'offer-1' },
  });
});

it('confirms an accept whose response was lost', async () => {
  await renderOfferWithAnswer(ACCEPT, buildOffer({ status: 'accepted' }), NO_RESPONSE);

  await pressButton('Accept');

  expect(await screen.findByText(CONFIRMED)).toBeOnTheScreen();
  expect(screen.queryByText("Can't reach the server")).toBeNull();
});

it('says that an accept which never arrived is not confirmed', async () => {
  await renderOffer({ [ACCEPT]: NO_RESPONSE });

  await pressButton('Accept');

  expect(await screen.findByText("Your answer isn't confirmed")).toBeOnTheScreen();
});

it('does not send an offline accept after reconnecting', async () => {
  const { listRequests } = await renderOffer();
  await screen.findByText('Cedar Butte Fire');
  act(() => useConnectionStore.setState({ hasNetwork: false }));

  await pressButton('Accept');
  await screen.findByText("You're offline.");
  await act(async () => useConnectionStore.setState({ hasNetwork: true }));

  expect(listRequests(ACCEPT)).toEqual([]);
});

it('says that the position is filled when another worker was first', async () => {
  await renderOffer({ [ACCEPT]: createErrorResponse(409, 'position_filled') });

  await pressButton('Accept');

  expect(await screen.findByText('Position already filled.')).toBeOnTheScreen();
});

it('names the certification that blocks an accept', async () => {
  const params = { reasons: [{ code: 'certification_missing', name: 'RED-CARD' }] };
  await renderOffer({ [ACCEPT]: createErrorResponse(409, 'no_longer_eligible', { params }) });

  await pressButton('Accept');

  expect(await screen.findByText('Needs Red card')).toBeOnTheScreen();
});

it('declines after a confirmation', async () => {
  await renderOfferWithAnswer('POST /offers/offer-1/decline', buildOffer({ status: 'declined' }));

  await pressButton('Decline');
  const dialog = await screen.findByLabelText('Decline this offer?');
  await userEvent.press(within(dialog).getByRole('button', { name: 'Decline' }));

  expect(await screen.findByText('You declined')).toBeOnTheScreen();
});

it.each([
  [{ status: 'expired' }, 'This offer expired'],
  [{ status: 'cancelled', cancelReason: 'position_filled' }, 'Position already filled.'],
  [{ status: 'cancelled', cancelReason: 'committed_elsewhere' }, /accepted another assignment/],
  [{ status: 'cancelled', cancelReason: 'withdrawn' }, 'You withdrew'],
  [{ status: 'cancelled', cancelReason: 'member_removed' }, /no longer on the roster/],
  [{ status: 'cancelled', cancelReason: 'opportunity_closed' }, /cancelled it/],
  [{ status: 'accepted', endsAt: '2020-08-23T00:00:00.000Z' }, 'This assignment has ended'],
])('explains %j without an Accept button', async (overrides, expectedText) => {
  await renderOffer({ [GET_OFFER]: buildOffer(overrides) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});
