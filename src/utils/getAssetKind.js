const IMAGE_NAME_PATTERN = /\.(jpe?g|png|hei[cf]|webp)$/i;

/** Classifies a file from the document picker, whose provider may report no MIME type. */
export function getAssetKind(fileName, mimeType) {
  return mimeType?.startsWith('image/') || IMAGE_NAME_PATTERN.test(fileName) ? 'photo' : 'file';
}
