import { screen } from '@testing-library/react-native';
import { buildAdminAccount, buildCompany } from '../../../../test/support/records';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { MemberCertifications } from '../components/MemberCertifications';

const VERIFY_ROUTE = 'PUT /companies/company-1/verifications/certification-1';

const Section = () => <MemberCertifications companyId="company-1" userId="user-1" />;

function renderCertification(overrides, fileTransferOverrides) {
  const certification = {
    id: 'certification-1',
    name: 'Red card',
    code: 'RED-CARD',
    expiresOn: null,
    fileKey: 'file-1',
    mimeType: 'application/pdf',
    verifications: [],
    ...overrides,
  };
  const fileTransfer = {
    findDownload: () => 'file:///card.pdf',
    open: async () => {},
    ...fileTransferOverrides,
  };
  return renderScreen(Section, {
    account: buildAdminAccount(),
    responses: { 'GET /users/user-1': { certifications: [certification] }, [VERIFY_ROUTE]: {} },
    platform: { fileTransfer },
  });
}

function buildVerification(companyId) {
  return {
    companyId,
    company: buildCompany({ id: companyId }),
    verifiedBy: { displayName: 'Dale Whitaker' },
    verifiedAt: '2027-03-04T12:00:00Z',
  };
}

describe('MemberCertifications', () => {
  it('does not offer verification before the card was opened', async () => {
    await renderCertification();

    await pressButton(/Red card/);

    expect(screen.queryByText('Mark as verified')).not.toBeOnTheScreen();
  });

  it('verifies after the card was opened', async () => {
    const { listRequests } = await renderCertification();
    await pressButton(/Red card/);
    await pressButton(/Open card/);

    await pressButton(/Tap to verify/);
    await pressButton('Mark as verified');

    await screen.findByText('Marked as verified');
    expect(listRequests(VERIFY_ROUTE)).toHaveLength(1);
  });

  it('does not offer verification when the card failed to open', async () => {
    await renderCertification({}, { open: () => Promise.reject(new Error('no viewer')) });

    await pressButton(/Red card/);
    await pressButton(/Open card/);

    expect(screen.queryByText('Tap to verify')).not.toBeOnTheScreen();
  });

  it('shows who verified for this company and when', async () => {
    await renderCertification({ verifications: [buildVerification('company-1')] });

    expect(await screen.findByText('Verified by Dale Whitaker on Mar 4, 2027')).toBeOnTheScreen();
  });

  it("does not show the verification of the admin's other company", async () => {
    await renderCertification({ verifications: [buildVerification('company-2')] });

    await screen.findByText('Red card');

    expect(screen.queryByText(/Verified/)).not.toBeOnTheScreen();
  });
});
