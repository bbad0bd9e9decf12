import { screen } from '@testing-library/react-native';
import { buildAdminAccount, buildUser } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createPage } from '../../../../test/support/stubApi';
import { ApplicantsScreen } from '../ApplicantsScreen';
import { buildApplication, buildOpportunityDetail } from './records';

const ACTION_NAMES = ['Accept', 'Decline', 'Invite to roster', 'Send an offer'];

async function renderApplicants(opportunityOverrides, applicantOverrides) {
  const opportunity = buildOpportunityDetail({ isAdmin: true, ...opportunityOverrides });
  const applicant = buildApplication({
    user: buildUser(),
    yearsExperience: 5,
    homeBaseLabel: null,
    phone: null,
    qualification: opportunity.qualification,
    membershipStatus: null,
    ...applicantOverrides,
  });
  await renderScreen(ApplicantsScreen, {
    account: buildAdminAccount(),
    params: { opportunityId: 'opportunity-1' },
    responses: {
      'GET /opportunities/opportunity-1': opportunity,
      'GET /opportunities/opportunity-1/applications': createPage([applicant]),
    },
  });
  await screen.findByText('Marisol Reyes');
}

describe('ApplicantsScreen', () => {
  it.each([
    [['Accept', 'Decline'], {}, {}],
    [['Decline'], { status: 'filled' }, {}],
    [['Decline', 'Invite to roster'], {}, { status: 'accepted' }],
    [['Decline', 'Invite to roster'], { urgent: true }, {}],
    [['Decline', 'Send an offer'], { urgent: true }, { membershipStatus: 'active' }],
    [[], {}, { status: 'withdrawn' }],
  ])(
    'offers %j for opportunity %j and applicant %j',
    async (expectedNames, opportunity, applicant) => {
      await renderApplicants(opportunity, applicant);

      expect(ACTION_NAMES.filter((name) => screen.queryByRole('button', { name }))).toEqual(
        expectedNames,
      );
    },
  );

  it('lists everything that an applicant is missing', async () => {
    const buildUnmet = (name) => ({ name, expiresOn: null });
    const positions = [
      { code: 'ENGB', count: 1 },
      { code: 'FFT2', count: 2 },
    ];
    const qualification = {
      qualifies: false,
      missingCerts: [buildUnmet('S-130')],
      missingPositions: ['ENGB', 'FFT2'].map(buildUnmet),
    };

    await renderApplicants({ positions }, { qualification });

    expect(screen.getByText('Needs ENGB or FFT2, S-130')).toBeOnTheScreen();
  });
});
