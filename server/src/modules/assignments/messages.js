import { createNotifications } from '../notifications/createNotifications.js';
import { selectUserSummary } from '../users/summary.js';
import { getIncidentTitle } from './incidentHeading.js';
import { requireActiveAssignments } from './requireActiveAssignments.js';

const MAX_LISTED_MESSAGE_COUNT = 100;

/** Lists the messages to a crew, newest first; with `until`, only those sent by that time. */
export function listMessages({ database }, opportunityId, { until } = {}) {
  const query = database('crewMessages')
    .join('users', 'users.id', 'crewMessages.authorId')
    .where({ opportunityId })
    .orderBy('crewMessages.createdAt', 'desc')
    .limit(MAX_LISTED_MESSAGE_COUNT)
    .select(
      'crewMessages.id',
      'text',
      'crewMessages.createdAt',
      selectUserSummary(database, { field: 'author' }),
    );
  return until ? query.where('crewMessages.createdAt', '<=', until) : query;
}

export async function sendMessage(context, opportunity, { text, clientRequestId }, authorId) {
  const { database, clock } = context;
  const assignments = await requireActiveAssignments(context, opportunity);

  const [message] = await database('crewMessages')
    .insert({
      opportunityId: opportunity.id,
      authorId,
      text,
      clientRequestId,
      createdAt: clock.now(),
    })
    .onConflict()
    .ignore()
    .returning('id');
  if (!message) return;

  await createNotifications(
    context,
    assignments.map(({ id, userId }) => ({
      userId,
      event: 'crewMessage',
      targetId: id,
      actorId: authorId,
      params: { title: getIncidentTitle(opportunity), text },
    })),
  );
}
