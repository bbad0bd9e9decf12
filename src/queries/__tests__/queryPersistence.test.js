import { MAX_CACHE_LENGTH, serializeCache } from '../queryPersistence';

const HALF_CACHE_TEXT = 'x'.repeat(MAX_CACHE_LENGTH / 2);

function buildQuery(name, state, meta) {
  return { queryKey: [name], meta, state: { data: HALF_CACHE_TEXT, dataUpdatedAt: 1, ...state } };
}

function getStoredQueries(queries) {
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;
}

it('drops the oldest query when the cache is full', () => {
  const stored = getStoredQueries([buildQuery('old'), buildQuery('new', { dataUpdatedAt: 2 })]);

  expect(stored.map(({ queryKey }) => queryKey)).toEqual([['new']]);
});

it('keeps a pinned query before a newer one', () => {
  const stored = getStoredQueries([
    buildQuery('new', { dataUpdatedAt: 2 }),
    buildQuery('pinned', {}, { isPinned: true }),
  ]);

  expect(stored.map(({ queryKey }) => queryKey)).toEqual([['pinned']]);
});

it.each([
  ['2100-01-01T00:00:00Z', 'assignment'],
  ['2020-01-01T00:00:00Z', 'new'],
])('with a record pinned until %s, keeps the query "%s"', (endsAt, expectedName) => {
  const data = { endsAt, text: HALF_CACHE_TEXT };

  const stored = getStoredQueries([
    buildQuery('new', { dataUpdatedAt: 2 }),
    buildQuery('assignment', { data }, { isPinnedUntilEnd: true }),
  ]);

  expect(stored.map(({ queryKey }) => queryKey)).toEqual([[expectedName]]);
});

it('stores the last data of a failed query as a success', () => {
  const [{ state }] = getStoredQueries([
    buildQuery('list', { data: 'rows', status: 'error', error: { code: 'offline' } }),
  ]);

  expect(state).toMatchObject({ data: 'rows', status: 'success', error: null });
});

it('stores a query as stale, so that a cold start refreshes it', () => {
  const [{ state }] = getStoredQueries([buildQuery('list', { isInvalidated: false })]);

  expect(state.isInvalidated).toBe(true);
});

it('stores the first four pages of a long list', () => {
  const pages = [1, 2, 3, 4, 5, 6];

  const [{ state }] = getStoredQueries([
    buildQuery('list', { data: { pages, pageParams: pages } }),
  ]);

  expect(state.data).toEqual({ pages: [1, 2, 3, 4], pageParams: [1, 2, 3, 4] });
});
