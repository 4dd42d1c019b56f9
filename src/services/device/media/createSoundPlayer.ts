import { createAudioPlayer, type AudioStatus } from 'expo-audio';
import { Platform } from 'react-native';

import type { PlaybackStatus, SoundPlayer } from './MediaServices';
import { setAudioMode } from './setAudioMode';

const statusIntervalMs = 100;

function getPlaybackState({ error, didJustFinish, playing }: AudioStatus): PlaybackStatus['state'] {
  if (error) {
    return 'failed';
  }
  if (didJustFinish) {
    return 'finished';
  }
  return playing ? 'playing' : 'paused';
}

export async function createSoundPlayer(
  uri: string,
  onStatus: (status: PlaybackStatus) => void,
): Promise<SoundPlayer> {
  await setAudioMode('playback');
  const player = createAudioPlayer({ uri }, { updateInterval: statusIntervalMs });
  const subscription = player.addListener('playbackStatusUpdate', (status) =>
    onStatus({ state: getPlaybackState(status), positionSec: status.currentTime }),
  );
  return {
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionSec) => void player.seekTo(positionSec, 0, 0),
    setRate: (rate) => player.setPlaybackRate(rate),
    release: () => {
      subscription.remove();
      // Android releases the audio focus only on a pause. On iOS, a pause deactivates the audio
      // session 100 ms later, which would end a recording that starts now.
      if (Platform.OS === 'android') {
        player.pause();
      }
      player.remove();
      player.release();
    },
  };
}
