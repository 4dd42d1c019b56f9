import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useMessageInteractions } from '@/hooks/messages/useMessageInteractions';
import { useUserServices } from '@/hooks/session/useUserServices';
import { failureMessages } from '@/services/api/errorMessages';
import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';

import { useStyles } from './SendFailure.styles';

/** Renders nothing unless sending the message has failed. */
export function SendFailure({ message }: { message: DisplayedMessage }): ReactElement | null {
  const styles = useStyles();
  const { outbox } = useUserServices();
  const { openSheet } = useMessageInteractions();
  const { pending } = message;
  if (!pending?.failure) {
    return null;
  }
  return (
    <View style={styles.failure}>
      <Text variant="footnote" color="danger" align="right">
        <Text weight="semibold">Not sent</Text>
        {` · ${failureMessages[pending.failure.code]}`}
      </Text>
      <View style={styles.actions}>
        <Button
          label="Delete"
          icon={Trash}
          variant="secondary"
          size="small"
          onPress={() => openSheet('delete', message.id)}
        />
        <Button
          label="Retry"
          icon={RotateCw}
          variant="secondary"
          size="small"
          onPress={() => outbox.retryEntry(pending.clientId)}
        />
      </View>
    </View>
  );
}
