import { z } from 'zod';
import { idSchema } from '../../http/schemas.js';
import { requireAttachableFiles } from './attachments.js';

const MEDIA_KINDS = ['photo', 'video'];

export const mediaSchema = z
  .strictObject({
    id: idSchema,
    ownerType: z.enum(['company', 'post']),
    ownerId: idSchema,
    kind: z.enum(MEDIA_KINDS),
    fileKey: idSchema,
    sizeBytes: z.int(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    durationSeconds: z.number().nullable(),
    placeholderColor: z.string().nullable().describe('Null when the file has no thumbnail'),
  })
  .meta({ id: 'Media' });

/** Attaches photos and videos to a company or a post, and returns their `files` rows. */
export async function attachMedia(context, { companyId, postId, fileKeys, userId }) {
  if (fileKeys.length === 0) return [];

  const files = await requireAttachableFiles(context, { fileKeys, userId, purposes: MEDIA_KINDS });
  const createdAt = context.clock.now();
  await context.database('media').insert(
    files.map((file, sortIndex) => ({
      companyId,
      postId,
      kind: file.purpose,
      fileKey: file.key,
      sortIndex,
      createdAt,
    })),
  );
  return files;
}

/** Returns the Media records of a company or of posts: newest first, then in attachment order. */
export function listMedia({ database }, { companyId, postIds }) {
  const query = database('media')
    .join('files', 'files.key', 'media.fileKey')
    .orderBy([{ column: 'media.createdAt', order: 'desc' }, 'sortIndex', 'media.id'])
    .select(
      'media.id',
      database.raw(`case when post_id is null then 'company' else 'post' end as owner_type`),
      database.raw('coalesce(post_id, company_id) as owner_id'),
      'kind',
      'fileKey',
      'sizeBytes',
      'width',
      'height',
      'durationSeconds',
      'placeholderColor',
    );
  return companyId ? query.where({ companyId }) : query.whereIn('postId', postIds);
}
