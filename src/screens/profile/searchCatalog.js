import { CERTIFICATIONS } from '../../utils/catalog';
import { normalizeSearchText } from '../../utils/text';

/** Removes case, accents and punctuation, so that "s130" matches "S-130". */
function foldText(text) {
  return normalizeSearchText(text).replace(/[^a-z0-9]/g, '');
}

function listFoldedNames({ code, title, aliases }) {
  return [code, ...Object.values(title), ...aliases].map(foldText);
}

/** Lists the catalog entries whose code, title or alias contains `text`. */
export function searchCatalog(text) {
  const search = foldText(text);
  return CERTIFICATIONS.filter((entry) =>
    listFoldedNames(entry).some((name) => name.includes(search)),
  );
}

export function isCatalogName(text) {
  const search = foldText(text);
  return CERTIFICATIONS.some((entry) => listFoldedNames(entry).includes(search));
}
