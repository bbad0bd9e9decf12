import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressElement';
import { buildAccount, buildAdminAccount } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { OpportunityDetailScreen } from '../OpportunityDetailScreen';
import { BEND, buildApplication, buildOpportunityDetail } from './records';

const APPLY_ROUTE = 'POST /opportunities/opportunity-1/applications';

async function renderDetail(overrides, account = buildAccount({ phone: '541-555-0142' })) {
  const result = await renderScreen(OpportunityDetailScreen, {
    account: { ...account, homeBase: BEND },
    params: { opportunityId: 'opportunity-1' },
    responses: {
      'GET /opportunities/opportunity-1': buildOpportunityDetail(overrides),
      [APPLY_ROUTE]: buildApplication(),
    },
  });
  await screen.findByText(/from home/);
  return result;
}

describe('OpportunityDetailScreen', () => {
  it('applies with the note and phone sharing switched on', async () => {
    const { listRequests } = await renderDetail();
    await pressButton('Apply');
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Two seasons');

    await pressButton('Send application');

    await screen.findByText('Application sent');
    expect(listRequests(APPLY_ROUTE)[0].body).toEqual({
      type: 'applied',
      note: 'Two seasons',
      sharePhone: true,
    });
  });

  it('keeps the note when the sheet is dismissed', async () => {
    await renderDetail();
    await pressButton('Apply');
    fireEvent.changeText(await screen.findByLabelText('Note'), 'Two seasons');

    await pressButton('Close');
    await pressButton('Apply');

    expect(await screen.findByDisplayValue('Two seasons')).toBeOnTheScreen();
  });

  it('names the expiry date of a certification that ends too early', async () => {
    const missingCerts = [{ name: 'RT-130', expiresOn: '2150-08-15' }];

    await renderDetail({
      requirementNames: ['RT-130'],
      qualification: { qualifies: false, missingCerts, missingPositions: [] },
    });

    expect(screen.getByText('Valid only until Aug 15, 2150')).toBeOnTheScreen();
  });

  it.each([
    ['a filled opportunity', { status: 'filled' }],
    ['a declined applicant', { application: buildApplication({ status: 'declined' }) }],
  ])('has no Apply button for %s', async (_, overrides) => {
    await renderDetail(overrides);

    expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
  });

  it('leads an admin from an urgent opportunity to Urgent fill', async () => {
    const { getCurrentRoute } = await renderDetail(
      { isAdmin: true, urgent: true },
      buildAdminAccount(),
    );

    await pressButton('Urgent fill');

    expect(getCurrentRoute()).toMatchObject({
      name: 'UrgentFill',
      params: { opportunityId: 'opportunity-1' },
    });
  });
});
