import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressElement';
import { buildAccount, buildAdminAccount, buildCompany } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { NO_RESPONSE } from '../../../../test/support/stubApi';
import { usePreferenceStore } from '../../../store/preferenceStore';
import { CompanyCreateScreen } from '../CompanyCreateScreen';
import { CompanyEditScreen } from '../CompanyEditScreen';

const COMPANY = buildCompany({ description: 'Hand crews.', media: [], role: 'owner' });

describe('CompanyCreateScreen', () => {
  async function fillCompany() {
    fireEvent.changeText(screen.getByLabelText('Company name'), 'Juniper Ridge Fire');
    await pressButton(/Region/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Northwest' }));
  }

  it('asks for a region before sending', async () => {
    await renderScreen(CompanyCreateScreen);

    await pressButton('Create company');

    expect(await screen.findByText('Choose the region you work from.')).toBeOnTheScreen();
  });

  it('makes the new company the active one', async () => {
    await renderScreen(CompanyCreateScreen, { responses: { 'POST /companies': COMPANY } });
    await fillCompany();

    await pressButton('Create company');
    await screen.findByText('Juniper Ridge Fire is ready.');

    expect(usePreferenceStore.getState().activeCompanyId).toBe(COMPANY.id);
  });

  it('does not ask for the name of a user who has one', async () => {
    await renderScreen(CompanyCreateScreen);

    expect(screen.queryByLabelText('Your name')).toBeNull();
  });

  it('saves the name of a user who has none', async () => {
    const { listRequests } = await renderScreen(CompanyCreateScreen, {
      account: buildAccount({ displayName: '' }),
      responses: { 'PATCH /me': buildAccount(), 'POST /companies': COMPANY },
    });
    await fillCompany();
    fireEvent.changeText(screen.getByLabelText('Your name'), 'Dale Whitaker');

    await pressButton('Create company');
    await screen.findByText('Juniper Ridge Fire is ready.');

    expect(listRequests('PATCH /me')).toMatchObject([{ body: { displayName: 'Dale Whitaker' } }]);
  });

  it('repeats the clientRequestId on a retry', async () => {
    const respond = jest.fn().mockReturnValueOnce(NO_RESPONSE).mockReturnValue(COMPANY);
    const { listRequests } = await renderScreen(CompanyCreateScreen, {
      responses: { 'POST /companies': respond },
    });
    await fillCompany();

    await pressButton('Create company');
    await pressButton('Retry');
    await screen.findByText('Juniper Ridge Fire is ready.');

    const [firstId, secondId] = listRequests('POST /companies').map(
      ({ body }) => body.clientRequestId,
    );
    expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
  });
});

describe('CompanyEditScreen', () => {
  it('sends only the edited fields', async () => {
    const { listRequests } = await renderScreen(CompanyEditScreen, {
      params: { companyId: COMPANY.id },
      account: buildAdminAccount(),
      responses: { 'GET /companies/company-1': COMPANY, 'PATCH /companies/company-1': COMPANY },
    });
    fireEvent.changeText(await screen.findByLabelText('Description'), 'Engines too.');

    await pressButton('Save');
    await screen.findByText('Company saved.');

    expect(listRequests('PATCH /companies/company-1')[0].body).toEqual({
      description: 'Engines too.',
    });
  });
});
