import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAdminAccount } from '../../../../test/support/records';
import { pressButton, pressElement } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createErrorResponse } from '../../../../test/support/stubApi';
import { SCREENS } from '../../../constants/screens';
import { CrewEditScreen } from '../CrewEditScreen';
import { CrewScreen } from '../CrewScreen';
import { buildCandidate, buildCrew } from './records';

const CREW_PARAMS = { companyId: 'company-1', crewId: 'crew-1' };

const renderAsAdmin = (Component, params, responses) =>
  renderScreen(Component, { params, responses, account: buildAdminAccount() });

describe('CrewScreen', () => {
  const shortCrew = buildCrew({
    canGo: false,
    positions: [{ code: 'ENGB', count: 1, coveredCount: 0 }],
    members: [
      buildCandidate('Carla', ['ENGB'], {
        eligible: false,
        reasons: [{ code: 'committed_elsewhere' }],
        positionCode: null,
      }),
    ],
  });

  it('shows the short position and its cause', async () => {
    await renderAsAdmin(CrewScreen, CREW_PARAMS, { 'GET /crews/crew-1': shortCrew });

    expect(await screen.findByText('Short 1 ENGB')).toBeOnTheScreen();
    expect(screen.getByText('Committed elsewhere')).toBeOnTheScreen();
  });

  it('checks the dates that were chosen in the list', async () => {
    const dates = { firstDate: '2030-07-01', lastDate: '2030-07-14' };

    const { listRequests } = await renderAsAdmin(CrewScreen, { ...CREW_PARAMS, dates });

    expect(listRequests('GET /crews/crew-1')[0].params).toMatchObject(dates);
  });

  it('starts a callout for the crew', async () => {
    const { getCurrentRoute } = await renderAsAdmin(CrewScreen, CREW_PARAMS, {
      'GET /crews/crew-1': buildCrew(),
    });

    await pressButton('Call out Engine 61');

    expect(getCurrentRoute()).toMatchObject({ name: SCREENS.NEW_CALLOUT, params: CREW_PARAMS });
  });
});

describe('CrewEditScreen', () => {
  const CREATE_ROUTE = 'POST /companies/company-1/crews';

  async function createEngineCrew(response) {
    const rendered = await renderAsAdmin(
      CrewEditScreen,
      { companyId: 'company-1' },
      { [CREATE_ROUTE]: response },
    );
    fireEvent.changeText(screen.getByLabelText('Crew name'), 'Engine 61');
    await pressElement(screen.getByRole('radio', { name: 'Type 6 engine' }));
    await pressButton('Save crew');
    return rendered;
  }

  it("creates a crew with the template's positions", async () => {
    const { listRequests } = await createEngineCrew(buildCrew());

    await screen.findByText('Crew saved');

    expect(listRequests(CREATE_ROUTE)[0].body.positions).toEqual([
      { code: 'ENGB', count: 1 },
      { code: 'FFT2', count: 2 },
    ]);
  });

  it('shows a taken name under its field', async () => {
    await createEngineCrew(createErrorResponse(409, 'crew_name_taken', { fields: { name: '' } }));

    expect(await screen.findByText('You already have a crew with this name.')).toBeOnTheScreen();
  });

  it('saves without a removed member', async () => {
    const { listRequests } = await renderAsAdmin(CrewEditScreen, CREW_PARAMS, {
      'GET /crews/crew-1': buildCrew(),
      'PATCH /crews/crew-1': buildCrew(),
    });

    await pressButton('Remove Eli');
    await pressButton('Save crew');
    await screen.findByText('Crew saved');

    expect(listRequests('PATCH /crews/crew-1')[0].body).toEqual({ memberIds: ['carla'] });
  });

  it('deletes the crew after a confirmation', async () => {
    const { listRequests, getCurrentRoute } = await renderAsAdmin(CrewEditScreen, CREW_PARAMS, {
      'GET /crews/crew-1': buildCrew(),
      'DELETE /crews/crew-1': null,
    });
    await pressButton('Delete crew');
    await screen.findByText('Delete Engine 61?');

    await pressButton('Delete crew');

    await waitFor(() => expect(getCurrentRoute().name).toBe(SCREENS.HOME));
    expect(listRequests('DELETE /crews/crew-1')).toHaveLength(1);
  });
});
