import { rename, rm, stat } from 'node:fs/promises';
import { noop } from 'lodash-es';
import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
} from 'mediabunny';
import { ApiError } from '../../http/ApiError.js';
import { createUnreadableFileError } from './errors.js';
import { BYTES_PER_MEGABYTE, MAX_VIDEO_SECONDS } from './limits.js';

// The tags in which Android, 3GPP and iOS cameras record where a video was taken.
const POSITION_TAG_PATTERN = /^(©xyz|loci|com\.apple\.quicktime\.location\..+)$/;

const SOURCE_OPTIONS = {
  maxCacheSize: BYTES_PER_MEGABYTE,
  // A failed prefetch would end the process; a read that needs those bytes fails by itself.
  handleUnhandledError: noop,
};
const TARGET_OPTIONS = { chunkSize: BYTES_PER_MEGABYTE };

async function readProperties(input) {
  const track = await input.getPrimaryVideoTrack();
  const tags = await input.getMetadataTags();
  return {
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    durationSeconds: await input.computeDuration(),
    hasPosition: Object.keys(tags.raw ?? {}).some((name) => POSITION_TAG_PATTERN.test(name)),
  };
}

function requireAllowedDuration(durationSeconds) {
  // A camera that stops recording at the limit writes a few frames past it.
  const roundedSeconds = Math.round(durationSeconds);
  if (roundedSeconds <= MAX_VIDEO_SECONDS) return;

  const maxMinutes = MAX_VIDEO_SECONDS / 60;
  throw new ApiError(
    413,
    'video_too_long',
    `a video must be at most ${maxMinutes} minutes, received ${roundedSeconds} s`,
    { params: { maxMinutes } },
  );
}

/** Replaces the file at `path` with an MP4 that has the same encoded tracks and no tags. */
async function removeTags(input, path) {
  const outputPath = `${path}.mp4`;
  try {
    const conversion = await Conversion.init({
      input,
      output: new Output({
        format: new Mp4OutputFormat(),
        target: new FilePathTarget(outputPath, TARGET_OPTIONS),
      }),
      copy: { mode: 'forced', shiftTolerance: Infinity },
      tags: {},
      showWarnings: false,
    });
    await conversion.execute();
    await rename(outputPath, path);
  } finally {
    await rm(outputPath, { force: true });
  }
  return { path, mimeType: 'video/mp4', sizeBytes: (await stat(path)).size };
}

export async function processVideo(upload) {
  const source = new FilePathSource(upload.path, SOURCE_OPTIONS);
  const input = new Input({ source, formats: [MP4, QTFF] });
  const throwUnreadable = (error) => {
    // A file system error, such as a full temporary directory, is not the file's.
    throw error.syscall ? error : createUnreadableFileError(upload.mimeType);
  };
  try {
    const { hasPosition, ...properties } = await readProperties(input).catch(throwUnreadable);
    requireAllowedDuration(properties.durationSeconds);
    const file = hasPosition ? await removeTags(input, upload.path).catch(throwUnreadable) : upload;
    return { ...file, ...properties };
  } finally {
    input.dispose();
  }
}
