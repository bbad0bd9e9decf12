import { FilePathSource, Input, MP4, QTFF } from 'mediabunny';
import { ApiError } from '../../http/ApiError.js';
import { createUnreadableFileError } from './errors.js';
import { MAX_VIDEO_SECONDS } from './limits.js';

async function readVideoProperties({ path, mimeType }) {
  const input = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF] });
  try {
    const track = await input.getPrimaryVideoTrack();
    return {
      width: await track.getDisplayWidth(),
      height: await track.getDisplayHeight(),
      durationSeconds: await input.computeDuration(),
    };
  } catch {
    throw createUnreadableFileError(mimeType);
  } finally {
    input.dispose();
  }
}

export async function processVideo(upload) {
  const properties = await readVideoProperties(upload);
  // A camera that stops recording at the limit writes a few frames past it.
  const roundedSeconds = Math.round(properties.durationSeconds);
  if (roundedSeconds > MAX_VIDEO_SECONDS) {
    throw new ApiError(
      413,
      'video_too_long',
      `a video must be at most ${MAX_VIDEO_SECONDS / 60} minutes, received ${roundedSeconds} s`,
      { params: { maxMinutes: MAX_VIDEO_SECONDS / 60 } },
    );
  }
  return { ...upload, ...properties };
}
