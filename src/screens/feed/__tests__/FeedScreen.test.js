import { act, screen, waitFor } from '@testing-library/react-native';
import { buildCompany } from '../../../../test/support/records';
import { pressButton, pressElement } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { settleUpdates } from '../../../../test/support/settleUpdates';
import { createPage } from '../../../../test/support/stubApi';
import { SCREENS } from '../../../constants/screens';
import { useConnectionStore } from '../../../store/connectionStore';
import { FeedScreen } from '../FeedScreen';
import { buildPost } from './records';

function renderFeed(post, responses) {
  return renderScreen(FeedScreen, {
    responses: { 'GET /posts': createPage([post]), ...responses },
  });
}

const findLikeButton = (count) => screen.findByRole('checkbox', { name: `Like, ${count} likes` });

it("shows a like before the response, and then the server's count", async () => {
  let answerLike;
  await renderFeed(buildPost(), {
    'PUT /posts/post-1/like': () => new Promise((resolve) => (answerLike = resolve)),
  });

  await pressElement(await findLikeButton(12));

  expect(await findLikeButton(13)).toBeChecked();
  await act(async () => answerLike(buildPost({ isLiked: true, likeCount: 20 })));
  expect(await findLikeButton(20)).toBeChecked();
});

it('keeps a like when an earlier refetch responds after it', async () => {
  let resolveRefetch;
  const responses = [
    createPage([buildPost()]),
    new Promise((resolve) => (resolveRefetch = resolve)),
  ];
  const { queryClient } = await renderFeed(buildPost(), {
    'GET /posts': () => responses.shift(),
    'PUT /posts/post-1/like': buildPost({ isLiked: true, likeCount: 13 }),
  });
  await findLikeButton(12);
  await act(async () => void queryClient.invalidateQueries());
  await pressElement(await findLikeButton(12));

  await act(async () => resolveRefetch(createPage([buildPost()])));
  await settleUpdates();

  expect(await findLikeButton(13)).toBeChecked();
});

it('rolls a like back when offline', async () => {
  await renderFeed(buildPost());
  const likeButton = await findLikeButton(12);
  act(() => useConnectionStore.setState({ hasNetwork: false }));

  await pressElement(likeButton);

  await screen.findByText("You're offline.");
  expect(await findLikeButton(12)).not.toBeChecked();
});

it("opens the company page from a company's post", async () => {
  const { getCurrentRoute } = await renderFeed(buildPost({ company: buildCompany() }));

  await pressElement(await screen.findByText('Juniper Ridge Fire'));

  expect(getCurrentRoute()).toMatchObject({
    name: SCREENS.COMPANY,
    params: { companyId: 'company-1' },
  });
});

it("offers neither report nor block on the user's own post", async () => {
  await renderFeed(buildPost({ authorId: 'user-1', canDelete: true }));

  await pressButton(/^Options/);

  await screen.findByText('Delete post');
  expect(screen.queryByText(/^(Report|Block)/)).toBeNull();
});

it('sends the chosen report reason', async () => {
  const { listRequests } = await renderFeed(buildPost(), {
    'POST /posts/post-1/reports': buildPost({ isReported: true }),
  });
  await pressButton(/^Options/);
  await pressButton('Report post');
  await pressElement(await screen.findByRole('radio', { name: 'Harassment or hate' }));

  await pressButton('Send report');

  await screen.findByText('Thanks. Your report was sent.');
  expect(listRequests('POST /posts/post-1/reports')[0].body).toEqual({ reason: 'harassment' });
});

it('expands a long post', async () => {
  const text = 'Line is in. '.repeat(100);
  await renderFeed(buildPost({ text }));

  await pressButton('Show more');

  await waitFor(() => expect(screen.getByText(text).props.numberOfLines).toBeUndefined());
});
