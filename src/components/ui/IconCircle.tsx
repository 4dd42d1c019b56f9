import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/design/themes';
import { tones, type Tone } from '@/design/tones';

import { Icon, type IconComponent } from './Icon';
import { useStyles } from './IconCircle.styles';

const iconScale = 0.44;

interface IconCircleProps {
  icon: IconComponent;
  /** The diameter in dp. */
  size: number;
  tone?: Tone;
}

export function IconCircle({ icon, size, tone = 'primary' }: IconCircleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} size={Math.round(size * iconScale)} color={foreground} />
    </View>
  );
}
