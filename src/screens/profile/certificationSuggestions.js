import { addMonths, parseISO } from 'date-fns';
import { findCertification } from '../../utils/catalog';
import { getToday, toDateString } from '../../utils/dates';

/** Returns the end of the catalog's usual validity, or null when it has none. */
export function suggestExpiry({ name, issuedOn }) {
  const validityMonths = findCertification(name)?.validityMonths;
  if (!validityMonths || !issuedOn) return null;
  return toDateString(addMonths(parseISO(issuedOn), validityMonths));
}

/** Lists the codes below `name` that `heldCertifications` do not cover through `expiresOn`. */
export function suggestLowerCodes({ name, isTrainee, expiresOn }, heldCertifications) {
  if (isTrainee) return [];

  const lastDate = expiresOn ?? getToday();
  const coveredCodes = heldCertifications
    .filter((held) => !held.isTrainee && (held.expiresOn === null || held.expiresOn >= lastDate))
    .map(({ code }) => code);
  const lowerCodes = findCertification(name)?.lowerCodes ?? [];
  return lowerCodes.filter((code) => !coveredCodes.includes(code));
}
