import { buildUser } from '../../../../test/support/records';

export function buildPost(overrides) {
  return {
    id: 'post-1',
    authorId: 'user-2',
    companyId: null,
    text: 'Passed my pack test.',
    likeCount: 12,
    hidden: false,
    createdAt: new Date().toISOString(),
    author: buildUser({ id: 'user-2', displayName: 'Dana Silva' }),
    company: null,
    media: [],
    isLiked: false,
    isReported: false,
    canDelete: false,
    ...overrides,
  };
}
