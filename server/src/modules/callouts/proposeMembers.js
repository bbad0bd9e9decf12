import { orderBy, sortBy } from 'lodash-es';
import { catalog } from '../catalog/catalog.js';
import { matchMembers } from './matching.js';

const AVAILABILITY_ORDER = ['available', 'unmarked', 'tentative'];

const seniorityByCode = new Map(
  catalog.certifications.map(({ code, lowerCodes }) => [code, lowerCodes.length]),
);

/** Returns the number of positions below `positionCode`: 2 for CRWB, 0 for FFT2 and for null. */
export function getSeniority(positionCode) {
  return seniorityByCode.get(positionCode) ?? 0;
}

/** Encodes the criteria that outrank interest in a position. Lower is preferred. */
function getPreferenceTier({ userId, isResting, availability }, crewMemberIds) {
  const group = (isResting ? 2 : 0) + (crewMemberIds.has(userId) ? 0 : 1);
  return group * AVAILABILITY_ORDER.length + AVAILABILITY_ORDER.indexOf(availability);
}

/** Longest since the last assignment first. Ties leave members with more qualifications in reserve. */
function sortByRotation(candidates) {
  return sortBy(candidates, [
    ({ lastAssignmentEndedAt }) => lastAssignmentEndedAt ?? 0,
    ({ qualifiedPositionCodes }) => qualifiedPositionCodes.length,
    'userId',
  ]);
}

/**
 * Each criterion outweighs all that follow it. One chain of moves exchanges one member and changes
 * at most one interest per position, so a tier is worth `positionCount + 1` interests.
 */
function calculateCosts(rotation, positionCode, { crewMemberIds, positionCount }) {
  const costEntries = rotation.flatMap((candidate, rotationIndex) => {
    if (positionCode && !candidate.qualifiedPositionCodes.includes(positionCode)) return [];

    const tierCost = getPreferenceTier(candidate, crewMemberIds) * (positionCount + 1);
    const interestCost = candidate.positionsOfInterest.includes(positionCode) ? 0 : 1;
    return [[candidate.userId, (tierCost + interestCost) * rotation.length + rotationIndex]];
  });
  return new Map(sortBy(costEntries, ([, cost]) => cost));
}

/**
 * Chooses members for as many openings as the eligible `candidates` can cover, senior positions
 * first. Within that it prefers, in order: not resting, the named crew, available over unmarked
 * over tentative, interest in the position, and the longest time since the last assignment.
 *
 * @param {{ code: string | null, count: number }[]} positions A null code takes any member.
 * @returns {{ code, count, proposedUserIds: string[], qualifiedUserIds: string[] }[]} One entry
 *   per position, in the order given. Both lists start with the most preferred member.
 */
export function proposeMembers(candidates, positions, crewMemberIds = []) {
  const rotation = sortByRotation(candidates.filter(({ eligible }) => eligible));
  const costOptions = { crewMemberIds: new Set(crewMemberIds), positionCount: positions.length };
  const matchPositions = positions.map(({ code, count }) => ({
    code,
    count,
    costByUserId: calculateCosts(rotation, code, costOptions),
  }));

  const positionByUserId = matchMembers(
    orderBy(matchPositions, [({ code }) => getSeniority(code), 'costByUserId.size'], ['desc']),
  );

  return matchPositions.map((position) => {
    const qualifiedUserIds = [...position.costByUserId.keys()];
    return {
      code: position.code,
      count: position.count,
      proposedUserIds: qualifiedUserIds.filter((id) => positionByUserId.get(id) === position),
      qualifiedUserIds,
    };
  });
}
