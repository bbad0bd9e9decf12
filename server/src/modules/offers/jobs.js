import { runTransaction } from '../../database/runTransaction.js';
import { cancelConflictingOffers } from './cancelOffers.js';
import { expireOffers } from './expireOffers.js';

const EVERY_MINUTE = '* * * * *';

export const offerJobs = {
  expireOffers: {
    schedule: EVERY_MINUTE,
    run: (context) => runTransaction(context, expireOffers),
  },
  cancelConflictingOffers: {
    schedule: EVERY_MINUTE,
    run: (context) => runTransaction(context, cancelConflictingOffers),
  },
};
