import { useState } from 'react';

function getProposedPositions(proposal) {
  return new Map(
    proposal.positions.flatMap(({ code, proposedUserIds }) =>
      proposedUserIds.map((userId) => [userId, code]),
    ),
  );
}

/**
 * Follows the proposal until the admin changes a member, and again once `termsKey` changes.
 * `offers` omits a chosen member whom a refreshed proposal no longer allows in that position.
 */
export function useProposalSelection(proposal, termsKey) {
  const [edit, setEdit] = useState(null);
  if (!proposal) return { offers: [] };

  const positionByUserId =
    edit?.termsKey === termsKey ? edit.positionByUserId : getProposedPositions(proposal);
  const offers = proposal.positions.flatMap(({ code, qualifiedUserIds }) =>
    qualifiedUserIds
      .filter((userId) => positionByUserId.get(userId) === code)
      .map((userId) => ({ userId, positionCode: code })),
  );

  function setSelected(userIds, positionCode, isSelected) {
    const next = new Map(positionByUserId);
    userIds.forEach((userId) =>
      isSelected ? next.set(userId, positionCode) : next.delete(userId),
    );
    setEdit({ termsKey, positionByUserId: next });
  }

  return { offers, setSelected };
}
