import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useDevice } from '@/services/device/DeviceContext';
import type { LocalFile, VideoCameraHandle } from '@/services/device/media/MediaServices';

import { DiscardRecordingGuard } from '../DiscardRecordingGuard';
import { RecordingTimer } from '../RecordingTimer';
import { useStyles } from './Viewfinder.styles';

const timerIntervalMs = 250;
/** Android fails a recording that is stopped before its first frame. */
const minDurationMs = 1000;

interface ViewfinderProps {
  onRecorded: (video: LocalFile) => void;
  onError: () => void;
}

export function Viewfinder({ onRecorded, onError }: ViewfinderProps): ReactElement {
  const styles = useStyles();
  const { VideoCamera, clock, playHaptic } = useDevice();
  const { files } = useUserServices();
  const cameraRef = useRef<VideoCameraHandle>(null);
  const [isFrontFacing, setIsFrontFacing] = useState(false);
  const [isReady, setIsReady] = useState(false);
  const [recording, setRecording] = useState<{ startedAt: number; durationMs: number }>();

  useEffect(
    () =>
      recording &&
      clock.startTimer(
        () => setRecording({ ...recording, durationMs: clock.getNow() - recording.startedAt }),
        timerIntervalMs,
      ),
    [clock, recording],
  );

  function toggleRecording(): void {
    playHaptic();
    if (recording) {
      cameraRef.current?.stopRecording();
      return;
    }
    setRecording({ startedAt: clock.getNow(), durationMs: 0 });
    cameraRef.current?.recordVideo().then((video) => {
      const isMounted = cameraRef.current !== null;
      return isMounted ? onRecorded(video) : files.discardTemporary(video);
    }, onError);
  }

  return (
    <>
      <View style={styles.camera}>
        <VideoCamera
          ref={cameraRef}
          facing={isFrontFacing ? 'front' : 'back'}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
        {recording && (
          <View style={styles.timer}>
            <RecordingTimer durationMs={recording.durationMs} isRecording />
            <DiscardRecordingGuard />
          </View>
        )}
      </View>
      <View style={styles.controls}>
        <View style={styles.side} />
        <Pressable
          aria-label={recording ? 'Stop recording' : 'Start recording'}
          isDisabled={recording ? recording.durationMs < minDurationMs : !isReady}
          onPress={toggleRecording}
          style={styles.shutter}
        >
          <View style={recording ? styles.stopMark : styles.startMark} />
        </Pressable>
        <View style={styles.side}>
          {/* Changing the camera would end the recording. */}
          {!recording && (
            <IconButton
              icon={SwitchCamera}
              label={isFrontFacing ? 'Use back camera' : 'Use front camera'}
              variant="muted"
              size={48}
              onPress={() => setIsFrontFacing(!isFrontFacing)}
            />
          )}
        </View>
      </View>
    </>
  );
}
