import { useIsFocused } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';

import { VideoPlayback } from './VideoPlayback';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('expo', () => ({ useEventListener: jest.fn() }));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

it.each([
  [true, 0],
  [false, 1],
])('pauses only while another screen is on top: isFocused=%s', (isFocused, expectedCount) => {
  const player = { pause: jest.fn() };
  useVideoPlayer.mockReturnValue(player);
  useIsFocused.mockReturnValue(isFocused);

  render(<VideoPlayback uri="file:///a.mp4" onError={jest.fn()} />);

  expect(player.pause).toHaveBeenCalledTimes(expectedCount);
});
