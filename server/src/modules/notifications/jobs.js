import { deliverNotifications } from './deliverNotifications.js';
import { mailUnseenOffers } from './mailUnseenOffers.js';

export const notificationJobs = {
  deliverNotifications: { workerPool: 'push', run: deliverNotifications },
  mailUnseenOffers: { workerPool: 'mail', schedule: '* * * * *', run: mailUnseenOffers },
};
