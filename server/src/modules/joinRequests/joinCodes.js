import { randomInt } from 'node:crypto';
import { ApiError } from '../../http/ApiError.js';
import { consumeRateLimit } from '../../http/rateLimits.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { selectCompanySummary } from '../companies/summary.js';
import { buildAppLink } from '../notifications/appLinks.js';

// Omits 0, 1, I, L and O, which are confused when a code is read aloud or handwritten.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const JOIN_CODE_LENGTH = 8;

export const CODE_LOOKUP_LIMIT = { name: 'joinCodeLookups', points: 20, durationSeconds: 60 * 60 };

function generateCode() {
  return Array.from(
    { length: JOIN_CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

function serializeJoinCode(context, code) {
  return { code, link: code && buildAppLink(context, `join/${code}`) };
}

async function setJoinCode(context, adminId, companyId, joinCode) {
  await requireCompanyAdmin(context, companyId, adminId);
  await context.database('companies').where({ id: companyId }).update({ joinCode });
  return serializeJoinCode(context, joinCode);
}

export async function getJoinCode(context, adminId, companyId) {
  await requireCompanyAdmin(context, companyId, adminId);
  const company = await context.database('companies').where({ id: companyId }).first('joinCode');
  return serializeJoinCode(context, company.joinCode);
}

export function rotateJoinCode(context, adminId, companyId) {
  return setJoinCode(context, adminId, companyId, generateCode());
}

export function disableJoinCode(context, adminId, companyId) {
  return setJoinCode(context, adminId, companyId, null);
}

/** Returns the CompanySummary that `joinCode` belongs to. Call it outside a transaction. */
export async function getCompanyByJoinCode(context, userId, joinCode) {
  await consumeRateLimit(context, CODE_LOOKUP_LIMIT, userId);

  const { database } = context;
  const row = await database('companies').where({ joinCode }).first(selectCompanySummary(database));
  if (!row) throw new ApiError(404, 'join_code_not_found', 'code does not match a company');
  return row.company;
}
