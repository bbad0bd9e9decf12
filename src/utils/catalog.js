import catalog from '../constants/generated/catalog.json';

export const CERTIFICATIONS = catalog.certifications;
export const POSITIONS = CERTIFICATIONS.filter(({ category }) => category === 'position');
export const REGIONS = catalog.regions;
export const CREW_TEMPLATES = catalog.crewTemplates;

// Crews call these by their title; their codes exist only in the API.
const TITLE_ONLY_CODES = ['RED-CARD', 'WCT-ARDUOUS', 'WCT-MODERATE', 'WCT-LIGHT', 'DOT-MEDICAL'];

export function findCertification(code) {
  return CERTIFICATIONS.find((entry) => entry.code === code);
}

export function createCatalogFormatters(language) {
  /** 'FFT1' → 'Firefighter Type 1'. A name outside the catalog is returned unchanged. */
  const formatCertification = (code) => findCertification(code)?.title[language] ?? code;

  return {
    formatCertification,
    /** The short form: 'FFT1', 'S-130', 'Red card'. */
    formatCertificationCode: (code) =>
      TITLE_ONLY_CODES.includes(code) ? formatCertification(code) : code,
    formatRegion: (code) => REGIONS.find((region) => region.code === code).title[language],
  };
}
