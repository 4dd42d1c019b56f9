import { useState, type ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ErrorState } from '@/components/app/ErrorState';
import { EmptyState } from '@/components/ui/EmptyState';
import type { RequestState } from '@/hooks/cache/requestState';
import type { MessageNavigation } from '@/hooks/messages/useMessageNavigation';
import type { Conversation } from '@/services/api/generated';

import { MessageList } from './MessageList';
import { useStyles } from './MessageList.styles';
import { MessageListSkeleton } from './MessageListSkeleton';

interface MessageListStatesProps {
  conversation: Conversation | undefined;
  request: RequestState;
  navigation: MessageNavigation;
}

/** Shows the messages, or else the conversation's loading, error or empty state. */
export function MessageListStates(props: MessageListStatesProps): ReactElement {
  const { conversation, request, navigation } = props;
  const { messages, rangeKey, isLoaded, isAnchorLoading } = navigation.messageWindow;
  const styles = useStyles();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  // Undoes half of the keyboard's lift, which centers the state in the area that stays visible.
  const centeringStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -keyboardOffset.value / 2 }],
  }));

  // Cached messages show at once. A first load also waits for the page that it opens at.
  const [isFirstLoad, setIsFirstLoad] = useState(!isLoaded);
  if (isFirstLoad && isLoaded && !isAnchorLoading) {
    setIsFirstLoad(false);
  }

  const hasUnsentMessage = messages.at(-1)?.pending !== undefined;
  if (conversation && messages.length > 0 && (!isFirstLoad || hasUnsentMessage)) {
    return <MessageList key={rangeKey} conversation={conversation} navigation={navigation} />;
  }
  const isEmpty = conversation && isLoaded && !isFirstLoad;
  if (!isEmpty && !request.error) {
    return <MessageListSkeleton />;
  }
  return (
    <Animated.View style={[styles.list, centeringStyle]}>
      {isEmpty ? (
        <EmptyState
          illustration="chats"
          title="No messages yet"
          description="Say hello, or tap the task button to hand over some work."
        />
      ) : (
        <ErrorState error={request.error} onRetry={request.retry} />
      )}
    </Animated.View>
  );
}
