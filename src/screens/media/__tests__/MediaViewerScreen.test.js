import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView, View } from 'react-native';
import { pressButton } from '../../../../test/support/pressElement';
import { renderScreen } from '../../../../test/support/renderScreen';
import { MediaViewerScreen } from '../MediaViewerScreen';
import { buildMedia } from './stubAdapters';

const ITEMS = [buildMedia('1'), buildMedia('2', { kind: 'video' })];
const VideoPlayer = (props) => <View testID="player" {...props} />;
const queryPlayer = () => screen.queryByTestId('player', { includeHiddenElements: true });

function renderViewer(index) {
  return renderScreen(MediaViewerScreen, {
    params: { items: ITEMS, index },
    platform: { VideoPlayer },
  });
}

function swipeToIndex(index) {
  const contentOffset = { x: index * Dimensions.get('window').width };
  fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent: { contentOffset } });
}

it('plays the opened video with the bearer token', async () => {
  await renderViewer(1);

  expect(queryPlayer().props.source).toEqual({
    uri: expect.stringContaining('/files/file-2'),
    headers: { Authorization: 'Bearer test-token' },
  });
});

it('stops a video after a swipe to another item', async () => {
  await renderViewer(1);

  swipeToIndex(0);

  expect(queryPlayer()).toBeNull();
});

it('names the item that a swipe reached', async () => {
  await renderViewer(0);

  swipeToIndex(1);

  expect(screen.getByRole('heading', { name: 'Video 2 of 2' })).toBeOnTheScreen();
});

it('plays a failed video again on Retry', async () => {
  await renderViewer(1);
  fireEvent(queryPlayer(), 'error');

  await pressButton('Retry');

  expect(queryPlayer()).not.toBeNull();
});
