import { subHours } from 'date-fns';
import { attachMedia } from '../../src/modules/files/mediaItems.js';
import { POST_CONTENTS } from './postContents.js';
import { storeSeedPhoto } from './seedFiles.js';

async function seedPost(context, { companies, workers }, content) {
  const { database, clock } = context;
  const company = companies[content.company];
  const author = company?.owner ?? workers.find((user) => user.displayName === content.author);
  const [post] = await database('posts')
    .insert({
      authorId: author.id,
      companyId: company?.id,
      text: content.text,
      createdAt: subHours(clock.now(), content.hoursAgo),
    })
    .returning('id');

  const fileKeys = [];
  for (const variant of content.photos ?? []) {
    fileKeys.push(await storeSeedPhoto(context, { userId: author.id, variant }));
  }
  await attachMedia(context, { postId: post.id, fileKeys, userId: author.id });

  // Likers come from alternate ends of the list, so that no account has liked every post.
  const likers = content.likeCount % 2 === 0 ? workers : workers.toReversed();
  await database('postLikes').insert(
    likers.slice(0, content.likeCount).map(({ id }) => ({ postId: post.id, userId: id })),
  );
}

export async function seedPosts(context, people) {
  for (const content of POST_CONTENTS) await seedPost(context, people, content);
}
