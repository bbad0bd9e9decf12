import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { VideoPlayer } from '../VideoPlayer';

jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }));

const SOURCE = { uri: 'https://example.com/files/1', headers: { Authorization: 'Bearer token' } };

function renderPlayer(onError) {
  const listeners = {};
  const player = {
    play: jest.fn(),
    addListener: (eventName, listener) => {
      listeners[eventName] = listener;
      return { remove: () => {} };
    },
  };
  useVideoPlayer.mockImplementation((_source, setUp) => {
    setUp(player);
    return player;
  });
  render(<VideoPlayer source={SOURCE} onError={onError} />);
  return { player, listeners };
}

it('loads the source with its headers', () => {
  renderPlayer();

  expect(useVideoPlayer).toHaveBeenLastCalledWith(SOURCE, expect.any(Function));
});

it('starts playback when it mounts', () => {
  expect(renderPlayer().player.play).toHaveBeenCalled();
});

it.each([
  ['error', 1],
  ['readyToPlay', 0],
])('on the status %s calls onError %i times', (status, expectedCount) => {
  const onError = jest.fn();

  renderPlayer(onError).listeners.statusChange({ status });

  expect(onError).toHaveBeenCalledTimes(expectedCount);
});
