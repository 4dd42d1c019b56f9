import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useUserServices } from '@/hooks/session/useUserServices';
import { VoiceSession } from '@/services/attachments/VoiceSession';
import { useDevice } from '@/services/device/DeviceContext';

import { useSendAttachments } from './useSendAttachments';

const noticeMessages = {
  tooShort: 'Hold to record, release to send',
  limitReached: 'Voice messages can be up to 5 minutes. Yours is ready to send.',
  interrupted: 'Recording stopped. You can still send it.',
  failed: 'We couldn’t record. Another app may be using the microphone.',
};

export interface VoiceControls {
  session: VoiceSession;
  /** A recording is running, or waits to be sent. */
  hasRecording: boolean;
  isDenied: boolean;
  dismissDenial: () => void;
}

/** `conversationId` must not change while the caller is mounted. */
export function useVoiceSession(conversationId: string): VoiceControls {
  const device = useDevice();
  const { voicePlayback } = useUserServices();
  const { showSnackbar } = useSnackbar();
  const sendAttachments = useSendAttachments(conversationId);
  const [isDenied, setIsDenied] = useState(false);
  const [session] = useState(
    () =>
      new VoiceSession(device, {
        onStart: () => {
          voicePlayback.stop();
          device.playHaptic();
        },
        onSend: (file) => sendAttachments('voice', [file]),
        onNotice: (notice) =>
          notice === 'denied'
            ? setIsDenied(true)
            : showSnackbar({ message: noticeMessages[notice] }),
      }),
  );
  const hasRecording = useStore(
    session.store,
    ({ phase }) => phase !== 'idle' && phase !== 'pressed',
  );

  useEffect(() => {
    const unsubscribe = device.lifecycle.subscribe((isForeground) => {
      if (!isForeground) {
        session.stopRecording('interrupted');
      }
    });
    return () => {
      unsubscribe();
      session.cancelRecording();
    };
  }, [device, session]);

  useFocusEffect(useCallback(() => () => session.stopRecording('interrupted'), [session]));

  return { session, hasRecording, isDenied, dismissDenial: () => setIsDenied(false) };
}
