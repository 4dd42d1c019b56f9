import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Timestamp } from '@/components/messages/MessageRow/Timestamp';
import { IconButton } from '@/components/ui/IconButton';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { getHitSlop } from '@/design/sizes';
import { maxFontScale } from '@/design/textStyles';
import { useUserServices } from '@/hooks/session/useUserServices';
import { formatDuration } from '@/utils/time/formatDuration';

import type { AttachmentContentProps } from './AttachmentContentProps';
import { CancelTransferButton } from './CancelTransferButton';
import { SeekBar } from './SeekBar';
import { rateButtonHeight, useStyles } from './VoiceContent.styles';

export function VoiceContent(props: AttachmentContentProps): ReactElement {
  const { message, width, onCancelUpload } = props;
  const attachment = { ...message.attachment, message };
  const { id, durationSec = 0, waveform = [] } = attachment;
  const styles = useStyles();
  const { voicePlayback } = useUserServices();
  const { state, positionSec = 0 } =
    useStore(voicePlayback.store, ({ track }) =>
      track?.attachmentId === id ? track : undefined,
    ) ?? {};
  const isLoaded = state === 'playing' || state === 'paused';

  function renderButton(): ReactElement {
    const togglePlayback = (): void => voicePlayback.togglePlayback(attachment);
    if (state === 'loading') {
      return (
        <CancelTransferButton attachmentId={id} label="Stop loading" onPress={togglePlayback} />
      );
    }
    if (onCancelUpload && state !== 'playing') {
      return <CancelTransferButton attachmentId={id} onPress={onCancelUpload} />;
    }
    return (
      <IconButton
        icon={state === 'playing' ? Pause : Play}
        label={state === 'playing' ? 'Pause voice message' : 'Play voice message'}
        variant="primary"
        iconSize="md"
        isFilled
        onPress={togglePlayback}
      />
    );
  }

  return (
    <View style={{ width }}>
      <View style={styles.controls}>
        {renderButton()}
        <SeekBar
          levels={waveform}
          positionSec={positionSec}
          durationSec={durationSec}
          isDraggable={isLoaded}
          onSeek={(targetSec) => voicePlayback.seekTo(attachment, targetSec)}
        />
        <View style={styles.trailing}>
          {isLoaded ? (
            <RateButton />
          ) : (
            <Text
              variant="footnote"
              color="textSecondary"
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {formatDuration(durationSec)}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.footer}>
        {isLoaded && (
          <Text variant="caption" color="textSecondary" style={styles.status}>
            {`${formatDuration(positionSec)} / ${formatDuration(durationSec)}`}
          </Text>
        )}
        {state === 'failed' && (
          <Text role="alert" variant="caption" color="danger" style={styles.status}>
            Can’t play. Try again.
          </Text>
        )}
        <Timestamp {...props} />
      </View>
    </View>
  );
}

function RateButton(): ReactElement {
  const styles = useStyles();
  const { voicePlayback } = useUserServices();
  const rate = useStore(voicePlayback.store, (state) => state.rate);
  return (
    <Pressable
      aria-label={`Speed ${rate}×`}
      hitSlop={getHitSlop(rateButtonHeight)}
      onPress={() => voicePlayback.cycleRate()}
      style={styles.rateButton}
    >
      <Text
        variant="caption"
        weight="semibold"
        color="inverseText"
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {`${rate}×`}
      </Text>
    </Pressable>
  );
}
