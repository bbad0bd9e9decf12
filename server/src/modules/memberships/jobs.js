import { buildInviteMail } from './inviteMail.js';

/** Returns false when the flag already had that value, so that one job claims each mail. */
async function setMailPending({ database }, membershipId, mailPending) {
  const updatedCount = await database('memberships')
    .where({ id: membershipId, status: 'invited', mailPending: !mailPending })
    .update({ mailPending });
  return updatedCount > 0;
}

/** Sends a company's pending invite mails. A retry repeats only those that failed. */
async function sendInviteMails(context, { companyId }) {
  const invites = await context
    .database('memberships')
    .join('companies', 'companies.id', 'memberships.companyId')
    .leftJoin('users', 'users.email', 'memberships.invitedEmail')
    .where({ companyId, mailPending: true })
    .select(
      'memberships.id',
      'invitedEmail as email',
      'companies.name as companyName',
      'users.language',
      'users.mutedNotificationTypes',
    );

  const errors = [];
  for (const invite of invites) {
    const isClaimed = await setMailPending(context, invite.id, false);
    if (!isClaimed || invite.mutedNotificationTypes?.includes('invite')) continue;
    try {
      await context.mailSender.send(buildInviteMail(invite));
    } catch (error) {
      errors.push(error);
      await setMailPending(context, invite.id, true);
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${invites.length} invite mails failed`);
  }
}

export const membershipJobs = { sendInviteMails: { workerPool: 'mail', run: sendInviteMails } };
