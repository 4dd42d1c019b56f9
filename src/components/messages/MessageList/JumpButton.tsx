import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { durationsMs } from '@/design/motion';
import { useConversationSummary } from '@/hooks/chats/useConversation';

import { useStyles } from './JumpButton.styles';

interface JumpButtonProps {
  conversationId: string;
  onPress: () => void;
}

export function JumpButton({ conversationId, onPress }: JumpButtonProps): ReactElement {
  const styles = useStyles();
  const unreadCount = useConversationSummary(conversationId)?.unreadCount ?? 0;
  return (
    <Animated.View entering={FadeIn.duration(durationsMs.fast)} style={styles.container}>
      <IconButton
        icon={ChevronDown}
        label={unreadCount > 0 ? `Jump to latest, ${unreadCount} unread` : 'Jump to latest'}
        variant="outlined"
        onPress={onPress}
        style={styles.button}
      />
      <View aria-hidden style={styles.badge}>
        <Badge count={unreadCount} />
      </View>
    </Animated.View>
  );
}
