import { fireEvent, screen } from '@testing-library/react-native';
import { buildAdminAccount } from '../../../../test/support/records';
import { pressElement } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { NO_RESPONSE } from '../../../../test/support/stubApi';
import { PostCreateScreen } from '../PostCreateScreen';
import { buildPost } from './records';

async function submitPost(text) {
  fireEvent.changeText(screen.getByLabelText('Your post'), text);
  await pressElement(screen.getByRole('button', { name: 'Post' }));
}

it('counts an emoji as one character', async () => {
  await renderScreen(PostCreateScreen);

  fireEvent.changeText(screen.getByLabelText('Your post'), '👨‍👩‍👧‍👦👩🏽‍🚒');

  expect(await screen.findByText('2 / 2000')).toBeOnTheScreen();
});

it.each([
  ['blank', '  ', 'Write something to post.'],
  ['too long', 'a'.repeat(2003), 'That is 3 characters too long.'],
])('explains text that is %s', async (_description, text, expectedMessage) => {
  await renderScreen(PostCreateScreen);

  await submitPost(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('posts as the active company', async () => {
  const { listRequests } = await renderScreen(PostCreateScreen, {
    account: buildAdminAccount(),
    responses: { 'POST /posts': buildPost() },
  });

  await submitPost('Crew 2 is home.');

  await screen.findByText('Posted');
  expect(listRequests('POST /posts')[0].body.companyId).toBe('company-1');
});

it('retries with the same clientRequestId', async () => {
  const results = [NO_RESPONSE, buildPost()];
  const { listRequests } = await renderScreen(PostCreateScreen, {
    responses: { 'POST /posts': () => results.shift() },
  });
  await submitPost('Crew 2 is home.');

  await pressElement(await screen.findByRole('button', { name: 'Retry' }));

  await screen.findByText('Posted');
  const [first, second] = listRequests('POST /posts').map(({ body }) => body.clientRequestId);
  expect([typeof first, second]).toEqual(['string', first]);
});
