import { findCertification } from '../../utils/catalog';

/** The catalog's categories in display order, with their icons. */
export const CATEGORY_ICONS = {
  annual: 'refresh-outline',
  position: 'shield-checkmark-outline',
  course: 'school-outline',
  medicalAndDriving: 'medkit-outline',
};

export function getCertificationIcon(code) {
  return CATEGORY_ICONS[findCertification(code)?.category] ?? 'ribbon-outline';
}

/** Returns the short code to show under the title, or null when the title already holds it. */
export function formatDistinctCode({ formatCertification, formatCertificationCode }, code) {
  const shortCode = formatCertificationCode(code);
  return formatCertification(code).includes(shortCode) ? null : shortCode;
}

/** Orders by expiry from the earliest, so that what needs renewing comes first. */
export function sortCertifications(certifications) {
  const getSortKey = ({ expiresOn, name }) => `${expiresOn ?? '9999'} ${name}`;
  return [...certifications].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
}
