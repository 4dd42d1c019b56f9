import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { failureMessages } from '@/services/api/errorMessages';

import { useStyles } from './ReadOnlyNotice.styles';

export function ReadOnlyNotice(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon icon={Lock} color="textSecondary" />
      <Text variant="callout" color="textSecondary" style={styles.text}>
        {failureMessages.conversation_read_only}
      </Text>
    </View>
  );
}
