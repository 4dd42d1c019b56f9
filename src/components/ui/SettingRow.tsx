import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { SettingLabel, type SettingLabelProps } from './SettingLabel';
import { useStyles } from './SettingRow.styles';

interface SettingRowProps extends SettingLabelProps {
  onPress?: () => void;
  /** By default, a row has a chevron if it is pressable and not destructive. */
  hasChevron?: boolean;
}

export function SettingRow({ onPress, hasChevron, ...labelProps }: SettingRowProps): ReactElement {
  const styles = useStyles();
  const { label, value, description, isDestructive } = labelProps;
  const isChevronVisible = hasChevron ?? (onPress !== undefined && !isDestructive);
  const content = (
    <>
      <SettingLabel {...labelProps} />
      {isChevronVisible && (
        <View style={styles.chevron}>
          <Icon icon={ChevronRight} color="textSecondary" />
        </View>
      )}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      feedback="highlight"
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Pressable>
  );
}
