import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { VideoCamera } from './VideoCamera';

jest.mock('./describeVideo', () => ({ describeVideo: async (uri) => ({ uri }) }));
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

  expect(await ref.current.recordVideo()).toEqual({ uri: 'file:///a.mov' });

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
