export const MAX_POST_CHARACTER_COUNT = 2000;
export const MAX_POST_PHOTO_COUNT = 4;
export const HIDING_REPORT_COUNT = 3;
