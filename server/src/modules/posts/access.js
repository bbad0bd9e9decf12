/** Selects the posts that are not hidden and have no block between their author and the viewer. */
export function selectVisiblePosts(database, viewerId) {
  return database('posts').whereRaw(
    `not posts.hidden and posts.author_id not in (
       select blocked_user_id from blocks where user_id = :viewerId
       union all
       select user_id from blocks where blocked_user_id = :viewerId)`,
    { viewerId },
  );
}

export async function canViewPost({ database }, viewerId, postId) {
  return Boolean(await selectVisiblePosts(database, viewerId).where({ id: postId }).first('id'));
}
