import { MAX_PHOTO_EDGE } from '../src/constants/generated/limits';
import { getAssetKind } from '../src/utils/getAssetKind';
import { readBlob } from './fakeFileTransfer';

/** Opens the browser's file chooser and resolves to the chosen files. */
function chooseFiles({ accept = '', multiple = false } = {}) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
      multiple,
    });
    input.onchange = input.oncancel = () => resolve([...input.files]);
    input.click();
  });
}

function loadVideo(uri) {
  return new Promise((resolve, reject) => {
    const video = Object.assign(document.createElement('video'), { src: uri, muted: true });
    // A seek decodes the first frame.
    video.onloadedmetadata = () => (video.currentTime = 0.001);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`video ${uri} cannot be decoded`));
  });
}

async function convertFile(file) {
  const asset = { uri: URL.createObjectURL(file), fileName: file.name, sizeBytes: file.size };
  if (!file.type.startsWith('video/'))
    return { ...asset, kind: getAssetKind(file.name, file.type) };
  return { ...asset, kind: 'video', durationSeconds: (await loadVideo(asset.uri)).duration };
}

async function pickAssets(source, chooserOptions) {
  if (fakeMediaPicker.deniedSources.includes(source)) return { assets: [], isDenied: true };
  return { assets: await Promise.all((await chooseFiles(chooserOptions)).map(convertFile)) };
}

function encodeJpeg(image, width, height) {
  const scale = Math.min(1, MAX_PHOTO_EDGE / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale));
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

/** Every source is the file chooser. Add 'camera' or 'library' to `deniedSources` to deny it. */
export const fakeMediaPicker = {
  deniedSources: [],
  takePhoto: () => pickAssets('camera', { accept: 'image/*' }),
  pickFromLibrary: ({ allowsVideo, maxCount }) =>
    pickAssets('library', {
      accept: allowsVideo ? 'image/*,video/*' : 'image/*',
      multiple: maxCount > 1,
    }),
  pickDocument: () => pickAssets('files', { accept: 'application/pdf,image/*' }),

  async pickSpreadsheet({ maxBytes = Infinity } = {}) {
    const [file] = await chooseFiles();
    if (!file) return null;
    const bytes = file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer());
    return { fileName: file.name, sizeBytes: file.size, bytes };
  },

  async convertPhoto(asset) {
    const bitmap = await createImageBitmap(await readBlob(asset.uri));
    const jpeg = await encodeJpeg(bitmap, bitmap.width, bitmap.height);
    return { ...asset, uri: URL.createObjectURL(jpeg), sizeBytes: jpeg.size };
  },

  /** Adds a thumbnail and compresses nothing. */
  async compressVideo(asset) {
    const video = await loadVideo(asset.uri);
    const jpeg = await encodeJpeg(video, video.videoWidth, video.videoHeight);
    return { ...asset, thumbnailUri: URL.createObjectURL(jpeg) };
  },
};
