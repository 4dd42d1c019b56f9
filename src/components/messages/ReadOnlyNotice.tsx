import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { failureMessages } from '@/services/api/errorMessages';
import type { DocKind } from '@/services/api/generated';

import { useStyles } from './ReadOnlyNotice.styles';

export function ReadOnlyNotice({ subject }: { subject: 'chat' | DocKind }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon icon={Lock} color="textSecondary" />
      <Text variant="callout" color="textSecondary" style={styles.text}>
        {subject === 'chat'
          ? failureMessages.conversation_read_only
          : `The other person left the workspace, so this ${subject} is read-only.`}
      </Text>
    </View>
  );
}
