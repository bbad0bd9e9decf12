import { difference, isEqual, map } from 'lodash-es';
import { runTransaction } from '../../database/runTransaction.js';
import {
  createForbiddenError,
  createNotFoundError,
  createValidationError,
} from '../../http/ApiError.js';
import { findAdminRole, requireCompanyAdmin } from '../companies/access.js';
import { deleteFiles } from '../files/attachments.js';
import { attachMedia } from '../files/mediaItems.js';
import { selectVisiblePosts } from './access.js';
import { deletePosts } from './deleteUserPosts.js';
import { getPost } from './feed.js';
import { HIDING_REPORT_COUNT } from './limits.js';

async function replacePostMedia(context, postId, userId, fileKeys) {
  const queryMedia = () => context.database('media').where({ postId });
  const previousKeys = await queryMedia().orderBy('sortIndex').pluck('file_key');
  if (isEqual(previousKeys, fileKeys)) return;

  await queryMedia().delete();
  const files = await attachMedia(context, { postId, fileKeys, userId });
  if (files.length > 1 && files.some(({ purpose }) => purpose === 'video')) {
    throw createValidationError({ fileKeys: 'must be photos or a single video' });
  }
  await deleteFiles(context, difference(previousKeys, map(files, 'key')));
}

/** A retry with the same `clientRequestId` applies its fields to the first post. */
export function createPost(outerContext, authorId, { text, companyId, fileKeys, clientRequestId }) {
  return runTransaction(outerContext, async (context) => {
    const { database, clock } = context;
    if (companyId) await requireCompanyAdmin(context, companyId, authorId);

    const [post] = await database('posts')
      .insert({ authorId, companyId, text, clientRequestId, createdAt: clock.now() })
      .onConflict(['authorId', 'clientRequestId'])
      .merge(['companyId', 'text'])
      .returning('id');
    await replacePostMedia(context, post.id, authorId, fileKeys);
    return getPost(context, authorId, post.id);
  });
}

/** The author may delete a post, and so may the admins of the company that it was written for. */
export function deletePost(outerContext, userId, postId) {
  return runTransaction(outerContext, async (context) => {
    const post = await context.database('posts').where({ id: postId }).first();
    if (!post) throw createNotFoundError('post', postId);

    if (post.authorId !== userId && !(await findAdminRole(context, post.companyId, userId))) {
      throw createForbiddenError(`post ${postId} belongs to another user`);
    }
    await deletePosts(context, { id: postId });
  });
}

async function getVisiblePostRow({ database }, userId, postId, { lock = false } = {}) {
  const query = selectVisiblePosts(database, userId).where({ id: postId }).first();
  const post = await (lock ? query.forNoKeyUpdate() : query);
  if (!post) throw createNotFoundError('post', postId);
  return post;
}

export async function likePost(context, userId, postId) {
  await getVisiblePostRow(context, userId, postId);
  await context.database('postLikes').insert({ postId, userId }).onConflict().ignore();
  return getPost(context, userId, postId);
}

export async function unlikePost(context, userId, postId) {
  await context.database('postLikes').where({ postId, userId }).delete();
  return getPost(context, userId, postId);
}

/** Records one report per user, hides the post at HIDING_REPORT_COUNT, and returns the post. */
export function reportPost(outerContext, userId, postId, reason) {
  return runTransaction(outerContext, async (context) => {
    const { database } = context;
    // The lock makes simultaneous reports count each other.
    const { authorId } = await getVisiblePostRow(context, userId, postId, { lock: true });
    if (authorId === userId) throw createForbiddenError(`post ${postId} is your own`);

    await database('postReports').insert({ postId, userId, reason }).onConflict().ignore();
    const post = await getPost(context, userId, postId);
    const { count } = await database('postReports').where({ postId }).count().first();
    if (count < HIDING_REPORT_COUNT) return post;

    await database('posts').where({ id: postId }).update({ hidden: true });
    return { ...post, hidden: true };
  });
}
