import { findCertification } from '../../utils/catalog';
import { joinDetails } from '../../utils/text';

const MAX_POSITION_COUNT = 3;

/** Omits a position that ranks below a qualified one, such as FFT2 beside FFT1. */
function listHighestPositions(positions) {
  const lowerCodes = positions
    .filter(({ isTrainee }) => !isTrainee)
    .flatMap(({ code }) => findCertification(code).lowerCodes);
  return positions.filter(({ code }) => !lowerCodes.includes(code));
}

/** 'FAL2 · FFT1 · CRWB trainee +1' */
export function describePositions(positions, t) {
  if (positions.length === 0) return t('rosters:member.noPositions');

  const labels = listHighestPositions(positions).map(({ code, isTrainee }) =>
    isTrainee ? t('rosters:member.trainee', { code }) : code,
  );
  const hiddenCount = labels.length - MAX_POSITION_COUNT;
  return (
    joinDetails(...labels.slice(0, MAX_POSITION_COUNT)) +
    (hiddenCount > 0 ? ` +${hiddenCount}` : '')
  );
}
