import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useRef, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import { useStore } from 'zustand';

import { enteringAnimation } from '@/components/composer/enteringAnimation';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { VoiceControls } from '@/hooks/attachments/useVoiceSession';
import { useDevice } from '@/services/device/DeviceContext';

import { DiscardRecordingGuard } from '../DiscardRecordingGuard';
import { PermissionExplainer } from '../PermissionExplainer';
import { useStyles } from './VoiceButton.styles';

const cancelDistanceDp = 90;
const lockDistanceDp = 60;

/** Hold to record, slide left to cancel, slide up to lock. Once locked, it is the Send button. */
export function VoiceButton({ session, isDenied, dismissDenial }: VoiceControls): ReactElement {
  const styles = useStyles();
  const { playHaptic } = useDevice();
  const phase = useStore(session.store, (state) => state.phase);
  const touchStartRef = useRef({ pageX: 0, pageY: 0 });

  function handleTouchStart({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    touchStartRef.current = { pageX, pageY };
    session.pressButton();
  }

  function handleTouchMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    if (phase !== 'holding') {
      return;
    }
    if (touchStartRef.current.pageX - pageX > cancelDistanceDp) {
      session.cancelRecording();
      playHaptic();
    } else if (touchStartRef.current.pageY - pageY > lockDistanceDp) {
      session.lockRecording();
      playHaptic();
    }
  }

  if (phase === 'locked' || phase === 'stopped') {
    return (
      <>
        <IconButton
          icon={SendHorizontal}
          label="Send voice message"
          variant="primary"
          onPress={() => session.sendRecording()}
          style={styles.button}
        />
        <DiscardRecordingGuard />
      </>
    );
  }
  return (
    <>
      <View
        accessible
        role="button"
        aria-label="Record voice message"
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={() => session.pressButton('locked')}
        onAccessibilityTap={() => session.pressButton('locked')}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleTouchStart}
        onResponderMove={handleTouchMove}
        onResponderRelease={() => session.releaseButton()}
        onResponderTerminate={() => session.lockRecording()}
        style={[styles.button, phase !== 'idle' && styles.pressed]}
      >
        <Icon icon={Mic} size="lg" color="onPrimary" />
        {phase === 'holding' && (
          <Animated.View entering={enteringAnimation} style={styles.lockHint}>
            <Icon icon={Lock} size="sm" color="textSecondary" />
            <Icon icon={ChevronUp} size="sm" color="textSecondary" />
          </Animated.View>
        )}
      </View>
      <PermissionExplainer
        permission={isDenied ? 'microphone' : undefined}
        onClose={dismissDenial}
      />
    </>
  );
}
