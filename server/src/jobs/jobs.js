import { accountJobs } from '../modules/accounts/jobs.js';
import { authJobs } from '../modules/auth/jobs.js';
import { calloutJobs } from '../modules/callouts/jobs.js';
import { fileJobs } from '../modules/files/jobs.js';
import { gearJobs } from '../modules/gear/jobs.js';
import { membershipJobs } from '../modules/memberships/jobs.js';
import { notificationJobs } from '../modules/notifications/jobs.js';
import { offerJobs } from '../modules/offers/jobs.js';
import { readinessJobs } from '../modules/readiness/jobs.js';

/**
 * Every job by name. A job with a cron `schedule` is periodic and reads the time from the clock.
 * A job can run more than once, so each is idempotent.
 *
 * @type {Record<string, { run: (context: object, payload: object) => Promise<void>, schedule?: string }>}
 */
export const jobs = {
  ...authJobs,
  ...accountJobs,
  ...fileJobs,
  ...membershipJobs,
  ...readinessJobs,
  ...offerJobs,
  ...calloutJobs,
  ...gearJobs,
  ...notificationJobs,
};
