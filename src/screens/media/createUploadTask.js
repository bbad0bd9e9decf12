import { MAX_UPLOAD_MEGABYTES, MAX_VIDEO_MINUTES } from '../../constants/generated/limits';
import { ApiError } from '../../services/ApiError';
import { uploadFile, uploadVideoThumbnail } from '../../services/fileService';

const BYTES_PER_MEGABYTE = 1024 * 1024;

// These checks throw the errors that the server would return.

function checkDuration({ durationSeconds }) {
  if (Math.round(durationSeconds) > MAX_VIDEO_MINUTES * 60) {
    const message = `durationSeconds is ${durationSeconds}`;
    throw new ApiError({
      code: 'video_too_long',
      message,
      params: { maxMinutes: MAX_VIDEO_MINUTES },
    });
  }
}

function checkSize({ sizeBytes }, purpose) {
  const maxMegabytes = MAX_UPLOAD_MEGABYTES[purpose];
  if (sizeBytes > maxMegabytes * BYTES_PER_MEGABYTE) {
    const message = `sizeBytes is ${sizeBytes}`;
    throw new ApiError({ code: 'file_too_large', message, params: { maxMegabytes } });
  }
}

function throwUnreadable({ message }) {
  throw new ApiError({ code: 'file_unreadable', message });
}

async function prepareAsset(mediaPicker, asset, options) {
  if (asset.kind === 'file') return asset;
  if (asset.kind === 'photo') return mediaPicker.convertPhoto(asset).catch(throwUnreadable);

  checkDuration(asset);
  return mediaPicker.compressVideo(asset, options).catch(throwUnreadable);
}

/**
 * Returns `runTask({ signal, onProgress })`, which converts, checks and uploads `asset`, and
 * resolves to the stored file with its `kind` and a local `previewUri`. Called again after a
 * failure, it resumes at the step that failed.
 */
export function createUploadTask({ mediaPicker, fileTransfer }, asset, purpose) {
  let preparedAsset;
  let storedFile;

  return async function runTask({ signal, onProgress }) {
    preparedAsset ??= await prepareAsset(mediaPicker, asset, {
      signal,
      onProgress: (progress) => onProgress('preparing', progress),
    });
    checkSize(preparedAsset, purpose);
    if (signal.aborted) throw new Error('upload was cancelled');

    onProgress('uploading', 0);
    storedFile ??= await uploadFile(fileTransfer, preparedAsset, {
      purpose,
      signal,
      onProgress: (progress) => onProgress('uploading', progress),
    });

    const { kind, uri, thumbnailUri } = preparedAsset;
    if (thumbnailUri)
      await uploadVideoThumbnail(fileTransfer, storedFile.fileKey, thumbnailUri, { signal });
    return { ...storedFile, kind, previewUri: kind === 'photo' ? uri : thumbnailUri };
  };
}
