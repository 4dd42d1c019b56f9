import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { MenuSheet } from '@/components/ui/Sheet/MenuSheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/design/spacing';
import { useMessageCommands } from '@/hooks/messages/useMessageCommands';
import { useMessageInteractions } from '@/hooks/messages/useMessageInteractions';
import { useMessageMenuItems } from '@/hooks/messages/useMessageMenuItems';
import { useUserId } from '@/hooks/session/useUserServices';
import type { Message } from '@/services/api/generated';
import { isReadOnly } from '@/utils/chats/conversationRules';
import { getAllowedActions, hasReaction } from '@/utils/messages/messageRules';

import { MessageQuoteView } from '../MessageQuoteView';
import { useStyles } from './MessageActionSheet.styles';
import type { MessageSheetProps } from './MessageSheetProps';

const quickEmojis = ['👍', '❤️', '😂', '🎉', '👀', '🙏'];

export function MessageActionSheet(props: MessageSheetProps): ReactElement {
  const { message, conversation, isOpen, onClose } = props;
  const userId = useUserId();
  const items = useMessageMenuItems(message, conversation);
  const { toggleReaction } = useMessageCommands(message);
  const { openSheet } = useMessageInteractions();
  const allowed = getAllowedActions(message, { userId, isReadOnly: isReadOnly(conversation) });

  function selectEmoji(emoji: string): void {
    onClose();
    toggleReaction(emoji);
  }

  const header = (
    <>
      <MessageQuoteView message={message} />
      {allowed.react && (
        <QuickReactions
          message={message}
          onSelect={selectEmoji}
          onMorePress={() => openSheet('emoji', message.id)}
        />
      )}
    </>
  );
  return <MenuSheet isOpen={isOpen} onClose={onClose} header={header} items={items} />;
}

interface QuickReactionsProps {
  message: Message;
  onSelect: (emoji: string) => void;
  onMorePress: () => void;
}

function QuickReactions({ message, onSelect, onMorePress }: QuickReactionsProps): ReactElement {
  const styles = useStyles();
  const userId = useUserId();
  return (
    <View style={styles.reactions}>
      {quickEmojis.map((emoji) => {
        const isSelected = hasReaction(message, emoji, userId);
        return (
          <Pressable
            key={emoji}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`React with ${emoji}`}
            hitSlop={spacing.xs}
            onPress={() => onSelect(emoji)}
            style={[styles.reaction, isSelected && styles.selectedReaction]}
          >
            <Text allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Text>
          </Pressable>
        );
      })}
      <Pressable
        aria-label="More reactions"
        hitSlop={spacing.xs}
        onPress={onMorePress}
        style={styles.reaction}
      >
        <Icon icon={Plus} />
      </Pressable>
    </View>
  );
}
