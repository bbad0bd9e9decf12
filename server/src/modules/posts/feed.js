import { groupBy, map } from 'lodash-es';
import { fetchPage } from '../../database/fetchPage.js';
import { createNotFoundError } from '../../http/ApiError.js';
import { selectCompanySummary } from '../companies/summary.js';
import { listMedia } from '../files/mediaItems.js';
import { selectUserSummary } from '../users/summary.js';
import { selectVisiblePosts } from './access.js';

const VIEWER_COLUMNS = `
  (select count(*) from post_likes where post_id = posts.id) as like_count,
  exists (select from post_likes where post_id = posts.id and user_id = :viewerId) as is_liked,
  exists (select from post_reports where post_id = posts.id and user_id = :viewerId) as is_reported,
  posts.author_id = :viewerId or exists (
    select from company_admins where company_id = posts.company_id and user_id = :viewerId
  ) as can_delete`;

function selectPostRecords(database, viewerId) {
  return selectVisiblePosts(database, viewerId)
    .join('users', 'users.id', 'posts.authorId')
    .leftJoin('companies', 'companies.id', 'posts.companyId')
    .select(
      'posts.id',
      'posts.authorId',
      'posts.companyId',
      'posts.text',
      'posts.hidden',
      'posts.createdAt',
      selectUserSummary(database, { field: 'author' }),
      selectCompanySummary(database),
      database.raw(VIEWER_COLUMNS, { viewerId }),
    );
}

async function addMedia(context, posts) {
  const mediaByPostId = groupBy(await listMedia(context, { postIds: map(posts, 'id') }), 'ownerId');
  return posts.map((post) => ({ ...post, media: mediaByPostId[post.id] ?? [] }));
}

export async function listPosts(context, viewerId, page) {
  const { items, nextCursor } = await fetchPage(
    selectPostRecords(context.database, viewerId),
    page,
    {
      sortColumn: 'posts.createdAt',
      idColumn: 'posts.id',
      sortField: 'createdAt',
      direction: 'desc',
    },
  );
  return { items: await addMedia(context, items), nextCursor };
}

export async function getPost(context, viewerId, postId) {
  const rows = await selectPostRecords(context.database, viewerId).where('posts.id', postId);
  if (rows.length === 0) throw createNotFoundError('post', postId);

  const [post] = await addMedia(context, rows);
  return post;
}
