import { deleteFiles } from '../files/attachments.js';

/** Deletes the posts that match `conditions`, and their files. Call it in a transaction. */
export async function deletePosts(context, conditions) {
  const selectPosts = () => context.database('posts').where(conditions);
  const fileKeys = await context
    .database('media')
    .whereIn('postId', selectPosts().select('id'))
    .pluck('file_key');
  await selectPosts().delete();
  await deleteFiles(context, fileKeys);
}

/** Deletes every post that `userId` wrote, including those written for a company. */
export function deleteUserPosts(context, userId) {
  return deletePosts(context, { authorId: userId });
}
