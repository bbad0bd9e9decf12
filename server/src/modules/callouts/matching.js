/**
 * Minimum-cost bipartite matching of members to openings, by successive shortest augmenting paths.
 * Paths are searched over positions and matched members only, so the roster size adds no more than
 * the time to sort it.
 *
 * @typedef {object} MatchPosition
 * @property {number} count The number of openings.
 * @property {Map<string, number>} costByUserId The qualified members, in ascending order of cost.
 */

/**
 * Bellman-Ford. Moving a matched member into a vacancy moves the vacancy to that member's
 * position. Returns the cheapest chain of moves by which the vacancy reaches each position.
 */
function findVacancyPaths(vacantPosition, positionByUserId) {
  const pathByPosition = new Map([[vacantPosition, { cost: 0, moves: [] }]]);
  const queue = [vacantPosition];

  while (queue.length > 0) {
    const position = queue.shift();
    const path = pathByPosition.get(position);

    for (const [userId, currentPosition] of positionByUserId) {
      if (!position.costByUserId.has(userId)) continue;

      const cost =
        path.cost + position.costByUserId.get(userId) - currentPosition.costByUserId.get(userId);
      if (cost >= (pathByPosition.get(currentPosition)?.cost ?? Infinity)) continue;

      pathByPosition.set(currentPosition, { cost, moves: [...path.moves, { userId, position }] });
      if (!queue.includes(currentPosition)) queue.push(currentPosition);
    }
  }
  return pathByPosition;
}

function findCheapestUnmatchedMember(position, positionByUserId) {
  for (const [userId, cost] of position.costByUserId) {
    if (!positionByUserId.has(userId)) return { userId, cost };
  }
  return undefined;
}

/** Returns the cheapest moves that fill one more opening of `vacantPosition`, if any do. */
function findAugmentingMoves(vacantPosition, positionByUserId) {
  let cheapestPath = { cost: Infinity, moves: undefined };
  for (const [position, path] of findVacancyPaths(vacantPosition, positionByUserId)) {
    const member = findCheapestUnmatchedMember(position, positionByUserId);
    if (member && path.cost + member.cost < cheapestPath.cost) {
      cheapestPath = {
        cost: path.cost + member.cost,
        moves: [...path.moves, { userId: member.userId, position }],
      };
    }
  }
  return cheapestPath.moves;
}

/**
 * Fills as many openings as possible at the lowest total cost. When members are short, earlier
 * entries of `positions` are filled first.
 *
 * @param {MatchPosition[]} positions
 * @returns {Map<string, MatchPosition>} The position of each matched user id.
 */
export function matchMembers(positions) {
  const positionByUserId = new Map();
  for (const vacantPosition of positions) {
    for (let filledCount = 0; filledCount < vacantPosition.count; filledCount += 1) {
      const moves = findAugmentingMoves(vacantPosition, positionByUserId);
      if (!moves) break;
      for (const { userId, position } of moves) positionByUserId.set(userId, position);
    }
  }
  return positionByUserId;
}
