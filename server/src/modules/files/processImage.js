import sharp from 'sharp';
import { ApiError } from '../../http/ApiError.js';
import { createUnreadableFileError } from './errors.js';
import { DOCUMENT_IMAGE_EDGE, MAX_IMAGE_MEGAPIXELS, PHOTO_EDGE, THUMBNAIL_EDGE } from './limits.js';

// Each upload is read once, so the operation cache would only hold memory and open files.
sharp.cache(false);

/** The result is upright and has no EXIF data: sharp writes no metadata unless it is asked to. */
function resizeImage(input, longEdge) {
  // Some phone cameras write JPEG files that decode with a warning.
  return sharp(input, { autoOrient: true, failOn: 'error' }).resize(longEdge, longEdge, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

function encodeJpeg(image, quality) {
  return image.flatten({ background: 'white' }).jpeg({ quality });
}

async function convertImage({ path, mimeType }, longEdge, encode) {
  const throwUnreadable = () => {
    throw createUnreadableFileError(mimeType);
  };
  const header = await sharp(path, { limitInputPixels: false }).metadata().catch(throwUnreadable);
  if (header.width * header.height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw new ApiError(
      413,
      'image_too_large',
      `an image must be at most ${MAX_IMAGE_MEGAPIXELS} megapixels, received ${header.width} x ${header.height}`,
      { params: { maxMegapixels: MAX_IMAGE_MEGAPIXELS } },
    );
  }

  const { data, info } = await encode(resizeImage(path, longEdge))
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadable);
  return {
    buffer: data,
    mimeType: `image/${info.format}`,
    sizeBytes: data.length,
    width: info.width,
    height: info.height,
  };
}

export async function createThumbnail(photoBuffer) {
  const buffer = await encodeJpeg(resizeImage(photoBuffer, THUMBNAIL_EDGE), 76).toBuffer();
  const averagePixel = await sharp(buffer).resize(1, 1).raw().toBuffer();
  return { buffer, placeholderColor: `#${averagePixel.toString('hex')}` };
}

export async function processPhoto(upload) {
  const photo = await convertImage(upload, PHOTO_EDGE, (image) => encodeJpeg(image, 84));
  return { ...photo, thumbnail: await createThumbnail(photo.buffer) };
}

export function processDocumentImage(upload) {
  const encode = (image) => (upload.mimeType === 'image/png' ? image.png() : encodeJpeg(image, 88));
  return convertImage(upload, DOCUMENT_IMAGE_EDGE, encode);
}
