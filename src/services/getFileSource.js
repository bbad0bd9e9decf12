import { apiClient, getAuthorizationHeaders } from './apiClient';

/** Returns the `{ uri, headers }` from which an image, video or download reads a stored file. */
export function getFileSource(fileKey, { isThumbnail = false } = {}) {
  const params = isThumbnail ? { size: 'thumbnail' } : {};
  return {
    uri: apiClient.getUri({ url: `/files/${fileKey}`, params }),
    headers: getAuthorizationHeaders(),
  };
}
