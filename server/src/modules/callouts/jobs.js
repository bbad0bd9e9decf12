import { backfillOpportunity } from './backfill.js';

export const calloutJobs = {
  backfillOpportunity: { run: backfillOpportunity },
};
