const MAX_BASE_NAME_LENGTH = 100;

/** The first extension of a type is the one that is appended. */
const EXTENSIONS = {
  'application/pdf': ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  'video/mp4': ['.mp4'],
  'video/quicktime': ['.mov'],
  'video/x-m4v': ['.m4v'],
};

/** Returns `originalName` as a safe file name whose extension agrees with `mimeType`. */
export function buildFileName(originalName, mimeType) {
  const safeName = originalName.normalize().replace(/[\p{Cc}\\/:*?"<>|]/gu, '_');
  const [, baseName, extension = ''] = /^(.*?)(\.[a-z][a-z\d]{2,3})?$/is.exec(safeName);
  const shortBaseName = [...baseName.trim()].slice(0, MAX_BASE_NAME_LENGTH).join('') || 'file';
  const extensions = EXTENSIONS[mimeType];
  return shortBaseName + (extensions.includes(extension.toLowerCase()) ? extension : extensions[0]);
}
