import { screen } from '@testing-library/react-native';
import { buildAdminAccount, buildUser } from '../../../../test/support/records';
import { pressButton, pressElement } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createPage } from '../../../../test/support/stubApi';
import { ReadinessScreen } from '../ReadinessScreen';

const READINESS_ROUTE = 'GET /companies/company-1/readiness';
const REMINDER_ROUTE = 'POST /companies/company-1/readiness/reminders';
const COUNTS = { active: 3, ready: 1, expired: 1, expiring: 0, missing: 0, unmarked: 1 };

function buildMember(displayName, issue) {
  return {
    membershipId: displayName,
    userId: displayName,
    user: buildUser({ displayName }),
    issues: [{ certificationCode: null, expiresOn: null, ...issue }],
  };
}

const expiredMember = buildMember('Jonah', {
  type: 'expired',
  certificationCode: 'RED-CARD',
  expiresOn: '2021-04-01',
});
const unmarkedMember = buildMember('Luis', { type: 'unmarked' });

function renderReadiness(responses) {
  return renderScreen(ReadinessScreen, {
    params: { companyId: 'company-1' },
    account: buildAdminAccount(),
    responses: {
      [READINESS_ROUTE]: { ...createPage([expiredMember, unmarkedMember]), counts: COUNTS },
      ...responses,
    },
  });
}

describe('ReadinessScreen', () => {
  it("describes a member's issue", async () => {
    await renderReadiness();

    expect(await screen.findByText('Red card expired Apr 1, 2021')).toBeOnTheScreen();
  });

  it('filters a complete list without a request', async () => {
    const { listRequests } = await renderReadiness();

    await pressElement(await screen.findByRole('radio', { name: 'No dates 1' }));

    expect(screen.queryByText('Jonah')).not.toBeOnTheScreen();
    expect(listRequests(READINESS_ROUTE)).toHaveLength(1);
  });

  it('filters on the server when the list has more pages', async () => {
    await renderReadiness({
      [READINESS_ROUTE]: ({ params }) =>
        params.issueType === 'unmarked'
          ? { ...createPage([unmarkedMember]), counts: COUNTS }
          : { items: [expiredMember], nextCursor: 'next', counts: COUNTS },
    });

    await pressElement(await screen.findByRole('radio', { name: 'No dates 1' }));

    expect(await screen.findByText('Luis')).toBeOnTheScreen();
  });

  it.each([
    [2, 'Reminder sent to 2 members'],
    [0, 'Everyone was already reminded today.'],
  ])('reports %i reminders', async (remindedCount, expectedMessage) => {
    await renderReadiness({ [REMINDER_ROUTE]: { remindedCount } });

    await pressButton('Remind all 2');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says so when everyone is ready', async () => {
    await renderReadiness({
      [READINESS_ROUTE]: { ...createPage([]), counts: { ...COUNTS, ready: 3 } },
    });

    expect(await screen.findByText('Everyone is ready')).toBeOnTheScreen();
  });
});
