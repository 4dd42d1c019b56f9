import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { maxFontScale } from '@/design/textStyles';
import { useTheme } from '@/design/themes';
import { tones, type Tone } from '@/design/tones';

import { useStyles } from './Tag.styles';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'neutral', style }: TagProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      <Text
        weight="semibold"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.compact}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}
