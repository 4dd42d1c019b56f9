import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import { formatDuration } from '@/utils/time/formatDuration';

import { useStyles } from './RecordingTimer.styles';

interface RecordingTimerProps {
  durationMs: number;
  isRecording: boolean;
}

export function RecordingTimer({ durationMs, isRecording }: RecordingTimerProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="timer" style={styles.timer}>
      {isRecording && <View style={styles.dot} />}
      <Text weight="semibold" maxFontSizeMultiplier={maxFontScale.compact} style={styles.digits}>
        {formatDuration(durationMs / 1000)}
      </Text>
    </View>
  );
}
