import { countBy } from 'lodash-es';
import { describe, expect, it } from 'vitest';
import { acceptOffer, setUpOffers } from './setUpOffers.js';

const { server, createCallout, createMembership, createUnsentCallout } = setUpOffers();

const countOutcomes = (responses) =>
  countBy(responses, ({ body }) => body.error?.message ?? body.status);

function listAcceptedUserIds({ opportunity }) {
  const { database } = server.context;
  return database('offers')
    .where({ opportunityId: opportunity.id, status: 'accepted' })
    .pluck('user_id');
}

/** Collects the errors of SQL statements, including deadlocks that runTransaction retries. */
function recordStatementErrors() {
  const errors = [];
  server.context.database.on('query-error', (error) => errors.push(error.code));
  return errors;
}

describe('simultaneous requests', () => {
  it('accepts exactly 20 of 50 workers for 20 openings', async () => {
    const callout = await createCallout({ memberCount: 50, positionsNeeded: 20 });

    const responses = await Promise.all(
      callout.members.map((member, index) => acceptOffer(member, callout.offers[index])),
    );

    expect(countOutcomes(responses)).toEqual({ accepted: 20, 'Position already filled.': 30 });
    expect(await listAcceptedUserIds(callout)).toHaveLength(20);
  });

  it('counts a repeated accept once', async () => {
    const callout = await createCallout({ positionsNeeded: 2 });

    const responses = await Promise.all(
      [1, 2, 3].map(() => acceptOffer(callout.member, callout.offer)),
    );

    expect(countOutcomes(responses)).toEqual({ accepted: 3 });
    expect(await listAcceptedUserIds(callout)).toHaveLength(1);
  });

  it('fills two crews from the same 40 workers without a deadlock or a double booking', async () => {
    const first = await createUnsentCallout({ memberCount: 40, positionsNeeded: 20 });
    const second = await createUnsentCallout({ memberCount: 0, positionsNeeded: 20 });
    const { members } = first;
    await Promise.all(members.map((member) => createMembership(second.company, member)));
    const statementErrors = recordStatementErrors();

    const userIds = members.map(({ id }) => id);
    const sendResponses = await Promise.all(
      [first, second].map(({ admin, opportunity }) =>
        admin.api.post(`/opportunities/${opportunity.id}/offers`, { userIds }).expect(201),
      ),
    );
    const responses = await Promise.all(
      members.flatMap((member, index) =>
        sendResponses.map(({ body }) => acceptOffer(member, body.items[index])),
      ),
    );

    const [firstCrew, secondCrew] = await Promise.all([first, second].map(listAcceptedUserIds));
    expect(statementErrors).toEqual([]);
    expect(countBy(responses, 'status')).toEqual({ 200: 40, 409: 40 });
    expect(firstCrew).toHaveLength(20);
    expect([...firstCrew, ...secondCrew].sort()).toEqual(userIds.sort());
  });
});
