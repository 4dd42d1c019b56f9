import {
  AudioModule,
  RecordingPresets,
  setIsAudioActiveAsync,
  type AudioRecorder,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import type { VoiceRecording } from './MediaServices';
import { setAudioMode } from './setAudioMode';

const keepAwakeTag = 'voiceRecording';
const silenceDb = -50;

/** Mono AAC in an MP4 container: 2.4 MB for five minutes. */
function createRecorder(): AudioRecorder {
  const { ios, android, extension, sampleRate } = RecordingPresets.HIGH_QUALITY;
  return new AudioModule.AudioRecorder({
    extension,
    sampleRate,
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
    // The native constructor reads the platform's options at the top level.
    ...(Platform.OS === 'ios' ? ios : android),
  });
}

function convertToLevel(meteringDb = silenceDb): number {
  return Math.round(100 * Math.min(1, Math.max(0, 1 - meteringDb / silenceDb)));
}

/** Never rejects: a call can hold the audio session, and that must not lose the recording. */
async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await Promise.allSettled([
    deactivateKeepAwake(keepAwakeTag),
    setAudioMode('playback'),
    // This lets other apps' music resume. On Android it would disable playback instead.
    Platform.OS === 'ios' && setIsAudioActiveAsync(false),
  ]);
}

export async function startVoiceRecording(): Promise<VoiceRecording> {
  const recorder = createRecorder();
  try {
    await setAudioMode('recording');
    await recorder.prepareToRecordAsync();
    recorder.record();
    // The recording ends when the screen locks.
    await activateKeepAwakeAsync(keepAwakeTag);
  } catch (error) {
    await releaseRecorder(recorder);
    throw error;
  }
  return {
    getStatus: () => {
      const { durationMillis, metering } = recorder.getStatus();
      // On iOS only the property reflects a recorder that the system itself has paused.
      const { isRecording } = recorder;
      return { isRecording, durationMs: durationMillis, level: convertToLevel(metering) };
    },
    stop: async () => {
      try {
        await recorder.stop();
        if (!recorder.uri) {
          throw new Error('the stopped recorder has no uri');
        }
        return { uri: recorder.uri, fileName: 'Voice message.m4a', mime: 'audio/mp4' };
      } finally {
        await releaseRecorder(recorder);
      }
    },
  };
}
