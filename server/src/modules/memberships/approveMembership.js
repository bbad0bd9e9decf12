import { activateMembership } from './activateMembership.js';
import { notifyWorkers } from './notify.js';

/** Activates a requested membership and tells the worker. The caller holds the roster lock. */
export async function approveMembership(context, membership) {
  await activateMembership(context, membership, membership.userId);
  await notifyWorkers(context, [membership.id], 'joinRequestApproved');
}
