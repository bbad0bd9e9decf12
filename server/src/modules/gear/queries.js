import { buildContainsPattern } from '../../database/searchPatterns.js';
import { fetchPage } from '../../database/fetchPage.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { requireCompanyAdmin } from '../companies/access.js';
import { selectCompanySummary } from '../companies/summary.js';
import { selectUserSummary } from '../users/summary.js';
import { getOverdueCutoffDate } from './dueDates.js';
import { listGearEvents } from './history.js';

const NAME_ORDER = {
  sortColumn: 'gearItems.name',
  idColumn: 'gearItems.id',
  sortField: 'name',
  direction: 'asc',
};

const STATUS_SQL = `case
  when retired then 'retired'
  when unreturned then 'unreturned'
  when assigned_to is null then 'in_stock'
  when due_back < ? then 'overdue'
  else 'issued' end`;

const STATUSES_BY_FILTER = {
  in_stock: ['in_stock'],
  issued: ['issued', 'overdue', 'unreturned'],
  overdue: ['overdue', 'unreturned'],
  retired: ['retired'],
};
const IN_SERVICE_STATUSES = ['in_stock', ...STATUSES_BY_FILTER.issued];

function buildStatusExpression({ database, clock }) {
  return database.raw(STATUS_SQL, [getOverdueCutoffDate(clock)]);
}

/** Builds a query whose rows are GearItem records. */
export function queryGearItems(context) {
  const { database } = context;
  return database('gearItems')
    .leftJoin('users', 'users.id', 'gearItems.assignedTo')
    .select(
      'gearItems.id',
      'gearItems.companyId',
      'gearItems.name',
      'serial',
      'condition',
      'assignedTo',
      'dueBack',
      { status: buildStatusExpression(context) },
      selectUserSummary(database, { field: 'holder' }),
    );
}

export async function listCompanyGear(context, adminId, companyId, options) {
  await requireCompanyAdmin(context, companyId, adminId);

  const { search, filter, assignedTo } = options;
  const query = queryGearItems(context)
    .where({ companyId })
    .whereIn(buildStatusExpression(context), STATUSES_BY_FILTER[filter] ?? IN_SERVICE_STATUSES);
  if (filter === 'damaged') query.where({ condition: 'damaged' });
  if (assignedTo) query.where({ assignedTo });
  if (search) {
    const pattern = buildContainsPattern(search);
    query.where((conditions) =>
      conditions
        .whereILike('gearItems.name', pattern)
        .orWhereILike('serial', pattern)
        .orWhereILike('users.displayName', pattern),
    );
  }
  return fetchPage(query, options, NAME_ORDER);
}

export function listHeldGear(context, userId, page) {
  const query = queryGearItems(context)
    .join('companies', 'companies.id', 'gearItems.companyId')
    .where({ assignedTo: userId })
    .select(selectCompanySummary(context.database));
  return fetchPage(query, page, NAME_ORDER);
}

export async function getGearItem(context, adminId, gearItemId) {
  const item = await queryGearItems(context).where('gearItems.id', gearItemId).first();
  if (!item) throw createNotFoundError('gear item', gearItemId);
  await requireCompanyAdmin(context, item.companyId, adminId);
  return { ...item, history: await listGearEvents(context, gearItemId) };
}

/** Locks and returns the `gearItems` row when `adminId` administers its company. */
export async function lockGearItem(context, adminId, gearItemId) {
  const item = await context.database('gearItems').where({ id: gearItemId }).forUpdate().first();
  if (!item) throw createNotFoundError('gear item', gearItemId);
  await requireCompanyAdmin(context, item.companyId, adminId);
  return item;
}
