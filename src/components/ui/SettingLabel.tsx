import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { useStyles } from './SettingRow.styles';
import { Text } from './Text';

export interface SettingLabelProps {
  label: string;
  /** Shown at the end of the label's line, or under the label if both do not fit. */
  value?: string;
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
}

/** The leading part of a `SettingRow` or a `SwitchRow`. */
export function SettingLabel({
  label,
  value,
  description,
  icon,
  isDestructive = false,
}: SettingLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      <View style={styles.labels}>
        <View style={styles.labelLine}>
          <Text color={isDestructive ? 'danger' : 'text'} style={styles.text}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="callout" color="textSecondary" numberOfLines={2} style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {description !== undefined && (
          <Text variant="footnote" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
    </>
  );
}
