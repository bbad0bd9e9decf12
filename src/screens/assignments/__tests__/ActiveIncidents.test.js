import { screen, userEvent } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { buildIncident } from '../../../../test/support/assignmentRecords';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createPage } from '../../../../test/support/stubApi';
import { SCREENS } from '../../../constants/screens';
import { ActiveIncidents } from '../components/ActiveIncidents';

const CompanyIncidents = () => <ActiveIncidents companyId="company-1" />;

describe('ActiveIncidents', () => {
  it.each([
    ['a filling callout', SCREENS.URGENT_FILL, { status: 'open' }],
    ['a filled callout', SCREENS.INCIDENT, { status: 'filled' }],
    [
      'a short crew that is out',
      SCREENS.INCIDENT,
      { status: 'open', startsAt: subDays(new Date(), 1).toISOString() },
    ],
  ])('opens %s in %s', async (description, expectedScreen, overrides) => {
    const incident = buildIncident({ assignedCount: 14, ...overrides });
    const { getCurrentRoute } = await renderScreen(CompanyIncidents, {
      responses: { 'GET /companies/company-1/incidents': createPage([incident]) },
    });

    await userEvent.press(await screen.findByText('Cedar Butte Fire'));

    expect(getCurrentRoute().name).toBe(expectedScreen);
  });
});
