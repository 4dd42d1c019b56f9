import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { getHitSlop } from '@/design/sizes';
import { maxFontScale } from '@/design/textStyles';
import { progressSteps } from '@/utils/tasks/taskRules';

import { progressChipHeight, useStyles } from './ProgressChips.styles';

interface ProgressChipsProps {
  progress: number;
  onSelect: (progress: number) => void;
}

/** The padding of `Chip` does not let five of them share a 320 dp line, so these have less. */
export function ProgressChips({ progress, onSelect }: ProgressChipsProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Report progress" style={styles.row}>
      {progressSteps.map((step) => {
        const isSelected = step === progress;
        return (
          <Pressable
            key={step}
            role="radio"
            aria-checked={isSelected}
            hitSlop={getHitSlop(progressChipHeight)}
            onPress={() => onSelect(step)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <Text
              variant="callout"
              weight="semibold"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {`${step}%`}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
