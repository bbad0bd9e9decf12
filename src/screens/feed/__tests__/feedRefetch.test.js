import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/support/renderScreen';
import { settleUpdates } from '../../../../test/support/settleUpdates';
import { createPage } from '../../../../test/support/stubApi';
import { useConnectionStore } from '../../../store/connectionStore';
import { LikeButton } from '../components/LikeButton';
import { FeedScreen } from '../FeedScreen';
import { buildPost } from './records';

// Each render of a post renders its LikeButton once.
jest.mock('../components/LikeButton', () => ({ LikeButton: jest.fn(() => null) }));

const FEED_ROUTE = 'GET /posts';
const NEWER_POST = buildPost({ id: 'post-1', text: 'Newer post' });
const OLDER_POST = buildPost({ id: 'post-2', text: 'Older post' });

function scrollFeed(offsetY) {
  const nativeEvent = {
    contentOffset: { x: 0, y: offsetY },
    contentSize: { width: 400, height: 10_000 },
    layoutMeasurement: { width: 400, height: 900 },
  };
  return act(async () => fireEvent.scroll(screen.getByText('Newer post'), { nativeEvent }));
}

/** Does what every write and alert does. */
function invalidateQueries(queryClient) {
  queryClient.invalidateQueries();
  return settleUpdates();
}

async function renderScrolledFeed() {
  const result = await renderScreen(FeedScreen, {
    responses: {
      [FEED_ROUTE]: ({ params }) =>
        params.cursor ? createPage([OLDER_POST]) : { items: [NEWER_POST], nextCursor: 'page-2' },
    },
  });
  fireEvent(await screen.findByText('Newer post'), 'endReached');
  await screen.findByText('Older post');
  await scrollFeed(5_000);
  return result;
}

it('re-renders only the changed post after a refetch', async () => {
  const posts = [NEWER_POST, OLDER_POST];
  const { queryClient } = await renderScreen(FeedScreen, {
    responses: { [FEED_ROUTE]: () => createPage(posts.map((post) => ({ ...post }))) },
  });
  await screen.findByText('Older post');
  LikeButton.mockClear();
  posts[1] = { ...OLDER_POST, likeCount: 13 };

  await invalidateQueries(queryClient);

  await waitFor(() => expect(LikeButton).toHaveBeenCalled());
  expect(LikeButton.mock.calls.map(([{ post }]) => post.id)).toEqual([OLDER_POST.id]);
});

it('does not refetch while scrolled down', async () => {
  const { queryClient, listRequests } = await renderScrolledFeed();

  await invalidateQueries(queryClient);

  expect(listRequests(FEED_ROUTE)).toHaveLength(2);
});

it('keeps the loaded pages when scrolled to the top offline', async () => {
  await renderScrolledFeed();
  act(() => useConnectionStore.setState({ hasNetwork: false }));

  await scrollFeed(0);

  expect(screen.getByText('Older post')).toBeOnTheScreen();
});
