import { map } from 'lodash-es';
import { buildPage } from '../../database/fetchPage.js';
import { runTransaction } from '../../database/runTransaction.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { createNotifications } from '../notifications/createNotifications.js';
import { getCurrentDate } from './calendarDates.js';
import { listMemberReadiness } from './memberReadiness.js';
import { ISSUE_TYPES } from './schemas.js';

const nameCollator = new Intl.Collator('en');

function hasIssue(member, issueType) {
  return member.issues.some(({ type }) => issueType === undefined || type === issueType);
}

function countMembers(members) {
  const countWhere = (predicate) => members.filter(predicate).length;
  return {
    active: members.length,
    ready: countWhere((member) => !hasIssue(member)),
    available: countWhere(({ availability }) => availability === 'available'),
    assigned: countWhere(({ availability }) => availability === 'assigned'),
    ...Object.fromEntries(
      ISSUE_TYPES.map((type) => [type, countWhere((member) => hasIssue(member, type))]),
    ),
  };
}

function compareRows(first, second) {
  return nameCollator.compare(first.name, second.name) || first.id.localeCompare(second.id);
}

// The counts need every member's issues, so the page is cut from the same result, not in SQL.
function paginateMembers(members, { limit, cursor }) {
  const rows = members
    .map((member) => ({ id: member.userId, name: member.user.displayName, member }))
    .filter((row) => !cursor || compareRows(row, { name: cursor[0], id: cursor[1] }) > 0)
    .sort(compareRows);
  const { items, nextCursor } = buildPage(rows, limit, 'name');

  return {
    items: items.map(({ member: { membershipId, userId, user, issues } }) => ({
      membershipId,
      userId,
      user,
      issues,
    })),
    nextCursor,
  };
}

export async function getReadiness(context, adminId, companyId, query) {
  const { today = getCurrentDate(context), issueType, ...page } = query;
  await requireCompanyAdmin(context, companyId, adminId);
  const members = await listMemberReadiness(context, companyId, today);
  const matchingMembers = members.filter((member) => hasIssue(member, issueType));

  return { ...paginateMembers(matchingMembers, page), counts: countMembers(members) };
}

/** One reminder per member, which opens the screen where the most serious issue is fixed. */
function buildReminder({ userId, membershipId, issues }, companyName) {
  const { type, certificationCode } = issues[0];
  if (type === 'unmarked') {
    return { event: 'availabilityRequested', targetId: membershipId, params: { companyName } };
  }
  return {
    event: issues.length === 1 ? 'certificationRequested' : 'readinessRequested',
    targetId: userId,
    params: { companyName, certificationCode },
  };
}

/** Reminds every member who has an issue, at most once a day for each company. */
export function remindMembers(
  outerContext,
  adminId,
  companyId,
  { today = getCurrentDate(outerContext) },
) {
  return runTransaction(outerContext, async (context) => {
    const { database } = context;
    await requireCompanyAdmin(context, companyId, adminId);
    const company = await database('companies').where({ id: companyId }).first('name');
    const members = await listMemberReadiness(context, companyId, today);

    // The key uses the server's date, so that a caller cannot bypass the limit through `today`.
    const deduplicationKey = `readiness:${companyId}:${getCurrentDate(context)}`;
    const sentReminders = await database('notifications')
      .where({ deduplicationKey })
      .whereRaw('user_id = any(?)', [map(members, 'userId')])
      .select('userId');
    const remindedUserIds = new Set(map(sentReminders, 'userId'));
    const reminders = members
      .filter((member) => hasIssue(member) && !remindedUserIds.has(member.userId))
      .map((member) => ({
        ...buildReminder(member, company.name),
        userId: member.userId,
        deduplicationKey,
      }));

    await createNotifications(context, reminders);
    return { remindedCount: reminders.length };
  });
}
