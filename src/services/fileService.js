import {
  apiClient,
  endRejectedSession,
  getAuthorizationHeaders,
  requireNetwork,
} from './apiClient';
import { ApiError, createResponseError } from './ApiError';
import { getFileSource } from './getFileSource';

// These requests go through `fileTransfer`, which streams between the network and the disk.

const DOWNLOAD_ERROR_CODES = { 401: 'unauthenticated', 403: 'forbidden', 404: 'not_found' };
const EXTENSIONS = { 'application/pdf': '.pdf', 'image/jpeg': '.jpg', 'image/png': '.png' };

function convertTransferError({ status, message }, requestHeaders) {
  if (!status) throw new ApiError({ code: 'unreachable', message });
  endRejectedSession(status, requestHeaders);
  const code = DOWNLOAD_ERROR_CODES[status];
  throw createResponseError(status, code && { error: { code } });
}

/** Returns undefined for an empty body and for a proxy's error page. */
function parseBody(text) {
  return text?.startsWith('{') ? JSON.parse(text) : undefined;
}

async function sendFile(fileTransfer, uri, { path, params, ...options }) {
  requireNetwork();
  const url = apiClient.getUri({ url: path, params });
  const headers = getAuthorizationHeaders();
  const { status, body } = await fileTransfer
    .upload(uri, { url, headers, ...options })
    .catch((error) => convertTransferError(error, headers));
  endRejectedSession(status, headers);
  if (status >= 300) throw createResponseError(status, parseBody(body));
  return parseBody(body);
}

/** @returns {Promise<import('./apiTypes').components['schemas']['StoredFile']>} */
export function uploadFile(fileTransfer, { uri, fileName }, { purpose, onProgress, signal }) {
  const params = { purpose, fileName };
  return sendFile(fileTransfer, uri, {
    method: 'POST',
    path: '/files',
    params,
    onProgress,
    signal,
  });
}

export function uploadVideoThumbnail(fileTransfer, fileKey, uri, { signal }) {
  return sendFile(fileTransfer, uri, {
    method: 'PUT',
    path: `/files/${fileKey}/thumbnail`,
    signal,
  });
}

/** iOS chooses the apps that can open a file by its extension. */
function addExtension(fileName, mimeType) {
  const extension = EXTENSIONS[mimeType];
  return fileName.toLowerCase().endsWith(extension) ? fileName : fileName + extension;
}

function downloadSource(fileTransfer, source, entry) {
  requireNetwork();
  return fileTransfer
    .download(source, entry)
    .catch((error) => convertTransferError(error, source.headers));
}

/**
 * Resolves to the local URI of a stored file. A key's content never changes, so a downloaded copy
 * is reused, also offline. `isPersistent` keeps the copy when the system frees cache space.
 */
export async function getLocalFile(
  fileTransfer,
  { fileKey, fileName, mimeType },
  { isPersistent = false } = {},
) {
  const entry = { cacheKey: fileKey, fileName: addExtension(fileName, mimeType), isPersistent };
  return (
    fileTransfer.findDownload({ ...entry, isPersistent: true }) ??
    fileTransfer.findDownload(entry) ??
    downloadSource(fileTransfer, getFileSource(fileKey), entry)
  );
}

/** Downloads the current response of an API `path`, such as an export, and resolves to its URI. */
export async function downloadExport(fileTransfer, { path, fileName }) {
  const source = { uri: apiClient.getUri({ url: path }), headers: getAuthorizationHeaders() };
  return downloadSource(fileTransfer, source, { cacheKey: 'exports', fileName });
}
