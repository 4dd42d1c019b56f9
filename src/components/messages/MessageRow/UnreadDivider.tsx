import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatCount } from '@/utils/text/formatCount';

import { useStyles } from './UnreadDivider.styles';

export function UnreadDivider({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <View style={styles.rule} />
      <View style={styles.label}>
        <Text role="heading" variant="footnote" weight="semibold" color="primaryText">
          {formatCount(count, 'unread message')}
        </Text>
      </View>
      <View style={styles.rule} />
    </View>
  );
}
