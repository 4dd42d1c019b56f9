import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import { useMessageInteractions } from '@/hooks/messages/useMessageInteractions';
import { useMessagePreview } from '@/hooks/messages/useMessagePreview';
import type { Message } from '@/services/api/generated';

import { useStyles } from './PinnedMessageBanner.styles';

export function PinnedMessageBanner({ message }: { message: Message }): ReactElement {
  const styles = useStyles();
  const { showMessage } = useMessageInteractions();
  const { text } = useMessagePreview()(message);
  return (
    <View style={styles.banner}>
      <Pressable
        aria-label={`Pinned message: ${text}`}
        feedback="highlight"
        onPress={() => showMessage(message.id)}
        style={styles.button}
      >
        <Icon icon={Pin} size="sm" color="primaryText" />
        <Text
          variant="callout"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.text}
        >
          {text}
        </Text>
      </Pressable>
    </View>
  );
}
