import { mapValues } from 'lodash-es';
import {
  BYTES_PER_MEGABYTE,
  MAX_VIDEO_SECONDS,
  PHOTO_EDGE,
  UPLOAD_RULES,
} from '../src/modules/files/limits.js';
import { JOIN_CODE_LENGTH } from '../src/modules/joinRequests/joinCodes.js';
import { MAX_OFFERS_PER_REQUEST } from '../src/modules/offers/schemas.js';
import { MAX_POST_CHARACTER_COUNT, MAX_POST_PHOTO_COUNT } from '../src/modules/posts/limits.js';
import { EXPIRY_WARNING_DAYS } from '../src/modules/readiness/memberReadiness.js';
import { MAX_FILE_MEGABYTES } from '../src/modules/rosterImports/limits.js';
import { MIN_USER_SEARCH_LENGTH } from '../src/modules/users/searchUsers.js';

/** The limits that the app checks before a request, besides the rules of single body fields. */
export const clientLimits = {
  MAX_UPLOAD_MEGABYTES: mapValues(UPLOAD_RULES, 'maxMegabytes'),
  MAX_VIDEO_MINUTES: MAX_VIDEO_SECONDS / 60,
  MAX_PHOTO_EDGE: PHOTO_EDGE,
  MAX_IMPORT_BYTES: MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE,
  MAX_OFFERS_PER_REQUEST,
  MAX_POST_CHARACTER_COUNT,
  MAX_POST_PHOTO_COUNT,
  MIN_USER_SEARCH_LENGTH,
  JOIN_CODE_LENGTH,
  EXPIRY_WARNING_DAYS,
};
