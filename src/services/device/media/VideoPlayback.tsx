import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoPlaybackProps } from './MediaServices';

export function VideoPlayback({ uri, onError }: VideoPlaybackProps): ReactElement {
  const player = useVideoPlayer(uri, (createdPlayer) => createdPlayer.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
  });

  // A banner or a link can open a screen on top, under which the sound would continue.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      player.pause();
    }
  }, [isFocused, player]);

  return <VideoView player={player} nativeControls style={StyleSheet.absoluteFill} />;
}
