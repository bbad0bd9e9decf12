import { runTransaction } from '../../database/runTransaction.js';
import { ApiError, createForbiddenError, createNotFoundError } from '../../http/ApiError.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { createPositionFilledError, updateFillStatus } from '../offers/filling.js';
import { notifyCompanyAdmins } from '../notifications/createNotifications.js';
import { getOpportunityRow } from '../opportunities/access.js';
import { getApplicant } from './lists.js';
import { notifyApplicants } from './notifyApplicants.js';

const SUBMIT_EVENT_BY_TYPE = { interested: 'interestMarked', applied: 'applicationSubmitted' };

function createStatusError({ status }) {
  return new ApiError(409, `application_${status}`, `application is ${status}`);
}

function requireOpening({ clock }, { status, endsAt }) {
  if (status === 'closed' || endsAt < clock.now()) {
    throw new ApiError(409, 'opportunity_closed', 'opportunity is closed or has ended');
  }
  if (status === 'filled') throw createPositionFilledError();
}

async function getApplicationRow({ database }, applicationId) {
  const application = await database('applications').where({ id: applicationId }).first();
  if (!application) throw createNotFoundError('application', applicationId);
  return application;
}

/** Locks the opportunity of an application and returns both rows as they are under the lock. */
async function lockApplication(context, applicationId) {
  const { opportunityId } = await getApplicationRow(context, applicationId);
  const opportunity = await getOpportunityRow(context, opportunityId, { lock: true });
  return { opportunity, application: await getApplicationRow(context, applicationId) };
}

function requireApplicant(application, userId) {
  if (application.userId !== userId) {
    throw createForbiddenError(`application ${application.id} belongs to another user`);
  }
}

async function saveApplication({ database }, applicationId, columns) {
  const [application] = await database('applications')
    .where({ id: applicationId })
    .update(columns)
    .returning('*');
  return application;
}

async function notifyAdmins(context, opportunity, { id, userId }, event) {
  const worker = await context.database('users').where({ id: userId }).first('displayName');
  await notifyCompanyAdmins(context, opportunity.companyId, {
    event,
    targetId: opportunity.id,
    actorId: userId,
    params: { workerName: worker.displayName, title: opportunity.title },
    // Switching "Interested" on and off must not flood the admins' inboxes.
    deduplicationKey: event === 'interestMarked' ? `${event}:${id}` : undefined,
  });
}

/** True when `existing` already says at least as much as a new submission of `type`. */
function coversSubmission(existing, type) {
  if (existing?.status === 'accepted') return true;
  return existing?.status === 'pending' && (existing.type === 'applied' || type === 'interested');
}

/** A user has one application per opportunity: a later submission upgrades or renews it. */
export function submitApplication(outerContext, userId, opportunityId, input) {
  return runTransaction(outerContext, async (context) => {
    const { database, clock } = context;
    const opportunity = await getOpportunityRow(context, opportunityId, { lock: true });
    if (opportunity.status === 'draft') throw createNotFoundError('opportunity', opportunityId);

    const existing = await database('applications').where({ opportunityId, userId }).first();
    if (existing?.status === 'declined') throw createStatusError(existing);
    if (coversSubmission(existing, input.type)) return existing;
    requireOpening(context, opportunity);

    const [application] = await database('applications')
      .insert({ ...input, opportunityId, userId, status: 'pending', createdAt: clock.now() })
      .onConflict(['opportunityId', 'userId'])
      .merge()
      .returning('*');
    await notifyAdmins(context, opportunity, application, SUBMIT_EVENT_BY_TYPE[input.type]);
    return application;
  });
}

export async function updateApplication(context, userId, applicationId, { sharePhone }) {
  requireApplicant(await getApplicationRow(context, applicationId), userId);
  return saveApplication(context, applicationId, { sharePhone });
}

export function withdrawApplication(outerContext, userId, applicationId) {
  return runTransaction(outerContext, async (context) => {
    const { opportunity, application } = await lockApplication(context, applicationId);
    requireApplicant(application, userId);
    if (application.status === 'withdrawn') return application;
    if (application.status === 'declined') throw createStatusError(application);

    const withdrawn = await saveApplication(context, applicationId, { status: 'withdrawn' });
    await updateFillStatus(context, opportunity);
    if (application.type === 'applied' || application.status === 'accepted') {
      await notifyAdmins(context, opportunity, application, 'applicationWithdrawn');
    }
    return withdrawn;
  });
}

/** Sets `status` to 'accepted' or 'declined' and returns the applicant. An answer can be changed. */
export function answerApplication(outerContext, adminId, applicationId, status) {
  return runTransaction(outerContext, async (context) => {
    const { opportunity, application } = await lockApplication(context, applicationId);
    await requireCompanyAdmin(context, opportunity.companyId, adminId);
    if (application.status === status) return getApplicant(context, opportunity, applicationId);
    if (application.status === 'withdrawn') throw createStatusError(application);

    if (status === 'accepted') {
      if (opportunity.urgent) {
        throw new ApiError(409, 'offer_required', 'an urgent opportunity fills only by offers');
      }
      requireOpening(context, opportunity);
    }
    await saveApplication(context, applicationId, { status });
    await updateFillStatus(context, opportunity);
    const event = status === 'accepted' ? 'applicationAccepted' : 'applicationDeclined';
    await notifyApplicants(context, opportunity, event, [application.userId]);
    return getApplicant(context, opportunity, applicationId);
  });
}
