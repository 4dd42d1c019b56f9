import type {
  LocalFile,
  MediaServices,
  PlaybackStatus,
  SoundPlayer,
} from '@/services/device/media/MediaServices';
import { systemClock } from '@/services/device/systemClock';

import { startFakeVoiceRecording } from '../../fakes/startFakeVoiceRecording';
import { browserFileSystem } from './browserFileSystem';
import { browserPickers } from './browserPickers';
import { CanvasCamera } from './CanvasCamera';

async function createSoundPlayer(
  uri: string,
  onStatus: (status: PlaybackStatus) => void,
): Promise<SoundPlayer> {
  const audio = new Audio(uri);
  const controller = new AbortController();
  const { signal } = controller;

  function reportState(state: PlaybackStatus['state']): void {
    onStatus({ state, positionSec: audio.currentTime });
  }

  audio.addEventListener('timeupdate', () => reportState(audio.paused ? 'paused' : 'playing'), {
    signal,
  });
  audio.addEventListener('ended', () => reportState('finished'), { signal });
  audio.addEventListener('error', () => reportState('failed'), { signal });
  return {
    // A pause rejects a pending play, and the error event reports a real failure.
    play: () => void Promise.allSettled([audio.play()]),
    pause: () => audio.pause(),
    seekTo: (currentTime) => Object.assign(audio, { currentTime }),
    setRate: (playbackRate) => Object.assign(audio, { playbackRate }),
    release: () => {
      controller.abort();
      audio.pause();
    },
  };
}

async function saveFile({ uri, fileName }: LocalFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

export const browserMediaServices: MediaServices = {
  requestPermission: async (name) => !sessionStorage.getItem('deniedPermissions')?.includes(name),
  fileSystem: browserFileSystem,
  clearImageCache: async () => undefined,
  pickers: browserPickers,
  sharing: { openFile: saveFile, shareFile: saveFile },
  startVoiceRecording: async () => startFakeVoiceRecording(systemClock, browserFileSystem),
  createSoundPlayer,
  VideoCamera: CanvasCamera,
  VideoPlayback: ({ uri, onError }) => (
    <video
      src={uri}
      autoPlay
      controls
      playsInline
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  ),
};
