import { FlashList, type FlashListRef, type ViewToken } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useHighlightTimeout } from '@/hooks/messages/useHighlightTimeout';
import { HoldScrollPositionContext } from '@/hooks/messages/useHoldScrollPosition';
import { useIncomingAnnouncement } from '@/hooks/messages/useIncomingAnnouncement';
import { useMarkRead } from '@/hooks/messages/useMarkRead';
import { useMessageListScroll } from '@/hooks/messages/useMessageListScroll';
import type { MessageNavigation } from '@/hooks/messages/useMessageNavigation';
import { pagingThreshold } from '@/hooks/messages/useScrollRequest';
import { useUserId } from '@/hooks/session/useUserServices';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import type { Conversation } from '@/services/api/generated';
import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';
import { getReadByAllAt, isReadOnly } from '@/utils/chats/conversationRules';
import { getMessageGrouping } from '@/utils/messages/messageGrouping';
import { isNotice } from '@/utils/messages/messageRules';
import { getSendState } from '@/utils/messages/sendState';

import { MessageRow } from '../MessageRow/MessageRow';
import { JumpButton } from './JumpButton';
import { useStyles } from './MessageList.styles';
import { PagingIndicator } from './PagingIndicator';

/** A message counts as displayed once about a line of it has stayed in view for a moment. */
const viewabilityConfig = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 200 };

interface MessageListProps {
  conversation: Conversation;
  navigation: MessageNavigation;
}

/** The keyboard lifts the top of the list out of view, so scrolling to the top closes it. */
function dismissKeyboardAtTop({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
  if (nativeEvent.contentOffset.y <= 0) {
    void KeyboardController.dismiss();
  }
}

/** Shows one range of history. Give it the range's key, so that another range starts a new list. */
export function MessageList({ conversation, navigation }: MessageListProps): ReactElement {
  const { messageWindow, unreadMarker, scrollRequest, scrollZone, showLatest } = navigation;
  const { messages, older, newer } = messageWindow;
  const styles = useStyles();
  const userId = useUserId();
  const { timezone } = useTimeContext();
  const listRef = useRef<FlashListRef<DisplayedMessage>>(null);

  // A row's day pill and name depend on its predecessor. The oldest message waits for the next
  // page, so that no row on screen changes its height when that page arrives.
  const isOldestHidden = older.hasMore && messages[0]?.id !== scrollRequest.messageId;
  const firstIndex = isOldestHidden ? 1 : 0;
  const rows = useMemo(() => messages.slice(firstIndex), [messages, firstIndex]);

  const lastMessage = messages.at(-1);
  const [initialLastMessageId] = useState(lastMessage?.id);
  const hasNewMessage = !newer.hasMore && lastMessage?.id !== initialLastMessageId;
  const newMessage = hasNewMessage ? lastMessage : undefined;
  useIncomingAnnouncement(newMessage);

  const { isReady, holdPosition, listProps } = useMessageListScroll(listRef, rows, navigation);
  useHighlightTimeout(navigation, isReady);
  const [displayedUntil, setDisplayedUntil] = useState<string>();
  useMarkRead(conversation.id, isReady ? displayedUntil : undefined);
  const readByAllAt = getReadByAllAt(conversation, userId);

  function handleViewableItems(tokens: ViewToken<DisplayedMessage | undefined>[]): void {
    setDisplayedUntil(tokens.findLast(({ item }) => item && !item.pending)?.item?.createdAt);
  }

  function renderRow(message: DisplayedMessage, index: number): ReactElement {
    const grouping = getMessageGrouping(message, messages[firstIndex + index - 1], timezone);
    const isFirstUnread = message.id === unreadMarker?.messageId;
    return (
      <MessageRow
        message={message}
        startsDay={grouping.startsDay}
        startsGroup={grouping.startsGroup || isFirstUnread}
        sendState={message.senderId === userId ? getSendState(message, readByAllAt) : undefined}
        unreadCount={isFirstUnread ? unreadMarker.count : undefined}
        showsSenders={conversation.kind !== 'direct'}
        isReadOnly={isReadOnly(conversation)}
        isHighlighted={message.id === navigation.highlightedMessageId}
        isNew={message === newMessage}
      />
    );
  }

  return (
    <View style={styles.list}>
      <HoldScrollPositionContext value={holdPosition}>
        <FlashList
          {...listProps}
          ref={listRef}
          testID="message-list"
          data={rows}
          renderItem={({ item, index }) => renderRow(item, index)}
          keyExtractor={(message) => message.id}
          getItemType={(message) => (isNotice(message) ? 'notice' : message.kind)}
          ListHeaderComponent={<PagingIndicator paging={older} label="earlier messages" />}
          ListHeaderComponentStyle={older.error ? undefined : styles.overlayHeader}
          ListFooterComponent={
            newer.hasMore ? <PagingIndicator paging={newer} label="newer messages" /> : null
          }
          onStartReached={older.loadMore}
          onStartReachedThreshold={pagingThreshold}
          onEndReached={newer.loadMore}
          onEndReachedThreshold={pagingThreshold}
          viewabilityConfig={viewabilityConfig}
          onViewableItemsChanged={({ viewableItems }) => handleViewableItems(viewableItems)}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          onScrollEndDrag={dismissKeyboardAtTop}
        />
      </HoldScrollPositionContext>
      {scrollZone !== 'bottom' && (
        <JumpButton conversationId={conversation.id} onPress={showLatest} />
      )}
    </View>
  );
}
