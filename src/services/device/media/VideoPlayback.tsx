import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlaybackProps } from './MediaServices';

export function VideoPlayback({ uri, onError }: VideoPlaybackProps): ReactElement {
  const player = useVideoPlayer(uri, (createdPlayer) => createdPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
  });
  return <VideoView player={player} nativeControls style={StyleSheet.absoluteFill} />;
}
