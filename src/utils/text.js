/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
