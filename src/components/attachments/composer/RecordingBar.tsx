import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import type { VoiceSession } from '@/services/attachments/VoiceSession';
import { resampleLevels } from '@/utils/attachments/resampleLevels';

import { LevelBars } from '../LevelBars';
import { RecordingTimer } from '../RecordingTimer';
import { useStyles } from './RecordingBar.styles';

const barPitchDp = 5;

/** Covers the composer's input, which stays mounted so that the keyboard does not move the button. */
export function RecordingBar({ session }: { session: VoiceSession }): ReactElement {
  const styles = useStyles();
  const { phase, durationMs, levels } = useStore(session.store);
  const [barCount, setBarCount] = useState(0);
  const displayedLevels =
    phase === 'stopped'
      ? resampleLevels(levels, barCount)
      : Array.from({ length: barCount }, (_, index) => levels.at(index - barCount) ?? 0);

  return (
    <View style={styles.bar}>
      {phase !== 'holding' && (
        <IconButton
          icon={Trash}
          label="Delete recording"
          color="danger"
          iconSize="md"
          onPress={() => session.cancelRecording()}
          style={styles.deleteButton}
        />
      )}
      <RecordingTimer durationMs={durationMs} isRecording={phase !== 'stopped'} />
      <View
        onLayout={({ nativeEvent }) =>
          setBarCount(Math.floor(nativeEvent.layout.width / barPitchDp))
        }
        style={styles.levels}
      >
        <LevelBars levels={displayedLevels} />
      </View>
      {phase === 'holding' && (
        <View style={styles.cancelHint}>
          <Icon icon={ChevronLeft} size="sm" color="textSecondary" />
          <Text
            variant="callout"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScale.compact}
            style={styles.cancelText}
          >
            Slide to cancel
          </Text>
        </View>
      )}
    </View>
  );
}
