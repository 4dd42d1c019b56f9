import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';

/** No other screen has a control that could stop a voice message. */
export function useStopPlaybackOnBlur(): void {
  const { voicePlayback } = useUserServices();
  useFocusEffect(useCallback(() => () => voicePlayback.stop(), [voicePlayback]));
}
