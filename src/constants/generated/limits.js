export const MAX_UPLOAD_MEGABYTES = {"document":10,"photo":20,"video":100};
export const MAX_VIDEO_MINUTES = 3;
export const MAX_PHOTO_EDGE = 2048;
export const MAX_IMPORT_BYTES = 1048576;
export const MAX_OFFERS_PER_REQUEST = 500;
export const MAX_POST_CHARACTER_COUNT = 2000;
export const MIN_USER_SEARCH_LENGTH = 2;
