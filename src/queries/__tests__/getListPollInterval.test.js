import { getListPollInterval } from '../getListPollInterval';

it.each([
  [1, 3_000],
  [3, 3_000],
  [10, 10_000],
])('polls %i loaded pages every %i ms', (pageCount, expectedIntervalMs) => {
  const query = { state: { data: { pages: Array(pageCount).fill({ items: [] }) } } };

  expect(getListPollInterval(query)).toBe(expectedIntervalMs);
});
