import { createNotifications } from '../notifications/createNotifications.js';

/** Sends `event` about `opportunity` to each of `userIds`. */
export async function notifyApplicants(context, opportunity, event, userIds) {
  const { name: companyName } = await context
    .database('companies')
    .where({ id: opportunity.companyId })
    .first('name');
  const params = { companyName, title: opportunity.title };
  await createNotifications(
    context,
    userIds.map((userId) => ({ userId, event, targetId: opportunity.id, params })),
  );
}

/** Sends `event` to everyone whose application to `opportunity` has one of `statuses`. */
export async function notifyApplicantsByStatus(context, opportunity, event, statuses) {
  const userIds = await context
    .database('applications')
    .where({ opportunityId: opportunity.id })
    .whereIn('status', statuses)
    .pluck('user_id');
  await notifyApplicants(context, opportunity, event, userIds);
}
