import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { describeVideo } from './describeVideo';
import { VideoCamera } from './VideoCamera';

jest.mock('./describeVideo', () => ({
  describeVideo: jest.fn(async (uri) => ({ uri, durationSec: 5 })),
}));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-camera', () => {
  class MockCameraView extends jest.requireActual('react').Component {
    render() {
      return null;
    }
  }
  MockCameraView.prototype.recordAsync = jest.fn(async () => ({ uri: 'file:///a.mov' }));
  return { CameraView: MockCameraView };
});

it('records H.264 within the duration and size limits', async () => {
  const ref = createRef();
  render(<VideoCamera ref={ref} facing="front" />);

  expect(await ref.current.recordVideo()).toEqual({ uri: 'file:///a.mov', durationSec: 5 });

  expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
    mode: 'video',
    videoBitrate: 4_000_000,
  });
  expect(CameraView.prototype.recordAsync).toHaveBeenCalledWith({
    codec: 'avc1',
    maxDuration: 120,
    maxFileSize: 99_614_720,
  });
});

it('reports the duration limit for a recording that stopped just past it', async () => {
  describeVideo.mockResolvedValueOnce({ durationSec: 121 });
  const ref = createRef();
  render(<VideoCamera ref={ref} facing="front" />);

  expect(await ref.current.recordVideo()).toEqual({ durationSec: 120 });
});
