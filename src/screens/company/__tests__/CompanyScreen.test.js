import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressElement';
import { buildAdminAccount, buildCompany } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createErrorResponse, createPage } from '../../../../test/support/stubApi';
import { SCREENS } from '../../../constants/screens';
import { buildAsset, buildMedia, stubAdapters } from '../../media/__tests__/stubAdapters';
import { CompanyScreen } from '../CompanyScreen';

const COMPANY = buildCompany({
  description: 'Hand crews.',
  media: [buildMedia('1'), buildMedia('2')],
  role: null,
});
const ADMINISTERED_COMPANY = { ...COMPANY, role: 'admin' };

function renderCompany(company, { responses, ...options } = {}) {
  return renderScreen(CompanyScreen, {
    params: { companyId: 'company-1' },
    responses: {
      'GET /companies/company-1': company,
      'GET /opportunities': createPage([]),
      ...responses,
    },
    ...options,
  });
}

it("requests only this company's opportunities", async () => {
  const { listRequests } = await renderCompany(COMPANY);
  await screen.findByText('Nothing open right now');

  expect(listRequests('GET /opportunities')[0].params).toMatchObject({ companyId: 'company-1' });
});

it('opens the viewer at the pressed tile', async () => {
  const { getCurrentRoute } = await renderCompany(COMPANY);

  await pressButton('Photo 2 of 2');

  expect(getCurrentRoute()).toMatchObject({ name: SCREENS.MEDIA_VIEWER, params: { index: 1 } });
});

it('shows no admin action to a worker', async () => {
  await renderCompany(COMPANY);
  await screen.findByText('Hand crews.');

  expect(screen.queryAllByRole('button', { name: /Edit|Add|Admins|Post/ })).toEqual([]);
});

it('shows a photo that an admin adds', async () => {
  const updatedCompany = { ...ADMINISTERED_COMPANY, media: [buildMedia('3'), ...COMPANY.media] };
  await renderCompany(ADMINISTERED_COMPANY, {
    account: buildAdminAccount(),
    platform: stubAdapters({ assets: [buildAsset()] }),
    responses: { 'POST /companies/company-1/media': updatedCompany },
  });

  await pressButton('Add photos or video');
  await pressButton('Take a photo');

  expect(await screen.findByLabelText('Photo 1 of 3')).toBeOnTheScreen();
});

it('explains a full gallery', async () => {
  const refusal = createErrorResponse(409, 'gallery_full', { params: { maxItemCount: 60 } });
  await renderCompany(ADMINISTERED_COMPANY, {
    account: buildAdminAccount(),
    platform: stubAdapters({ assets: [buildAsset()] }),
    responses: { 'POST /companies/company-1/media': refusal },
  });

  await pressButton('Add photos or video');
  await pressButton('Take a photo');

  expect(await screen.findByText(/holds up to 60/)).toBeOnTheScreen();
});

it('removes a photo after confirmation', async () => {
  const route = 'DELETE /companies/company-1/media/2';
  const { listRequests } = await renderCompany(ADMINISTERED_COMPANY, {
    account: buildAdminAccount(),
    responses: { [route]: ADMINISTERED_COMPANY },
  });

  await pressButton('Edit');
  await pressButton('Remove photo 2');
  await pressButton('Remove');
  await screen.findByText('Removed from the gallery.');

  expect(listRequests(route)).toHaveLength(1);
});
