import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { useStyles } from './IconLabel.styles';

interface IconLabelProps {
  icon: IconComponent;
  text: string;
  isAlert?: boolean;
}

export function IconLabel({ icon, text, isAlert = false }: IconLabelProps): ReactElement {
  const styles = useStyles();
  const color = isAlert ? 'danger' : 'textSecondary';
  return (
    <View style={styles.label}>
      <Icon icon={icon} size="xs" color={color} />
      <Text
        variant="footnote"
        weight={isAlert ? 'semibold' : 'regular'}
        color={color}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}
