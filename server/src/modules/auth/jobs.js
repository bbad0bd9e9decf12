import { mailResetCode } from './passwordReset.js';

async function deleteExpiredCredentials({ database, clock }) {
  const now = clock.now();
  await database('sessions').where('expiresAt', '<', now).delete();
  await database('passwordResets').where('expiresAt', '<', now).delete();
  await database('rateLimits').where('expire', '<', now.getTime()).delete();
}

export const authJobs = {
  deleteExpiredCredentials: { schedule: '17 * * * *', run: deleteExpiredCredentials },
  mailResetCode: { workerPool: 'mail', run: mailResetCode },
};
