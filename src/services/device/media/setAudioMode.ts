import { setAudioModeAsync } from 'expo-audio';

/** On iOS each call resets the fields that it omits, so every call passes all of these. */
export function setAudioMode(mode: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}
