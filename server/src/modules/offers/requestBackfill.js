import { enqueueJob } from '../../jobs/enqueueJob.js';

/** Queues a backfill for each opportunity of `offers` that has it switched on. */
export async function requestBackfill(context, offers) {
  if (offers.length === 0) return;

  const opportunityIds = await context
    .database('opportunities')
    .whereRaw('id = any(?)', [offers.map((offer) => offer.opportunityId)])
    .where({ backfill: true })
    .pluck('id');
  for (const opportunityId of opportunityIds) {
    await enqueueJob(context, 'backfillOpportunity', { opportunityId });
  }
}
