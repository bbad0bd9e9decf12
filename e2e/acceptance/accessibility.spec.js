import { listAccessibilityViolations } from '../support/accessibility.js';
import { openLink, openTab, pressButton, TAB_NAMES, waitUntilLoaded } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

// Each test loads the seed and runs axe on up to nine screens.
test.describe.configure({ timeout: 240_000 });

async function getFirstItem(user, path) {
  return (await user.api.get(path).expect(200)).body.items[0];
}

async function expectNoViolations(page, screenName) {
  await waitUntilLoaded(page);
  expect.soft(await listAccessibilityViolations(page), screenName).toEqual([]);
}

async function expectAccessibleTabs(page) {
  for (const tabName of TAB_NAMES) {
    await openTab(page, tabName);
    await expectNoViolations(page, tabName);
  }
}

async function expectAccessibleLinks(page, paths) {
  const backButton = page.getByRole('button', { name: 'Back', exact: true });
  for (const path of paths) {
    await openLink(page, path);
    await backButton.waitFor();
    await expectNoViolations(page, path);
    await pressButton(page, 'Back');
    await backButton.waitFor({ state: 'hidden' });
  }
}

test('Sign in has no serious axe violation', async ({ openApp }) => {
  const page = await openApp();

  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test("a worker's main screens have no serious axe violation", async ({ server, openApp }) => {
  const { squadBoss } = await server.seed();
  const offer = await getFirstItem(squadBoss, '/me/offers');
  const page = await openApp(squadBoss);

  await expectAccessibleTabs(page);
  await expectAccessibleLinks(page, [
    `offers/${offer.id}`,
    `opportunities/${offer.opportunityId}`,
    `users/${squadBoss.id}`,
    'profile/edit',
  ]);
});

test('Assignment has no serious axe violation', async ({ server, openApp }) => {
  const { assigned } = await server.seed();
  const assignment = await getFirstItem(assigned, '/me/assignments');
  const page = await openApp(assigned);

  await expectAccessibleLinks(page, [`assignments/${assignment.id}`]);
});

test("an admin's tabs have no serious axe violation in dark mode", async ({ server, openApp }) => {
  const { owner } = await server.seed();
  const page = await openApp(owner, { colorScheme: 'dark' });

  await expectAccessibleTabs(page);
});

test("an admin's callout screens have no serious axe violation in dark mode", async ({
  server,
  openApp,
}) => {
  const { owner, squadBoss, assigned } = await server.seed();
  const offer = await getFirstItem(squadBoss, '/me/offers');
  const assignment = await getFirstItem(assigned, '/me/assignments');
  const companyPath = `companies/${owner.companies[0].id}`;
  const page = await openApp(owner, { colorScheme: 'dark' });

  await expectAccessibleLinks(page, [
    `${companyPath}/new-callout`,
    `${companyPath}/readiness`,
    `opportunities/${offer.opportunityId}/urgent-fill`,
    `opportunities/${assignment.opportunityId}/incident`,
    `opportunities/${assignment.opportunityId}/manifest`,
  ]);
});
