import { CameraView } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LIMITS } from '@/utils/text/limits';

import { describeVideo } from './describeVideo';
import type { VideoCameraProps } from './MediaServices';

/** Two minutes take about 60 MB. */
const videoBitsPerSecond = 4_000_000;

const recordingOptions = {
  maxDuration: LIMITS.maxVideoDurationSec,
  // The margin is for the index that the recorder appends after it stops.
  maxFileSize: Math.round(LIMITS.maxFileBytes * 0.95),
  // iOS applies the bitrate only with a codec, and not every Android phone plays its default, HEVC.
  codec: 'avc1',
} as const;

export function VideoCamera({ ref, facing, onReady, onError }: VideoCameraProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useKeepAwake();

  useImperativeHandle(ref, () => ({
    recordVideo: async () => {
      const recording = await cameraRef.current?.recordAsync(recordingOptions);
      if (!recording) {
        throw new Error('the camera returned no recording');
      }
      const { durationSec = 0, ...video } = await describeVideo(recording.uri);
      // A recorder can stop just past `maxDuration`. The server tolerates that, and so must the app.
      return { ...video, durationSec: Math.min(durationSec, LIMITS.maxVideoDurationSec) };
    },
    stopRecording: () => cameraRef.current?.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      facing={facing}
      videoQuality="720p"
      videoBitrate={videoBitsPerSecond}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
