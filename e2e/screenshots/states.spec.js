import {
  interceptApi,
  openLink,
  openTab,
  restoreApi,
  setAirplaneMode,
} from '../support/actions.js';
import { defineScreenshots } from '../support/screenshots.js';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';
const TAB_NAMES = ['Feed', 'Notifications', 'Opportunities'];

/** The link of each screen that loads data. The record need not exist: no request succeeds. */
function listLinks(companyId) {
  const companyPath = `companies/${companyId}`;
  const opportunityPath = `opportunities/${MISSING_ID}`;
  return {
    profile: `users/${MISSING_ID}`,
    'work-history': `users/${MISSING_ID}/work-history`,
    company: companyPath,
    'company-edit': `${companyPath}/edit`,
    'company-admins': `${companyPath}/admins`,
    'join-code': `${companyPath}/join-code`,
    'new-callout': `${companyPath}/new-callout`,
    readiness: `${companyPath}/readiness`,
    'gear-issue': `${companyPath}/gear/issue`,
    'opportunity-edit': `${companyPath}/opportunities/edit/${MISSING_ID}`,
    membership: `memberships/${MISSING_ID}`,
    member: `members/${MISSING_ID}`,
    opportunity: opportunityPath,
    applicants: `${opportunityPath}/applicants`,
    'urgent-fill': `${opportunityPath}/urgent-fill`,
    incident: `${opportunityPath}/incident`,
    manifest: `${opportunityPath}/manifest`,
    'my-applications': 'applications',
    offer: `offers/${MISSING_ID}`,
    assignment: `assignments/${MISSING_ID}`,
    crew: `crews/${MISSING_ID}`,
    'gear-item': `gear/${MISSING_ID}`,
    'my-gear': 'my-gear',
    'blocked-users': 'settings/blocked-users',
  };
}

const STATES = {
  loading: (page) => interceptApi(page, () => {}),
  error: (page) =>
    interceptApi(page, (route) =>
      route.fulfill({ status: 503, headers: { 'Access-Control-Allow-Origin': '*' } }),
    ),
  offline: (page) => setAirplaneMode(page, true),
};

for (const [state, applyState] of Object.entries(STATES)) {
  defineScreenshots(`${state} states`, async ({ users, openApp, capture, translate }) => {
    const page = await openApp(users.owner);
    const options = { isLoading: state === 'loading' };
    await applyState(page);
    await capture(page, `${state}/roster`, options);

    for (const tabName of TAB_NAMES) {
      await openTab(page, tabName);
      await capture(page, `${state}/${tabName.toLowerCase()}`, options);
    }
    for (const [name, path] of Object.entries(listLinks(users.owner.companies[0].id))) {
      await openLink(page, path);
      await capture(page, `${state}/${name}`, options);
      await page.getByRole('button', { name: translate('Back', 'Atrás'), exact: true }).click();
    }
    await restoreApi(page);
  });
}

defineScreenshots('missing record', async ({ users, openApp, capture }) => {
  const page = await openApp(users.squadBoss);
  await openLink(page, `offers/${MISSING_ID}`);
  await capture(page, 'error/missing');
});
