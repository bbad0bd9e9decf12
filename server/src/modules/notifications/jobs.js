import { deleteOldNotifications } from './deleteOldNotifications.js';
import { deliverNotifications } from './deliverNotifications.js';
import { mailUnseenOffers } from './mailUnseenOffers.js';

export const notificationJobs = {
  deleteOldNotifications: { schedule: '47 9 * * *', run: deleteOldNotifications },
  deliverNotifications: { workerPool: 'push', run: deliverNotifications },
  mailUnseenOffers: { workerPool: 'mail', schedule: '* * * * *', run: mailUnseenOffers },
};
