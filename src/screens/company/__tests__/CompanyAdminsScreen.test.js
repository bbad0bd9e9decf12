import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/support/pressElement';
import { buildAdminAccount, buildCompany, buildUser } from '../../../../test/support/records';
import { renderScreen } from '../../../../test/support/renderScreen';
import { createPage, createResponse } from '../../../../test/support/stubApi';
import { CompanyAdminsScreen } from '../CompanyAdminsScreen';

const OWNER = {
  userId: 'admin-1',
  role: 'owner',
  user: buildUser({ id: 'admin-1', displayName: 'Dale Whitaker' }),
};
const ADMIN = {
  userId: 'admin-2',
  role: 'admin',
  user: buildUser({ id: 'admin-2', displayName: 'Ada Whitehorse' }),
};
const REMOVE_ADMIN_ROUTE = 'DELETE /companies/company-1/admins/admin-2';

function renderAdmins(viewer, admins = [OWNER, ADMIN]) {
  return renderScreen(CompanyAdminsScreen, {
    params: { companyId: 'company-1' },
    account: buildAdminAccount({
      id: viewer.userId,
      companies: [buildCompany({ role: viewer.role })],
    }),
    responses: {
      'GET /companies/company-1/admins': createPage(admins),
      [REMOVE_ADMIN_ROUTE]: createResponse(204),
    },
  });
}

it('tells a sole owner how to hand the company over', async () => {
  await renderAdmins(OWNER, [OWNER]);

  expect(await screen.findByText(/add the new owner as an admin first/)).toBeOnTheScreen();
});

it('removes an admin after confirmation', async () => {
  const { listRequests } = await renderAdmins(OWNER);

  await pressButton('Manage Ada Whitehorse');
  await pressButton('Remove admin');
  await pressButton('Remove admin');
  await screen.findByText('Ada Whitehorse is no longer an admin.');

  expect(listRequests(REMOVE_ADMIN_ROUTE)).toHaveLength(1);
});

it('keeps the company when its deletion is cancelled', async () => {
  const { listRequests } = await renderAdmins(OWNER);

  await pressButton(/Delete company/);
  await pressButton('Cancel');
  await screen.findByText('Delete company');

  expect(listRequests('DELETE /companies/company-1')).toEqual([]);
});

it('shows no owner action to an admin', async () => {
  await renderAdmins(ADMIN);
  await screen.findByText('Ada Whitehorse (you)');

  expect(screen.queryAllByRole('button', { name: /Manage|Add an admin|Delete company/ })).toEqual(
    [],
  );
});

it('lets an admin step down', async () => {
  const { listRequests } = await renderAdmins(ADMIN);

  await pressButton(/Step down as admin/);
  await pressButton('Step down');
  await screen.findByText("You're no longer an admin of Juniper Ridge Fire.");

  expect(listRequests(REMOVE_ADMIN_ROUTE)).toHaveLength(1);
});
