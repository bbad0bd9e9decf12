/** '1 CRWB, 3 FFT1, 16 FFT2' */
export function formatPositions(positions) {
  return positions.map(({ code, count }) => `${count} ${code}`).join(', ');
}

/** Returns the `{ code, count }` that `positions`, each with a `coveredCount`, still lack. */
export function listShortages(positions) {
  return positions
    .map(({ code, count, coveredCount }) => ({ code, count: count - coveredCount }))
    .filter(({ count }) => count > 0);
}

/** Returns a crew's positions as a request takes them. */
export function getCrewPositions(crew) {
  return crew.positions.map(({ code, count }) => ({ code, count }));
}
