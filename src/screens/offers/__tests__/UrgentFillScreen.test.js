import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  buildCandidate,
  buildMemberOffer,
  buildOpening,
  buildUrgentOpportunity,
} from '../../../../test/support/offerRecords';
import { buildAdminAccount, buildUser } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createPage } from '../../../../test/support/stubApi';
import { Avatar } from '../../../components/Avatar';
import { SCREENS } from '../../../constants/screens';
import { UrgentFillScreen } from '../UrgentFillScreen';

// Each row renders one Avatar, so its calls count the renders of the rows.
jest.mock('../../../components/Avatar', () => ({ Avatar: jest.fn(() => null) }));

const GET_OFFERS = 'GET /opportunities/opportunity-1/offers';
const GET_CANDIDATES = 'GET /opportunities/opportunity-1/candidates';
const SEND_OFFERS = 'POST /opportunities/opportunity-1/offers';

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

function buildOfferPage(offers, overrides) {
  const opportunity = buildUrgentOpportunity();
  return { ...createPage(offers), opportunity, openings: [buildOpening()], ...overrides };
}

function renderUrgentFill(responses) {
  return renderScreen(UrgentFillScreen, {
    account: buildAdminAccount(),
    params: { opportunityId: 'opportunity-1' },
    responses,
  });
}

describe('selection', () => {
  function renderSelection(candidates, pageOverrides) {
    return renderUrgentFill({
      [GET_OFFERS]: buildOfferPage([], pageOverrides),
      [GET_CANDIDATES]: createPage(candidates),
    });
  }

  it('disables an ineligible member and gives the reason', async () => {
    const reasons = [{ code: 'committed_elsewhere' }];
    await renderSelection([buildCandidate('Luis', { eligible: false, reasons })]);

    expect(await screen.findByRole('checkbox', { name: /Committed elsewhere/ })).toBeDisabled();
  });

  it('sends every eligible member with the chosen window', async () => {
    const ineligible = { eligible: false, reasons: [{ code: 'committed_elsewhere' }] };
    const candidates = [buildCandidate('Ada'), buildCandidate('Luis', ineligible)];
    const { listRequests } = await renderSelection(candidates);

    await press('button', 'Select all');
    await press('button', 'Time to answer: 2 hours');
    await press('radio', '30 min');
    await press('button', 'Send 1 offer');

    expect(listRequests(SEND_OFFERS)[0].body).toEqual({
      offers: [{ userId: 'user-Ada', positionCode: null }],
      windowMinutes: 30,
      backfill: false,
    });
  });

  it('keeps a selected crew boss out of Select all for another position', async () => {
    const openings = ['CRWB', 'FFT2'].map((positionCode) => buildOpening({ positionCode }));
    const candidates = [
      buildCandidate('Ruben', { qualifiedPositionCodes: ['CRWB', 'FFT2'] }),
      buildCandidate('Eli', { qualifiedPositionCodes: ['FFT2'] }),
    ];
    const { listRequests } = await renderSelection(candidates, { openings });

    await press('checkbox', /Ruben/);
    await press('radio', /FFT2/);
    await press('button', 'Select all');
    await press('button', 'Send 2 offers');

    expect(listRequests(SEND_OFFERS)[0].body.offers).toEqual([
      { userId: 'user-Ruben', positionCode: 'CRWB' },
      { userId: 'user-Eli', positionCode: 'FFT2' },
    ]);
  });

  it('lists a resting member last', async () => {
    await renderSelection([buildCandidate('Ada', { isResting: true }), buildCandidate('Tom')]);

    const rows = await screen.findAllByRole('checkbox');

    expect(rows[1]).toHaveTextContent(/Ada.*Resting/);
  });

  it('loads every page of candidates', async () => {
    await renderUrgentFill({
      [GET_OFFERS]: buildOfferPage([]),
      [GET_CANDIDATES]: ({ params }) =>
        params.cursor
          ? createPage([buildCandidate('Tom')])
          : { items: [buildCandidate('Ada')], nextCursor: 'next' },
    });

    expect(await screen.findByText('Eligible (2)')).toBeOnTheScreen();
  });

  it('selects no more members than one request can send to', async () => {
    await renderSelection(Array.from({ length: 501 }, (_, index) => buildCandidate(`M${index}`)));

    await userEvent.press(await screen.findByText('Select all'));

    expect(screen.getByText('Send 500 offers')).toBeOnTheScreen();
  });

  it('names the incident of the same company that a member is assigned to', async () => {
    const reasons = [{ code: 'already_assigned', name: 'Elk Fire' }];
    await renderSelection([buildCandidate('Luis', { eligible: false, reasons })]);

    expect(await screen.findByText('Assigned to Elk Fire')).toBeOnTheScreen();
  });

  it('leads to Invite when the roster is empty', async () => {
    const { getCurrentRoute } = await renderSelection([]);

    await press('button', 'Invite firefighters');

    expect(getCurrentRoute().name).toBe(SCREENS.INVITE);
  });
});

describe('live view', () => {
  const unseenOffer = buildMemberOffer({ phone: '541-555-0101' });
  const seenOffer = buildMemberOffer({
    id: 'offer-2',
    user: buildUser({ id: 'user-2', displayName: 'Dana Silva' }),
    phone: '541-555-0102',
    seenAt: new Date().toISOString(),
  });
  const renderLiveView = (responses) =>
    renderUrgentFill({ [GET_OFFERS]: buildOfferPage([unseenOffer, seenOffer]), ...responses });

  it('texts only the members who have not seen the offer', async () => {
    const { platform } = await renderLiveView();

    await press('button', 'Text 1 unseen');

    expect(platform.links.requests).toEqual([
      {
        action: 'composeSms',
        parameters: ['541-555-0101', expect.stringContaining('Cedar Butte Fire')],
      },
    ]);
  });

  it('calls a member from the row', async () => {
    const { platform } = await renderLiveView();

    await press('button', 'Call Marisol Reyes');

    expect(platform.links.requests).toEqual([
      { action: 'callPhone', parameters: ['541-555-0101'] },
    ]);
  });

  it('records an answer given by phone', async () => {
    const { listRequests } = await renderLiveView();

    await press('button', /Dana Silva/);
    await press('button', 'Accepted by phone');
    await press('button', 'Record answer');

    const requests = listRequests('POST /offers/offer-2/recorded-answer');
    expect(requests).toMatchObject([{ body: { status: 'accepted' } }]);
  });

  it('cancels an offer after a confirmation', async () => {
    const { listRequests } = await renderLiveView();

    await press('button', /Dana Silva/);
    await press('button', 'Cancel offer');
    await screen.findByText('Cancel the offer to Dana Silva?');
    await press('button', 'Cancel offer');

    expect(listRequests('POST /offers/offer-2/cancel')).toHaveLength(1);
  });

  it('switches backfill on', async () => {
    const { listRequests } = await renderLiveView();

    await press('switch', /Automatic backfill/);

    const requests = listRequests('PATCH /opportunities/opportunity-1');
    expect(requests).toMatchObject([{ body: { backfill: true } }]);
  });

  it('re-renders only the row that a poll changed', async () => {
    let page = buildOfferPage([unseenOffer, seenOffer]);
    const { queryClient } = await renderLiveView({
      [GET_OFFERS]: () => JSON.parse(JSON.stringify(page)),
    });
    await screen.findByText('Dana Silva');
    Avatar.mockClear();

    page = { ...page, items: [unseenOffer, { ...seenOffer, status: 'declined' }] };
    await act(() => queryClient.refetchQueries({ queryKey: ['offers', 'opportunity'] }));

    await waitFor(() => expect(screen.getByText('Declined')).toBeOnTheScreen());
    expect(Avatar.mock.calls.map(([{ user }]) => user.displayName)).toEqual(['Dana Silva']);
  });

  it('does not count a released member as accepted', async () => {
    const now = new Date().toISOString();
    const offer = buildMemberOffer({ status: 'accepted', answeredAt: now, releasedAt: now });
    await renderLiveView({ [GET_OFFERS]: buildOfferPage([offer]) });

    expect(await screen.findByRole('radio', { name: 'Released 1' })).toBeOnTheScreen();
    expect(screen.queryByText(/Accepted/)).toBeNull();
  });

  it('leads to the manifest when the crew is full', async () => {
    const opportunity = buildUrgentOpportunity({ status: 'filled' });
    const offers = [buildMemberOffer({ status: 'accepted' })];
    const { getCurrentRoute } = await renderLiveView({
      [GET_OFFERS]: buildOfferPage(offers, { opportunity }),
    });

    await press('button', 'Manifest');

    expect(getCurrentRoute().name).toBe(SCREENS.MANIFEST);
  });
});
