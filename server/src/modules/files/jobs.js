import { runTransaction } from '../../database/runTransaction.js';
import { deleteUnattachedFiles } from './attachments.js';
import { removeStoredObjects } from './storedObjects.js';

export const fileJobs = {
  removeStoredObjects: { run: removeStoredObjects },
  deleteUnattachedFiles: {
    schedule: '41 * * * *',
    run: (context) => runTransaction(context, deleteUnattachedFiles),
  },
};
