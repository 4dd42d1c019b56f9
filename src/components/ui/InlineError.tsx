import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { useStyles } from './InlineError.styles';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface InlineErrorProps {
  /** Nothing is rendered without a message. */
  message: string | null | undefined;
  style?: StyleProp<ViewStyle>;
}

export function InlineError({ message, style }: InlineErrorProps): ReactElement | null {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" style={[styles.container, style]}>
      <Icon icon={CircleAlert} color="danger" />
      <Text variant="callout" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}
