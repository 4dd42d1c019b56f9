import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';

import { useStyles } from './Notice.styles';

interface NoticeProps {
  message: string;
  onDismiss?: () => void;
}

/** Explains why the user sees a screen that they did not open. */
export function Notice({ message, onDismiss }: NoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View style={styles.container}>
      <Icon icon={Info} color="info" />
      <Text role="status" variant="callout" color="info" style={styles.message}>
        {message}
      </Text>
      {onDismiss && (
        <IconButton
          icon={X}
          label="Dismiss note"
          iconSize="md"
          color="info"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}
