import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { useStyles } from './SettingRow.styles';
import { Text } from './Text';

export interface SettingLabelProps {
  label: string;
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
}

/** The leading part of a `SettingRow` or a `SwitchRow`. */
export function SettingLabel({
  label,
  description,
  icon,
  isDestructive = false,
}: SettingLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <View style={styles.labels}>
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {description !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}
