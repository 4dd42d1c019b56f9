import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import {
  useConversationMenuItems,
  type ConversationMenuItem,
} from '@/hooks/chats/useConversationMenuItems';
import { useStackNavigation } from '@/navigation/routes';
import { useDevice } from '@/services/device/DeviceContext';

import { ConversationRow } from './ConversationRow';
import { useStyles } from './SwipeableConversationRow.styles';

const swipeThresholdDp = 80;
/** Larger than the library's default, so that a diagonal scroll does not start a swipe. */
const dragOffsetDp = 20;

interface SwipePanelProps {
  variant: 'mute' | 'archive';
  item: ConversationMenuItem;
}

function SwipePanel({ variant, item }: SwipePanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.panel, styles[variant]]}>
      <Icon icon={item.icon} color="onPrimary" />
      <Text
        variant="footnote"
        weight="semibold"
        color="onPrimary"
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {item.label}
      </Text>
    </View>
  );
}

interface SwipeableConversationRowProps {
  conversationId: string;
  onOpenMenu: (conversationId: string) => void;
}

/** A swipe to the right toggles mute, and one to the left toggles archive. */
export const SwipeableConversationRow = memo(function SwipeableConversationRow({
  conversationId,
  onOpenMenu,
}: SwipeableConversationRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { playHaptic } = useDevice();
  const [muteItem, archiveItem] = useConversationMenuItems(conversationId);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const isSwipingRef = useRef(false);

  // FlashList reuses the row for another conversation, which must not inherit its offset.
  useLayoutEffect(() => {
    if (isSwipingRef.current) {
      isSwipingRef.current = false;
      swipeableRef.current?.reset();
    }
  }, [conversationId]);

  function performSwipeAction(direction: SwipeDirection): void {
    const item = direction === SwipeDirection.RIGHT ? muteItem : archiveItem;
    swipeableRef.current?.close();
    playHaptic();
    item.onPress();
  }

  function openConversation(): void {
    if (!isSwipingRef.current) {
      navigation.navigate('Conversation', { conversationId });
    }
  }

  function openMenu(): void {
    playHaptic();
    onOpenMenu(conversationId);
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={swipeThresholdDp}
      rightThreshold={swipeThresholdDp}
      dragOffsetFromLeftEdge={dragOffsetDp}
      dragOffsetFromRightEdge={dragOffsetDp}
      overshootLeft={false}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      renderLeftActions={() => <SwipePanel variant="mute" item={muteItem} />}
      renderRightActions={() => <SwipePanel variant="archive" item={archiveItem} />}
      onSwipeableOpenStartDrag={() => {
        isSwipingRef.current = true;
      }}
      onSwipeableClose={() => {
        isSwipingRef.current = false;
      }}
      onSwipeableWillOpen={performSwipeAction}
    >
      <ConversationRow
        conversationId={conversationId}
        onPress={openConversation}
        onLongPress={openMenu}
        accessibilityActions={[{ name: 'longpress', label: 'Chat options' }]}
        onAccessibilityAction={openMenu}
      />
    </Swipeable>
  );
});
