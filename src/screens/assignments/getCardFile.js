/** Returns the card of a certification in the form that useFileActions takes. */
export function getCardFile({ fileKey, mimeType, name }) {
  return { fileKey, mimeType, fileName: name };
}
