/** The position and the count of the unread divider. It stays while its messages are read. */
export interface UnreadMarker {
  messageId: string;
  count: number;
}

export interface UnreadState {
  /** The count at the last change, or `undefined` until the conversation's summary is known. */
  unreadCount?: number;
  marker?: UnreadMarker;
}

interface UnreadChange {
  unreadCount: number;
  firstUnreadMessageId?: string;
  /** The conversation is focused and the app is in the foreground. */
  isOnScreen: boolean;
}

/** Marks what the user missed: on opening, while away, or in a batch that a reconnect brought. */
export function applyUnreadChange(state: UnreadState, change: UnreadChange): UnreadState {
  const { unreadCount, firstUnreadMessageId: messageId, isOnScreen } = change;
  const isOpening = state.unreadCount === undefined;
  const isBatch = state.unreadCount === 0 && unreadCount > 1;
  const isMissed = isOpening || isBatch || !isOnScreen || messageId === state.marker?.messageId;
  const hasGrown = unreadCount > (state.unreadCount ?? 0);
  return {
    unreadCount,
    marker: messageId && isMissed && hasGrown ? { messageId, count: unreadCount } : state.marker,
  };
}
