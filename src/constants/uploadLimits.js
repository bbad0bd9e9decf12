/** The server enforces the same limits; the app checks first so that nobody uploads in vain. */
export const MAX_UPLOAD_MEGABYTES = { document: 10, photo: 20, video: 100 };
export const MAX_VIDEO_MINUTES = 3;
export const MAX_PHOTO_EDGE = 2048;
