import { idParamsSchema } from '../../http/schemas.js';
import { blockUser, listBlockedUsers, unblockUser } from './blocks.js';
import { listPosts } from './feed.js';
import {
  blockPageSchema,
  createPostSchema,
  newestFirstQuerySchema,
  postPageSchema,
  postSchema,
  reportSchema,
} from './schemas.js';
import { createPost, deletePost, likePost, reportPost, unlikePost } from './service.js';

export const postRoutes = [
  {
    method: 'get',
    path: '/posts',
    operationId: 'listPosts',
    summary: 'List the feed, newest first',
    query: newestFirstQuerySchema,
    response: postPageSchema,
    handle: (context, { user, query }) => listPosts(context, user.id, query),
  },
  {
    method: 'post',
    path: '/posts',
    operationId: 'createPost',
    summary: 'Post as yourself or as a company that you administer',
    body: createPostSchema,
    status: 201,
    response: postSchema,
    handle: (context, { user, body }) => createPost(context, user.id, body),
  },
  {
    method: 'delete',
    path: '/posts/:id',
    operationId: 'deletePost',
    summary: "Delete your post or your company's",
    params: idParamsSchema,
    handle: (context, { user, params }) => deletePost(context, user.id, params.id),
  },
  {
    method: 'put',
    path: '/posts/:id/like',
    operationId: 'likePost',
    summary: 'Like a post',
    params: idParamsSchema,
    response: postSchema,
    handle: (context, { user, params }) => likePost(context, user.id, params.id),
  },
  {
    method: 'delete',
    path: '/posts/:id/like',
    operationId: 'unlikePost',
    summary: 'Remove your like',
    params: idParamsSchema,
    response: postSchema,
    handle: (context, { user, params }) => unlikePost(context, user.id, params.id),
  },
  {
    method: 'post',
    path: '/posts/:id/reports',
    operationId: 'reportPost',
    summary: 'Report a post; reports from three users hide it',
    params: idParamsSchema,
    body: reportSchema,
    status: 201,
    response: postSchema,
    handle: (context, { user, params, body }) =>
      reportPost(context, user.id, params.id, body.reason),
  },
  {
    method: 'get',
    path: '/me/blocks',
    operationId: 'listBlockedUsers',
    summary: 'List the users whom you block',
    query: newestFirstQuerySchema,
    response: blockPageSchema,
    handle: (context, { user, query }) => listBlockedUsers(context, user.id, query),
  },
  {
    method: 'put',
    path: '/me/blocks/:id',
    operationId: 'blockUser',
    summary: "Block a user: neither of you sees the other's posts",
    params: idParamsSchema,
    handle: (context, { user, params }) => blockUser(context, user.id, params.id),
  },
  {
    method: 'delete',
    path: '/me/blocks/:id',
    operationId: 'unblockUser',
    summary: 'Unblock a user',
    params: idParamsSchema,
    handle: (context, { user, params }) => unblockUser(context, user.id, params.id),
  },
];
