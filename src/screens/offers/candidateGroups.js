import { normalizeSearchText } from '../../utils/text';

const AVAILABILITY_ORDER = ['available', 'unmarked', 'tentative'];

/** `positionCode` is null for an opportunity without positions. */
export function canFillPosition({ eligible, qualifiedPositionCodes }, positionCode) {
  return eligible && (positionCode === null || qualifiedPositionCodes.includes(positionCode));
}

/** Lists the reasons that apply to `positionCode`, without those about other positions. */
export function listPositionReasons({ reasons, positionReasons }, positionCode) {
  const isAboutPosition = (reason) => positionReasons.some(({ name }) => name === reason.name);
  const ownReasons = positionReasons.filter(({ name }) => name === positionCode);
  const otherReasons = reasons.filter((reason) => !isAboutPosition(reason));
  return ownReasons.length + otherReasons.length > 0 ? [...ownReasons, ...otherReasons] : reasons;
}

function compareEligible(first, second) {
  return (
    first.isResting - second.isResting ||
    AVAILABILITY_ORDER.indexOf(first.availability) -
      AVAILABILITY_ORDER.indexOf(second.availability) ||
    first.qualifiedPositionCodes.length - second.qualifiedPositionCodes.length
  );
}

/** Members who do not hold the position at all are of the least interest to the admin. */
function lacksPosition({ positionReasons }, positionCode) {
  return positionReasons.some(
    ({ code, name }) => code === 'certification_missing' && name === positionCode,
  );
}

/** Splits the candidates whose name contains `searchText` into two sorted lists. */
export function groupCandidates(candidates, positionCode, searchText) {
  const query = normalizeSearchText(searchText);
  const matches = candidates.filter(({ user }) =>
    normalizeSearchText(user.displayName).includes(query),
  );
  return {
    eligible: matches
      .filter((candidate) => canFillPosition(candidate, positionCode))
      .sort(compareEligible),
    ineligible: matches
      .filter((candidate) => !canFillPosition(candidate, positionCode))
      .sort(
        (first, second) => lacksPosition(first, positionCode) - lacksPosition(second, positionCode),
      ),
  };
}
