import { countBy } from 'lodash-es';
import { runTransaction } from '../../database/runTransaction.js';
import { ApiError } from '../../http/ApiError.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { emailSchema } from '../../http/schemas.js';
import { lockRoster } from '../memberships/access.js';
import { createInvites, findMembershipsByEmail, INVITE_LIMIT } from '../memberships/invites.js';

const MAX_NAME_LENGTH = 80;
const MAX_CELL_LENGTH = 300;

// Zero-width and direction marks, which an address picks up when it is copied from a page.
const INVISIBLE_CHARACTER_PATTERN = /\p{Cf}/gu;

function cleanCell(cell, maxLength) {
  return cell.normalize().replace(/\s+/g, ' ').trim().slice(0, maxLength).toWellFormed();
}

function validateEntry(entry) {
  const row = {
    rowNumber: entry.rowNumber,
    email: cleanCell(entry.email.replace(INVISIBLE_CHARACTER_PATTERN, ''), MAX_CELL_LENGTH),
    name: cleanCell(entry.name, MAX_NAME_LENGTH),
  };
  if (row.email === '') return { ...row, status: 'invalid', reason: 'missing_email' };

  const result = emailSchema.safeParse(row.email.replace(/^mailto:/i, ''));
  if (!result.success) return { ...row, status: 'invalid', reason: 'invalid_email' };
  return { ...row, email: result.data, status: 'new' };
}

async function classifyEntries(context, companyId, entries) {
  const rows = entries.map(validateEntry);
  const emails = rows.filter(({ status }) => status === 'new').map(({ email }) => email);
  const membershipByEmail = await findMembershipsByEmail(context, companyId, emails);

  const firstRowNumberByEmail = new Map();
  return rows.map((row) => {
    if (row.status === 'invalid') return row;

    const firstRowNumber = firstRowNumberByEmail.get(row.email);
    if (firstRowNumber) return { ...row, status: 'duplicate', firstRowNumber };
    firstRowNumberByEmail.set(row.email, row.rowNumber);

    const membership = membershipByEmail.get(row.email);
    return membership ? { ...row, status: 'existing', membershipStatus: membership.status } : row;
  });
}

/** Classifies `entries` without changing anything. */
export async function previewImport(context, companyId, entries) {
  if (entries.length === 0) throw new ApiError(400, 'import_empty', 'input has no rows');

  const rows = await classifyEntries(context, companyId, entries);
  const counts = { new: 0, existing: 0, duplicate: 0, invalid: 0, ...countBy(rows, 'status') };
  return { rows, counts, invitedCount: 0 };
}

/** Invites the new rows. People who declined or were removed are not invited again. */
export async function confirmImport(outerContext, adminId, companyId, entries) {
  const preview = await previewImport(outerContext, companyId, entries);
  if (preview.counts.new === 0) return preview;
  await consumeRateLimit(outerContext, INVITE_LIMIT, adminId, preview.counts.new);

  return runTransaction(outerContext, async (context) => {
    await lockRoster(context, companyId);
    // The rows are classified again because the roster can change before the lock is held.
    const result = await previewImport(context, companyId, entries);
    const invitees = result.rows
      .filter(({ status }) => status === 'new')
      .map(({ email, name }) => ({ invitedEmail: email, invitedName: name || null }));
    await createInvites(context, companyId, invitees);
    return { ...result, invitedCount: invitees.length };
  });
}
