import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { MAX_PHOTO_EDGE } from '../constants/generated/limits';
import { getAssetKind } from '../utils/getAssetKind';

const JPEG_QUALITY = 0.85;

/**
 * @typedef {object} Asset A file on the device.
 * @property {'photo' | 'video' | 'file'} kind
 * @property {string} uri
 * @property {string} fileName
 * @property {number} [sizeBytes] Set for a 'file', and after conversion or compression.
 * @property {number} [durationSeconds]
 * @property {string | null} [thumbnailUri]
 *
 * @typedef {{ assets: Asset[], isDenied?: boolean }} PickResult `assets` is empty after a cancel.
 */

async function launchPicker(requestPermission, launch) {
  // iOS's limited library access counts as granted.
  const { granted } = await requestPermission();
  if (!granted) return { assets: [], isDenied: true };

  const { assets } = await launch();
  return { assets: (assets ?? []).map(convertPickerAsset) };
}

function convertPickerAsset({ uri, type, fileName, duration }) {
  return type === 'video'
    ? { kind: 'video', uri, fileName: fileName ?? 'Video.mp4', durationSeconds: duration / 1000 }
    : { kind: 'photo', uri, fileName: fileName ?? 'Photo.jpg' };
}

function takePhoto() {
  return launchPicker(requestCameraPermissionsAsync, () =>
    launchCameraAsync({ mediaTypes: ['images'] }),
  );
}

/** Android's photo picker needs no permission. iOS needs one to read a video's original file. */
async function requestLibraryPermission() {
  return Platform.OS === 'android' ? { granted: true } : requestMediaLibraryPermissionsAsync();
}

function pickFromLibrary({ allowsVideo, maxCount }) {
  return launchPicker(requestLibraryPermission, () =>
    launchImageLibraryAsync({
      mediaTypes: allowsVideo ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
    }),
  );
}

/** Returns the picker's copy in the cache directory, so its URI is never a `content://` one. */
async function pickFile(type) {
  const { assets } = await getDocumentAsync({ type, copyToCacheDirectory: true });
  return assets?.[0];
}

async function pickDocument() {
  const asset = await pickFile(['application/pdf', 'image/*']);
  if (!asset) return { assets: [] };

  const { uri, name, mimeType } = asset;
  const kind = getAssetKind(name, mimeType);
  return { assets: [{ kind, uri, fileName: name, sizeBytes: new File(uri).size }] };
}

/** Resolves to null after a cancel. `bytes` is null for a file larger than `maxBytes`. */
async function pickSpreadsheet({ maxBytes = Infinity } = {}) {
  // File providers report a CSV file under many MIME types, so the picker filters none.
  const asset = await pickFile('*/*');
  if (!asset) return null;

  const file = new File(asset.uri);
  const bytes = file.size > maxBytes ? null : await file.bytes();
  return { fileName: asset.name, sizeBytes: file.size, bytes };
}

/** Converts any image that the phone reads, such as HEIC, to an upright JPEG without EXIF. */
async function convertPhoto(asset) {
  const context = ImageManipulator.manipulate(asset.uri);
  const original = await context.renderAsync();
  const longSide = original.width >= original.height ? 'width' : 'height';
  if (original[longSide] > MAX_PHOTO_EDGE) context.resize({ [longSide]: MAX_PHOTO_EDGE });

  const resized = await context.renderAsync();
  const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A decoded camera photo holds about 50 MB of native memory until it is released.
  [original, resized, context].forEach((sharedObject) => sharedObject.release());
  return { ...asset, uri, sizeBytes: new File(uri).size };
}

export function createMediaPicker({ videoCompressor }) {
  async function compressVideo(asset, options) {
    const { uri, thumbnailUri } = await videoCompressor.compress(asset.uri, options);
    return { ...asset, uri, thumbnailUri, sizeBytes: new File(uri).size };
  }

  return { takePhoto, pickFromLibrary, pickDocument, pickSpreadsheet, convertPhoto, compressVideo };
}
