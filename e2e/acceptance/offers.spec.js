import {
  getButton,
  getText,
  interceptApi,
  openLink,
  openTab,
  pressButton,
  restoreApi,
} from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const CONFIRMED = "You're confirmed";

async function createUrgentJob(server, memberNames, overrides) {
  const company = await server.createCompany();
  const opportunity = await server.createUrgentOpportunity(company, overrides);
  const members = await Promise.all(
    memberNames.map((displayName) => server.createMember(company, { displayName })),
  );
  return { company, opportunity, members };
}

async function sendOffers({ company, opportunity, members }, windowMinutes) {
  const userIds = members.map(({ id }) => id);
  const { body } = await company.owner.api
    .post(`/opportunities/${opportunity.id}/offers`, { userIds, windowMinutes })
    .expect(201);
  return body.items;
}

async function openUrgentFill(openApp, { company, opportunity }) {
  const page = await openApp(company.owner);
  await openLink(page, `opportunities/${opportunity.id}/urgent-fill`);
  return page;
}

async function openOffer(openApp, member, offer) {
  const page = await openApp(member);
  await openLink(page, `offers/${offer.id}`);
  await expect(getButton(page, 'Accept')).toBeVisible();
  return page;
}

const getMemberRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });

/** Leaves reads unanswered, as a weak signal does, so that the screen keeps what it has. */
function stallReads(page) {
  return interceptApi(page, (route) => route.request().method() !== 'GET' && route.continue());
}

test('acceptance check 6: the first accept fills the job, cancels the other offer and refuses a later accept', async ({
  server,
  openApp,
}) => {
  const job = await createUrgentJob(server, ['Ada Whitehorse', 'Tom Becker']);
  const offers = await sendOffers(job);
  const adminPage = await openUrgentFill(openApp, job);
  const firstPage = await openOffer(openApp, job.members[0], offers[0]);
  const secondPage = await openOffer(openApp, job.members[1], offers[1]);

  await pressButton(firstPage, 'Accept');

  await expect(getText(firstPage, CONFIRMED)).toBeVisible();
  await expect(getText(adminPage, 'Filled', { exact: true })).toBeVisible();
  await expect(getMemberRow(adminPage, 'Tom Becker')).toContainText('Cancelled');
  await expect(getText(secondPage, 'Position already filled.')).toBeVisible();
  await expect(getButton(secondPage, 'Accept')).toHaveCount(0);
  const { body } = await job.members[1].api.post(`/offers/${offers[1].id}/accept`).expect(409);
  expect(body.error.message).toBe('Position already filled.');
});

test('acceptance check 7: a member who is unavailable on the job date is not selectable', async ({
  server,
  openApp,
}) => {
  const job = await createUrgentJob(server, ['Ada Whitehorse', 'Luis Paz']);
  const date = job.opportunity.endsAt.toLocaleDateString('en-CA', {
    timeZone: job.opportunity.timeZone,
  });
  await job.members[1].api.put('/me/availability', { days: [{ date, state: 'unavailable' }] });

  const page = await openUrgentFill(openApp, job);
  await pressButton(page, 'Select all');

  const unavailableRow = page.getByRole('checkbox', { name: /Luis Paz.*Unavailable/ });
  await expect(unavailableRow).toBeDisabled();
  await expect(unavailableRow).not.toBeChecked();
  await expect(getButton(page, 'Send 1 offer')).toBeVisible();
});

test('acceptance check 8: a 30-minute offer is expired after 31 minutes and cannot be accepted', async ({
  server,
  openApp,
}) => {
  const job = await createUrgentJob(server, ['Ada Whitehorse']);
  const [offer] = await sendOffers(job, 30);
  const page = await openOffer(openApp, job.members[0], offer);

  server.advanceClock({ minutes: 31 });

  await expect(getText(page, 'This offer expired')).toBeVisible();
  await expect(getButton(page, 'Accept')).toHaveCount(0);
  expect((await job.members[0].api.post(`/offers/${offer.id}/accept`)).status).toBe(409);
});

test('a worker on two rosters accepts one of two overlapping offers', async ({
  server,
  openApp,
}) => {
  const firstJob = await createUrgentJob(server, ['Marisol Reyes']);
  const [worker] = firstJob.members;
  const company = await server.createCompany({ name: 'Cascade Wildland' });
  await server.createMembership(company, worker);
  const opportunity = await server.createUrgentOpportunity(company, { title: 'Elk Fire' });
  const secondJob = { company, opportunity, members: [worker] };
  await sendOffers(firstJob);
  await sendOffers(secondJob);
  const otherAdminPage = await openUrgentFill(openApp, secondJob);
  const page = await openApp(worker);

  await openTab(page, 'Opportunities');
  await page.getByRole('button', { name: /Offer from Juniper Ridge Fire/ }).click();
  await expect(getText(page, 'Elk Fire with Cascade Wildland')).toBeVisible();
  await pressButton(page, 'Accept');
  await expect(getText(page, CONFIRMED)).toBeVisible();

  await pressButton(page, 'Back');
  await expect(getText(page, /Offer from|You have an offer/)).toHaveCount(0);
  await expect(getMemberRow(otherAdminPage, 'Marisol Reyes')).toContainText('Committed elsewhere');
  await expect(getText(otherAdminPage, /Juniper|Cedar Butte/)).toHaveCount(0);
});

test('an offer opens from the banner and is accepted while no read is answered', async ({
  server,
  openApp,
}) => {
  const job = await createUrgentJob(server, ['Ada Whitehorse']);
  await sendOffers(job);
  const page = await openApp(job.members[0]);
  await openTab(page, 'Opportunities');
  const banner = page.getByRole('button', { name: /You have an offer/ });
  await expect(banner).toBeVisible();
  await stallReads(page);

  await banner.click();
  await pressButton(page, 'Accept');

  await expect(getText(page, CONFIRMED)).toBeVisible();
  await restoreApi(page);
});

test('an admin who is offered work elsewhere sees the offer on opening the app', async ({
  server,
  openApp,
}) => {
  const { company, opportunity } = await createUrgentJob(server, []);
  const { owner } = await server.createCompany({ name: 'Cascade Wildland' });
  await server.createMembership(company, owner);
  await sendOffers({ company, opportunity, members: [owner] });

  const page = await openApp(owner);

  await expect(getButton(page, 'New callout')).toBeVisible();
  await expect(page.getByRole('button', { name: /You have an offer/ })).toBeVisible();
});

test('Urgent fill counts every page of 1,000 members and 500 offers', async ({
  server,
  openApp,
}) => {
  const job = await createUrgentJob(server, [], { positionsNeeded: 200 });
  await server.context.database.raw(
    `with members as (
       insert into users (email, password_hash, display_name, created_at)
       select n || '@example.com', '', 'Member ' || n, now()
       from generate_series(1, 1000) n returning id)
     insert into memberships (company_id, user_id, status, invited_at)
     select ?, id, 'active', now() from members`,
    [job.company.id],
  );
  const page = await openUrgentFill(openApp, job);
  await expect(getText(page, 'Eligible (1000)')).toBeVisible();

  await pressButton(page, 'Select all');
  await pressButton(page, 'Send 500 offers');
  await expect(getText(page, 'Waiting 500')).toBeVisible();
  await job.company.owner.api.patch(`/opportunities/${job.opportunity.id}`, { title: 'Elk Fire' });

  // The new title shows that a poll has replaced the response of the send.
  await expect(page.getByRole('heading', { name: 'Elk Fire' })).toBeVisible();
  await expect(getText(page, 'Waiting 500')).toBeVisible();
});

test('an admin sends more offers and records an answer given by phone', async ({
  server,
  openApp,
}) => {
  const job = await createUrgentJob(server, ['Ada Whitehorse', 'Tom Becker']);
  await sendOffers({ ...job, members: [job.members[0]] });
  const page = await openUrgentFill(openApp, job);

  await pressButton(page, 'Send more');
  await page.getByRole('checkbox', { name: /Tom Becker/ }).click();
  await pressButton(page, 'Send 1 offer');
  await getMemberRow(page, 'Tom Becker').click();
  await pressButton(page, 'Accepted by phone');
  await pressButton(page, 'Record answer');

  await expect(getMemberRow(page, 'Tom Becker')).toContainText('By phone to Dale Whitaker');
  await expect(getText(page, 'Filled', { exact: true })).toBeVisible();
});
