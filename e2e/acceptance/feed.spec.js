import { createImage } from '../../server/test/files/fixtures.js';
import {
  fillField,
  getText,
  openLink,
  openTab,
  pressButton,
  setAirplaneMode,
} from '../support/actions.js';
import { chooseFiles } from '../support/chooseFiles.js';
import { expect, test } from '../support/fixtures.js';

const POST_TEXT = 'Passed my pack test in 41:20.';
const EMPTY_FEED_TEXT = 'No posts yet — be the first.';

async function openFeed(openApp, user) {
  const page = await openApp(user);
  await openTab(page, 'Feed');
  return page;
}

async function createPostByOtherUser(server) {
  const author = await server.createUser({ displayName: 'Dana Silva' });
  return (await author.api.post('/posts', { text: POST_TEXT }).expect(201)).body;
}

async function choosePostAction(page, name) {
  await page.getByRole('button', { name: /^Options for the post/ }).click();
  await pressButton(page, name);
}

test('acceptance check 1: a new worker sees the empty Feed, Opportunities and Rosters', async ({
  openApp,
}) => {
  const page = await openApp();
  await pressButton(page, 'Create an account');
  await page.getByRole('textbox', { name: 'Email' }).fill('new@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await pressButton(page, 'Create account');
  await pressButton(page, "I'm a worker");
  await fillField(page, 'Full name', 'José Muñoz');
  await pressButton(page, 'Continue');

  await openTab(page, 'Feed');
  await expect(getText(page, EMPTY_FEED_TEXT)).toBeVisible();
  await openTab(page, 'Opportunities');
  await expect(getText(page, 'No opportunities yet')).toBeVisible();
  await openTab(page, 'Rosters');
  await expect(getText(page, "You're not on a roster yet")).toBeVisible();
});

test('acceptance check 10: a post in airplane mode shows the offline toast and saves nothing', async ({
  server,
  openApp,
}) => {
  const page = await openFeed(openApp, await server.createUser());
  await setAirplaneMode(page, true);
  await pressButton(page, 'New post');
  await fillField(page, 'Your post', POST_TEXT);

  await pressButton(page, 'Post');

  await expect(getText(page, "You're offline.")).toBeVisible();
  await expect(page.getByLabel('Your post')).toHaveValue(POST_TEXT);
  const refreshResponse = page.waitForResponse('**/notifications/unread-count');
  await setAirplaneMode(page, false);
  await refreshResponse;
  expect(await server.context.database('posts')).toEqual([]);
});

test('a new post with a photo appears in the feed', async ({ server, openApp }) => {
  const page = await openFeed(openApp, await server.createUser());
  const buffer = await createImage().jpeg().toBuffer();
  await pressButton(page, 'New post');
  await fillField(page, 'Your post', POST_TEXT);
  await page.getByRole('button', { name: 'Add photos or video' }).click();
  await chooseFiles(page, 'Choose from library', {
    name: 'line.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await page.getByRole('button', { name: /^Remove/ }).waitFor();

  await pressButton(page, 'Post');

  const post = page.getByRole('article').filter({ hasText: POST_TEXT });
  await expect(post.getByRole('button', { name: /photo/i })).toBeVisible();
});

test('quick taps on Like leave the last state on the server', async ({ server, openApp }) => {
  await createPostByOtherUser(server);
  const page = await openFeed(openApp, await server.createUser());
  const likeButton = page.getByRole('checkbox', { name: /^Like/ });
  const likeResponses = [];
  page.on(
    'response',
    (response) => response.url().endsWith('/like') && likeResponses.push(response),
  );

  for (const isLiked of [true, false, true]) {
    await likeButton.click();
    await expect(likeButton).toBeChecked({ checked: isLiked });
  }

  await expect.poll(() => likeResponses.length).toBe(3);
  expect(await server.context.database('postLikes')).toHaveLength(1);
});

test('the author deletes a post', async ({ server, openApp }) => {
  const author = await server.createUser();
  await author.api.post('/posts', { text: POST_TEXT }).expect(201);
  const page = await openFeed(openApp, author);

  await choosePostAction(page, 'Delete post');
  await pressButton(page, 'Delete');

  await expect(getText(page, EMPTY_FEED_TEXT)).toBeVisible();
});

test('the third report removes a post from the feed', async ({ server, openApp }) => {
  const post = await createPostByOtherUser(server);
  for (const reporter of [await server.createUser(), await server.createUser()]) {
    await reporter.api.post(`/posts/${post.id}/reports`, { reason: 'spam' }).expect(201);
  }
  const page = await openFeed(openApp, await server.createUser());

  await choosePostAction(page, 'Report post');
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await pressButton(page, 'Send report');

  await expect(getText(page, EMPTY_FEED_TEXT)).toBeVisible();
});

test("a block hides the user's posts until the unblock", async ({ server, openApp }) => {
  await createPostByOtherUser(server);
  const page = await openFeed(openApp, await server.createUser());
  await choosePostAction(page, 'Block Dana Silva');
  await pressButton(page, 'Block');
  await expect(getText(page, EMPTY_FEED_TEXT)).toBeVisible();

  await openLink(page, 'settings/blocked-users');
  await pressButton(page, 'Unblock Dana Silva');
  await getText(page, "You haven't blocked anyone").waitFor();
  await pressButton(page, 'Back');

  await expect(getText(page, POST_TEXT)).toBeVisible();
});

/** Opens a feed of `postCount` posts and scrolls to the last one. */
async function openFeedAtEnd(server, openApp, postCount) {
  const author = await server.createUser();
  await server.context.database('posts').insert(
    Array.from({ length: postCount }, (_, index) => ({
      authorId: author.id,
      text: `Post number ${index}.`,
      createdAt: new Date(Date.now() - index * 60_000),
    })),
  );
  const page = await openFeed(openApp, author);
  await page.getByRole('article').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(getText(page, `Post number ${postCount - 1}.`)).toBeVisible({ timeout: 250 });
  }).toPass({ intervals: [0] });
  return page;
}

test('a feed of 1,000 posts mounts a bounded number of rows', async ({ server, openApp }) => {
  const page = await openFeedAtEnd(server, openApp, 1000);

  expect(await page.getByRole('article').count()).toBeLessThan(40);
});

test('scrolling back to the top refreshes a long feed with one request', async ({
  server,
  openApp,
}) => {
  const page = await openFeedAtEnd(server, openApp, 150);
  await createPostByOtherUser(server);
  const feedRequests = [];
  page.on('request', (request) => request.url().includes('/posts') && feedRequests.push(request));

  await page.mouse.wheel(0, -100_000);

  await expect(getText(page, POST_TEXT)).toBeVisible();
  expect(feedRequests).toHaveLength(1);
});
