import { z } from 'zod';
import { buildContainsPattern } from '../../database/buildContainsPattern.js';
import { fetchPage } from '../../database/fetchPage.js';
import { createPageQuerySchema, createTextSchema } from '../../http/schemas.js';
import { userSummarySchema } from './summary.js';

const MAX_SEARCH_WORD_COUNT = 8;

export const userSearchQuerySchema = createPageQuerySchema(z.string(), { defaultLimit: 20 }).extend(
  {
    search: createTextSchema(2, 254),
  },
);

export const userSearchResultSchema = z
  .strictObject({
    ...userSummarySchema.shape,
    homeBaseLabel: z.string().nullable(),
    yearsExperience: z.int(),
  })
  .meta({ id: 'UserSearchResult' });

/** Matches a whole email address, or every word of `search` within the display name. */
export function searchUsers({ database }, { search, ...page }) {
  const query = database('users').select(
    'id',
    'displayName',
    'photoKey',
    'yearsExperience',
    database.raw(`home_base ->> 'label' as home_base_label`),
  );

  if (search.includes('@')) {
    query.where({ email: search });
  } else {
    for (const word of search.split(/\s+/, MAX_SEARCH_WORD_COUNT)) {
      query.whereRaw('search_name like fold_text(?)', [buildContainsPattern(word)]);
    }
  }

  return fetchPage(query, page, {
    sortColumn: 'displayName',
    idColumn: 'id',
    sortField: 'displayName',
    direction: 'asc',
  });
}
