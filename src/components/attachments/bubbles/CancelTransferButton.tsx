import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { minTouchTarget } from '@/design/sizes';
import { useTheme } from '@/design/themes';
import { useTransferPercent } from '@/hooks/attachments/useTransferPercent';

import { useStyles } from './CancelTransferButton.styles';

const ring = {
  cx: minTouchTarget / 2,
  cy: minTouchTarget / 2,
  r: 18,
  strokeWidth: 3,
  fill: 'none',
};
const circumference = 2 * Math.PI * ring.r;

interface CancelTransferButtonProps {
  attachmentId: string;
  label?: string;
  onPress: () => void;
}

/** A cross inside a ring that shows the transfer's progress. */
export function CancelTransferButton(props: CancelTransferButtonProps): ReactElement {
  const { attachmentId, label = 'Cancel upload', onPress } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = useTransferPercent(attachmentId) ?? 0;
  return (
    <Pressable
      aria-label={label}
      accessibilityHint={`${percent}% done`}
      onPress={() => onPress()}
      style={styles.button}
    >
      <View aria-hidden style={styles.ring}>
        <Svg width={minTouchTarget} height={minTouchTarget}>
          <Circle {...ring} stroke={colors.border} />
          <Circle
            {...ring}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
          />
        </Svg>
      </View>
      <Icon icon={X} size="sm" color="primaryText" strokeWidth={2.5} />
    </Pressable>
  );
}
