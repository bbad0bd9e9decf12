import { CommonActions, StackActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { differenceInDays } from 'date-fns';
import { buildAdminAccount } from '../../../../test/support/records';
import { pressButton, pressElement } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createErrorResponse, createPage, NO_RESPONSE } from '../../../../test/support/stubApi';
import { SCREENS } from '../../../constants/screens';
import { NewCalloutScreen } from '../NewCalloutScreen';
import { buildCandidate, buildCrew } from './records';

const PROPOSAL_ROUTE = 'POST /companies/company-1/callout-proposals';
const SHOP_LOCATION = { lat: 44.06, lng: -121.31, label: 'Bend shop' };

function buildProposal(firefighterIds = ['eli', 'nora']) {
  return {
    timeZone: 'America/Los_Angeles',
    positions: [
      { code: 'ENGB', count: 1, proposedUserIds: ['carla'], qualifiedUserIds: ['carla'] },
      {
        code: 'FFT2',
        count: 1,
        proposedUserIds: firefighterIds.slice(0, 1),
        qualifiedUserIds: firefighterIds,
      },
    ],
    candidates: [
      buildCandidate('Carla', ['ENGB']),
      buildCandidate('Eli', ['FFT2']),
      buildCandidate('Nora', ['FFT2']),
    ],
    crewMemberIds: ['carla', 'eli'],
  };
}

const recordNavigation = jest.fn();

function RecordedScreen({ navigation, route }) {
  recordNavigation(navigation);
  return <NewCalloutScreen route={route} />;
}

function renderNewCallout(responses) {
  return renderScreen(RecordedScreen, {
    params: { companyId: 'company-1' },
    account: buildAdminAccount(),
    responses: {
      'GET /companies/company-1/callout-defaults': {
        durationDays: 14,
        reportLeadMinutes: 120,
        requiredCerts: ['RED-CARD'],
        windowMinutes: 30,
        backfill: true,
        reportLocation: SHOP_LOCATION,
        reportTimeZone: 'America/Los_Angeles',
      },
      'GET /companies/company-1/crews': createPage([buildCrew()]),
      [PROPOSAL_ROUTE]: buildProposal(),
      'POST /callouts': ({ body }) => ({ id: 'opportunity-1', offers: body.offers }),
      ...responses,
    },
  });
}

async function enterIncident() {
  fireEvent.changeText(await screen.findByLabelText('Incident name'), 'Dry Creek Fire');
  await pressButton(/^Incident location/);
  fireEvent.changeText(await screen.findByLabelText('Coordinates'), '43.7, -121.2');
  fireEvent.changeText(screen.getByLabelText('Place name'), 'Dry Creek');
  await pressButton('Done');
  await screen.findByRole('button', { name: 'Incident location: Dry Creek' });
}

async function openReview(responses) {
  const rendered = await renderNewCallout(responses);
  await enterIncident();
  await pressButton('Review members');
  await screen.findByText('Carla');
  return rendered;
}

async function sendCallout({ listRequests, getCurrentRoute }) {
  await pressButton(/^Send \d/);
  await waitFor(() => expect(getCurrentRoute().name).toBe(SCREENS.URGENT_FILL));
  return listRequests('POST /callouts').at(-1).body;
}

describe('NewCalloutScreen', () => {
  it('requires the incident name and location', async () => {
    await renderNewCallout();

    await pressButton('Review members');

    expect(await screen.findAllByText('Fill this in.')).toHaveLength(2);
  });

  it('requests the proposal before the review step opens', async () => {
    const { listRequests } = await renderNewCallout();

    await enterIncident();

    await waitFor(() => expect(listRequests(PROPOSAL_ROUTE)).toHaveLength(1));
  });

  it('sends the proposed members with the default terms', async () => {
    const callout = await sendCallout(await openReview());

    expect(callout).toMatchObject({
      title: 'Dry Creek Fire',
      crewId: 'crew-1',
      positionsNeeded: 2,
      reportLocation: SHOP_LOCATION,
      requiredCerts: ['RED-CARD'],
      windowMinutes: 30,
      backfill: true,
      offers: [
        { userId: 'carla', positionCode: 'ENGB' },
        { userId: 'eli', positionCode: 'FFT2' },
      ],
    });
    expect(differenceInDays(callout.endsAt, callout.reportAt)).toBe(14);
  });

  it('sends the member whom the admin chose instead', async () => {
    const rendered = await openReview();
    await pressElement(screen.getByRole('checkbox', { name: /Eli/ }));
    await pressButton('Change Firefighter Type 2');
    await pressElement(await screen.findByRole('checkbox', { name: /Nora/ }));
    await pressButton('Done · 1 chosen');

    const { offers } = await sendCallout(rendered);

    expect(offers.map(({ userId }) => userId)).toEqual(['carla', 'nora']);
  });

  it('sends without backfill when the switch is off', async () => {
    const rendered = await openReview();
    await pressElement(screen.getByRole('switch'));

    expect(await sendCallout(rendered)).toMatchObject({ backfill: false });
  });

  it('names the position that is short', async () => {
    await openReview({ [PROPOSAL_ROUTE]: buildProposal([]) });

    expect(screen.getByText('Short 1 FFT2')).toBeOnTheScreen();
  });

  it('keeps the incident on returning from the review', async () => {
    await openReview();

    await pressButton('Back');

    expect(await screen.findByLabelText('Incident name')).toHaveDisplayValue('Dry Creek Fire');
  });

  it.each([
    ['the back gesture', StackActions.pop()],
    ["Android's back button", CommonActions.goBack()],
  ])('returns from the review to the first step on %s', async (_name, action) => {
    await openReview();
    const [navigation] = recordNavigation.mock.lastCall;

    await act(async () => navigation.dispatch(action));

    expect(await screen.findByLabelText('Incident name')).toHaveDisplayValue('Dry Creek Fire');
  });

  it('repeats the clientRequestId after a timeout', async () => {
    const send = jest
      .fn()
      .mockReturnValueOnce(NO_RESPONSE)
      .mockReturnValue({ id: 'opportunity-1', offers: [] });
    const rendered = await openReview({ 'POST /callouts': send });
    await pressButton('Send 2 offers');
    await screen.findByText("Can't reach the server");

    const retry = await sendCallout(rendered);

    expect(retry.clientRequestId).toBe(send.mock.calls[0][0].body.clientRequestId);
  });

  it('proposes a replacement when the server refuses a member', async () => {
    const propose = jest.fn().mockReturnValue(buildProposal());
    await openReview({
      [PROPOSAL_ROUTE]: propose,
      'POST /callouts': createErrorResponse(409, 'members_ineligible', {
        params: { names: 'Eli', count: 1 },
      }),
    });
    propose.mockReturnValue(buildProposal(['nora']));

    await pressButton('Send 2 offers');

    expect(await screen.findByRole('checkbox', { name: /Nora/ })).toBeChecked();
  });
});
