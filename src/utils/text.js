/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Replaces each space with a no-break space, so that a value stays on one line with its unit. */
export function preventWrapping(text) {
  return text.replace(/\s/g, '\u00A0');
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Lowercases `text` and removes its accents, so that a search for "munoz" finds "Muñoz". */
export function normalizeSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}
