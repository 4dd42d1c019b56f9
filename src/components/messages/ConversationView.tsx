import { memo, useEffect, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MessageComposer } from '@/components/composer/MessageComposer';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { SnackbarSpacer } from '@/components/ui/Snackbar/SnackbarSpacer';
import { Text } from '@/components/ui/Text';
import { Wallpaper } from '@/components/ui/Wallpaper';
import { useStopPlaybackOnBlur } from '@/hooks/attachments/useStopPlaybackOnBlur';
import { useConversation, useConversationRequest } from '@/hooks/chats/useConversation';
import { useTypingLabel } from '@/hooks/chats/useTypingLabel';
import { useMessageNavigation } from '@/hooks/messages/useMessageNavigation';
import type { Conversation } from '@/services/api/generated';
import { isReadOnly } from '@/utils/chats/conversationRules';

import { useStyles } from './ConversationView.styles';
import { MessageInteractionsProvider } from './MessageInteractionsProvider';
import { MessageListStates } from './MessageList/MessageListStates';
import { PinnedMessageBanner } from './PinnedMessageBanner';
import { ReadOnlyNotice } from './ReadOnlyNotice';

interface ConversationViewProps {
  /** Must not change while the view is mounted. */
  conversationId: string;
  /** The route's message to scroll to and highlight. Each navigation to the screen repeats that. */
  targetMessageId?: string;
  onScrolledChange?: (isAwayFromBottom: boolean) => void;
}

/** A direct, group or task chat. It must extend to the bottom edge of the screen. */
export function ConversationView(props: ConversationViewProps): ReactElement {
  const { conversationId, targetMessageId, onScrolledChange } = props;
  const styles = useStyles();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const conversation = useConversation(conversationId);
  const request = useConversationRequest(conversationId);
  const navigation = useMessageNavigation(conversationId, targetMessageId);
  const isAwayFromBottom = navigation.scrollZone === 'far';
  useStopPlaybackOnBlur();

  useEffect(() => {
    onScrolledChange?.(isAwayFromBottom);
  }, [onScrolledChange, isAwayFromBottom]);

  return (
    <MessageInteractionsProvider
      conversationId={conversationId}
      messages={navigation.messageWindow.messages}
      showMessage={navigation.showMessage}
    >
      <ConnectionBanner style={conversation?.kind === 'task' && styles.taskBanner} />
      {conversation?.pinnedMessage && <PinnedMessageBanner message={conversation.pinnedMessage} />}
      <View style={styles.viewport}>
        <Wallpaper />
        {/* Translating the list keeps its bottom edge in view. Resizing would keep its top edge. */}
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.fill, { paddingBottom: bottomInset }]}
        >
          <MessageListStates
            conversation={conversation}
            request={request}
            navigation={navigation}
          />
          {conversation && <Footer conversation={conversation} onSend={navigation.showLatest} />}
        </KeyboardStickyView>
        {conversation?.kind === 'task' && <TypingPill conversation={conversation} />}
      </View>
    </MessageInteractionsProvider>
  );
}

const Footer = memo(function Footer(props: ComponentProps<typeof MessageComposer>): ReactElement {
  return isReadOnly(props.conversation) ? (
    <ReadOnlyNotice subject="chat" />
  ) : (
    <>
      <SnackbarSpacer />
      <MessageComposer {...props} />
    </>
  );
});

/** A task's header has no subtitle, which is where other chats show who is typing. */
function TypingPill({ conversation }: { conversation: Conversation }): ReactElement | null {
  const styles = useStyles();
  const typingLabel = useTypingLabel(conversation);
  return typingLabel ? (
    <View style={styles.typingPill}>
      <Text variant="footnote" color="primaryText">
        {typingLabel}
      </Text>
    </View>
  ) : null;
}
