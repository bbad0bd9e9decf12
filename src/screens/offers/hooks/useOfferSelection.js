import { useCallback, useState } from 'react';
import { canFillPosition } from '../candidateGroups';

/**
 * Holds the position chosen for each member. `offers` omits a choice whose member has since become
 * ineligible, or whose position has since filled.
 */
export function useOfferSelection(candidates, openPositionCodes) {
  const [positionByUserId, setPositionByUserId] = useState(() => new Map());

  const offers = candidates
    .map((candidate) => ({ candidate, positionCode: positionByUserId.get(candidate.userId) }))
    .filter(({ positionCode }) => openPositionCodes.includes(positionCode))
    .filter(({ candidate, positionCode }) => canFillPosition(candidate, positionCode))
    .map(({ candidate, positionCode }) => ({ userId: candidate.userId, positionCode }));

  const setSelected = useCallback((userIds, positionCode, isSelected) => {
    setPositionByUserId((previous) => {
      const next = new Map(previous);
      userIds.forEach((id) => (isSelected ? next.set(id, positionCode) : next.delete(id)));
      return next;
    });
  }, []);

  return { offers, setSelected };
}
