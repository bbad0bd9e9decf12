import { z } from 'zod';
import { buildWordCondition } from '../../database/searchPatterns.js';
import { fetchPage } from '../../database/fetchPage.js';
import { createPageQuerySchema, createTextSchema } from '../../http/schemas.js';
import { userSummarySchema } from './summary.js';

export const MIN_USER_SEARCH_LENGTH = 2;
const MAX_SEARCH_WORD_COUNT = 8;

export const userSearchQuerySchema = createPageQuerySchema(z.string(), { defaultLimit: 20 }).extend(
  {
    search: createTextSchema(MIN_USER_SEARCH_LENGTH, 254),
  },
);

export const userSearchResultSchema = z
  .strictObject({
    ...userSummarySchema.shape,
    homeBaseLabel: z.string().nullable(),
    yearsExperience: z.int(),
  })
  .meta({ id: 'UserSearchResult' });

function selectMatches(database, search) {
  const query = database('users').select('id', 'searchName');
  if (search.includes('@')) return query.where({ email: search });

  for (const word of search.split(/\s+/, MAX_SEARCH_WORD_COUNT)) {
    const { sql, bindings } = buildWordCondition('search_name', word);
    query.whereRaw(sql, bindings);
  }
  return query;
}

/** Matches a whole email address, or every word of `search` within the display name. */
export async function searchUsers({ database }, { search, ...page }) {
  // The page is chosen from the (search_name, id) index alone; only its rows are then read.
  const { items: matches, nextCursor } = await fetchPage(selectMatches(database, search), page, {
    sortColumn: 'searchName',
    idColumn: 'id',
    sortField: 'searchName',
    direction: 'asc',
  });
  const items = await database('users')
    .whereIn(
      'id',
      matches.map(({ id }) => id),
    )
    .orderBy(['searchName', 'id'])
    .select('id', 'displayName', 'photoKey', 'yearsExperience')
    .select(database.raw(`home_base ->> 'label' as home_base_label`));
  return { items, nextCursor };
}
