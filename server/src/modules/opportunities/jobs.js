import { subDays } from 'date-fns';

// An admin can still move the dates of an opportunity for this long after it ends.
const GRACE_PERIOD_DAYS = 2;

/** Keeps the board's indexes, which cover the open status, free of past seasons. */
async function closeEndedOpportunities({ database, clock }) {
  const cutoff = subDays(clock.now(), GRACE_PERIOD_DAYS);
  const extendedAssignments = database('offers')
    .where({ opportunityId: database.ref('opportunities.id'), status: 'accepted' })
    .where('offers.endsAt', '>=', cutoff);

  await database('opportunities')
    .whereIn('status', ['open', 'filled'])
    .where('endsAt', '<', cutoff)
    .whereNotExists(extendedAssignments)
    .update({ status: 'closed' });
}

export const opportunityJobs = {
  closeEndedOpportunities: { schedule: '23 * * * *', run: closeEndedOpportunities },
};
