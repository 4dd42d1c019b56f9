import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { useStyles } from './ListNotice.styles';

interface ListNoticeProps {
  icon: IconComponent;
  text: string;
  action?: ReactNode;
}

/** A line of explanation above or below the rows of a list. */
export function ListNotice({ icon, text, action }: ListNoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon icon={icon} size="sm" color="textSecondary" />
      <Text variant="footnote" color="textSecondary" style={styles.text}>
        {text}
      </Text>
      {action}
    </View>
  );
}
