import { z } from 'zod';
import {
  allowNull,
  clientRequestIdSchema,
  createPageQuerySchema,
  createPageSchema,
  idSchema,
  timestampInputSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { companySummarySchema } from '../companies/summary.js';
import { mediaSchema } from '../files/mediaItems.js';
import { userSummarySchema } from '../users/summary.js';
import { MAX_POST_CHARACTER_COUNT, MAX_POST_PHOTO_COUNT } from './limits.js';

// The longest emoji has 15 UTF-16 code units.
const MAX_CODE_UNIT_COUNT = MAX_POST_CHARACTER_COUNT * 15;
const TEXT_LIMIT_MESSAGE = `text must have at most ${MAX_POST_CHARACTER_COUNT} characters`;

const segmenter = new Intl.Segmenter();

/** Counts grapheme clusters, so that an emoji is one character. Stops at the first excess one. */
function isWithinCharacterLimit(text) {
  if (text.length <= MAX_POST_CHARACTER_COUNT) return true;

  const graphemes = segmenter.segment(text)[Symbol.iterator]();
  for (let count = 0; count <= MAX_POST_CHARACTER_COUNT; count += 1) {
    if (graphemes.next().done) return true;
  }
  return false;
}

export const createPostSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1)
    .max(MAX_CODE_UNIT_COUNT, { error: TEXT_LIMIT_MESSAGE, abort: true })
    .refine(isWithinCharacterLimit, TEXT_LIMIT_MESSAGE)
    .describe(`1 to ${MAX_POST_CHARACTER_COUNT} characters; an emoji counts as one`),
  companyId: idSchema.nullish(),
  fileKeys: z.array(idSchema).max(MAX_POST_PHOTO_COUNT).default([]),
  clientRequestId: clientRequestIdSchema,
});

export const postSchema = z
  .strictObject({
    id: idSchema,
    authorId: idSchema,
    companyId: idSchema.nullable(),
    text: z.string(),
    likeCount: z.int(),
    hidden: z.boolean(),
    createdAt: timestampSchema,
    author: userSummarySchema,
    company: allowNull(companySummarySchema),
    media: z.array(mediaSchema),
    isLiked: z.boolean(),
    isReported: z.boolean(),
    canDelete: z.boolean(),
  })
  .meta({ id: 'Post' });

export const postPageSchema = createPageSchema(postSchema);
export const newestFirstQuerySchema = createPageQuerySchema(timestampInputSchema);

export const reportSchema = z.object({
  reason: z.enum(['spam', 'harassment', 'inappropriate', 'misinformation', 'privacy', 'other']),
});

export const blockPageSchema = createPageSchema(
  z
    .strictObject({ ...userSummarySchema.shape, blockedAt: timestampSchema })
    .meta({ id: 'BlockedUser' }),
);
