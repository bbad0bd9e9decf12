import { assignmentJobs } from '../modules/assignments/jobs.js';
import { authJobs } from '../modules/auth/jobs.js';
import { calloutJobs } from '../modules/callouts/jobs.js';
import { fileJobs } from '../modules/files/jobs.js';
import { gearJobs } from '../modules/gear/jobs.js';
import { membershipJobs } from '../modules/memberships/jobs.js';
import { notificationJobs } from '../modules/notifications/jobs.js';
import { offerJobs } from '../modules/offers/jobs.js';
import { opportunityJobs } from '../modules/opportunities/jobs.js';
import { readinessJobs } from '../modules/readiness/jobs.js';
import { unlockAbandonedJobs } from './unlockAbandonedJobs.js';

/**
 * Every job by name. A job with a cron `schedule` is periodic and reads the time from the clock.
 * A job can run more than once, so each is idempotent. A job that waits on an outside service
 * names its own `workerPool`.
 *
 * @type {Record<string, { run: Function, schedule?: string, workerPool?: 'mail' | 'push' }>}
 */
export const jobs = {
  unlockAbandonedJobs: { schedule: '* * * * *', run: unlockAbandonedJobs },
  ...authJobs,
  ...fileJobs,
  ...membershipJobs,
  ...readinessJobs,
  ...opportunityJobs,
  ...offerJobs,
  ...calloutJobs,
  ...assignmentJobs,
  ...gearJobs,
  ...notificationJobs,
};
