import { screen, userEvent } from '@testing-library/react-native';
import { buildCrewMember, buildIncident } from '../../../../test/support/assignmentRecords';
import { pressButton } from '../../../../test/support/pressElement';
import { buildAdminAccount } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { IncidentScreen } from '../IncidentScreen';

const PATH = '/opportunities/opportunity-1/incident';

function renderIncident(crew, responses) {
  const incident = buildIncident({ crew });
  return renderScreen(IncidentScreen, {
    params: { opportunityId: incident.id },
    account: buildAdminAccount(),
    responses: { [`GET ${PATH}`]: incident, [`PUT ${PATH}/check-ins`]: incident, ...responses },
  });
}

describe('IncidentScreen', () => {
  it('checks in only the members who have arrived', async () => {
    const { listRequests } = await renderIncident([
      buildCrewMember('Ada', { stage: 'arrived' }),
      buildCrewMember('Eli', { stage: 'arrived' }),
      buildCrewMember('Tom'),
    ]);

    await pressButton('Check in 2 arrived');

    await screen.findByText('Check-in updated');
    expect(listRequests(`PUT ${PATH}/check-ins`)[0].body.offerIds).toEqual([
      'offer-Ada',
      'offer-Eli',
    ]);
  });

  it('releases nobody when the confirmation is cancelled', async () => {
    const { listRequests } = await renderIncident([buildCrewMember('Ada')]);
    await pressButton('More options');
    await pressButton('Release the whole crew');

    await pressButton('Cancel');

    expect(listRequests(`POST ${PATH}/release`)).toEqual([]);
  });

  it('names who cannot stay, and why, before an extension', async () => {
    const [ada, tom] = ['Ada', 'Tom'].map((name) => buildCrewMember(name));
    const members = [
      { offerId: ada.id, user: ada.user, canStay: true, reasons: [] },
      {
        offerId: tom.id,
        user: tom.user,
        canStay: false,
        reasons: [{ code: 'committed_elsewhere' }],
      },
    ];
    await renderIncident([ada, tom], { [`GET ${PATH}/extension`]: { members } });

    await pressButton('Extend');

    expect(await screen.findByText('Committed elsewhere')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Extend 1 person' })).toBeEnabled();
  });

  it('asks before discarding a typed message', async () => {
    await renderIncident([buildCrewMember('Ada')]);
    await pressButton('Message crew');
    await userEvent.type(await screen.findByLabelText('Message'), 'Hi');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});
