import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressElement';
import { buildCertification, buildProfile } from '../../../../test/support/profileRecords';
import { buildAdminAccount, buildCompany } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { ProfileScreen } from '../ProfileScreen';

async function renderProfile(profileOverrides, account) {
  const profile = buildProfile(profileOverrides);
  await renderScreen(ProfileScreen, {
    account,
    params: { userId: profile.id },
    responses: { [`GET /users/${profile.id}`]: profile },
  });
  await screen.findByText(profile.displayName);
}

it('tells the owner who can see evaluations', async () => {
  await renderProfile();

  expect(screen.getByText(/Only you and admins of companies/)).toBeOnTheScreen();
});

it('names the company that verified a certification', async () => {
  const certification = buildCertification({ verifications: [{ company: buildCompany() }] });

  await renderProfile({ certifications: [certification] });

  expect(screen.getByText('Verified by Juniper Ridge Fire')).toBeOnTheScreen();
});

it('has no evaluations section when the server withholds them', async () => {
  await renderProfile({ evaluations: null }, buildAdminAccount());

  expect(screen.queryByText('Evaluations')).not.toBeOnTheScreen();
});

it("has no editing controls on another user's profile", async () => {
  await renderProfile({}, buildAdminAccount());

  expect(screen.queryAllByRole('button', { name: /Edit|Add|Upload/ })).toEqual([]);
});

describe('with five certifications', () => {
  const certifications = [null, '2099-03-01', '2099-02-01', '2099-01-01', '2020-01-01'].map(
    (expiresOn, index) =>
      buildCertification({ id: `id-${index}`, name: `Course ${index}`, code: null, expiresOn }),
  );
  const listTitles = () => screen.getAllByText(/^Course/).map(({ props }) => props.children);

  it('lists the four that expire first', async () => {
    await renderProfile({ certifications });

    expect(listTitles()).toEqual(['Course 4', 'Course 3', 'Course 2', 'Course 1']);
  });

  it('lists all of them on request', async () => {
    await renderProfile({ certifications });

    await pressButton('Show all 5');

    expect(listTitles()).toHaveLength(5);
  });
});
