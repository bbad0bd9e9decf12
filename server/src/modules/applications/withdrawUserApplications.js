import { notifyCompanyAdmins } from '../notifications/createNotifications.js';
import { updateFillStatus } from '../offers/filling.js';

/** Withdraws the live applications of an account that is being deleted. Call it in a transaction. */
export async function withdrawUserApplications(context, userId) {
  const { database, clock } = context;
  const queryLiveApplications = () =>
    database('applications').where({ userId }).whereIn('status', ['pending', 'accepted']);

  const opportunities = await database('opportunities')
    .whereIn('id', queryLiveApplications().select('opportunityId'))
    .whereIn('status', ['open', 'filled'])
    .where('endsAt', '>', clock.now())
    .orderBy('id')
    .forNoKeyUpdate();
  await queryLiveApplications().update({ status: 'withdrawn' });

  for (const opportunity of opportunities) {
    await updateFillStatus(context, opportunity);
    await notifyCompanyAdmins(context, opportunity.companyId, {
      event: 'applicantAccountDeleted',
      targetId: opportunity.id,
      params: { title: opportunity.title },
    });
  }
}
