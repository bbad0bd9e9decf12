export const BYTES_PER_MEGABYTE = 1024 * 1024;

/** The size limit and the accepted types, as detected from the content, of each upload purpose. */
export const UPLOAD_RULES = {
  document: { maxMegabytes: 10, mimeTypes: ['application/pdf', 'image/jpeg', 'image/png'] },
  photo: { maxMegabytes: 20, mimeTypes: ['image/jpeg', 'image/png', 'image/webp'] },
  video: { maxMegabytes: 100, mimeTypes: ['video/mp4', 'video/quicktime', 'video/x-m4v'] },
};

export const MAX_VIDEO_SECONDS = 180;
export const MAX_IMAGE_MEGAPIXELS = 120;
export const MAX_STORED_GIGABYTES_PER_USER = 5;

/** Long edges, in pixels, to which images are reduced. */
export const PHOTO_EDGE = 2048;
export const THUMBNAIL_EDGE = 720;
export const DOCUMENT_IMAGE_EDGE = 4096;

export const UNATTACHED_FILE_LIFETIME_HOURS = 24;
