import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeOut, useReducedMotion } from 'react-native-reanimated';

import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { durationsMs } from '@/design/motion';
import { useMessageInteractions } from '@/hooks/messages/useMessageInteractions';
import { useUserId } from '@/hooks/session/useUserServices';
import type { DisplayedMessage } from '@/services/outbox/pending/pendingMessages';
import type { MessageGrouping } from '@/utils/messages/messageGrouping';
import { getAllowedActions, isNotice } from '@/utils/messages/messageRules';
import type { SendState } from '@/utils/messages/sendState';

import { Bubble } from './Bubble';
import { avatarSize, useStyles } from './MessageRow.styles';
import { DayPill, NoticePill } from './Pill';
import { ReactionChips } from './ReactionChips';
import { ReplySwipe } from './ReplySwipe';
import { SendFailure } from './SendFailure';
import { UnreadDivider } from './UnreadDivider';

// An entering animation would not run, because the list reuses a mounted row.
const fadeInStyle = {
  animationName: { from: { opacity: 0 }, to: { opacity: 1 } },
  animationDuration: durationsMs.normal,
};

/** Apart from `message`, every prop is a primitive, so a row renders only when it changes. */
interface MessageRowProps extends MessageGrouping {
  message: DisplayedMessage;
  /** Present for the user's own messages. */
  sendState: SendState | undefined;
  /** The count of the unread divider, if it is above this message. */
  unreadCount: number | undefined;
  /** Whether incoming messages have an avatar and a name. */
  showsSenders: boolean;
  isReadOnly: boolean;
  isHighlighted: boolean;
  /** The message was added while the list was open, and fades in. */
  isNew: boolean;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const { message, startsDay, startsGroup, unreadCount, isHighlighted, isNew } = props;
  const styles = useStyles();
  const fadeStyle = !useReducedMotion() && isNew ? fadeInStyle : undefined;

  return (
    <>
      {startsDay && <DayPill timestamp={message.createdAt} />}
      {unreadCount !== undefined && <UnreadDivider count={unreadCount} />}
      <View
        testID={isHighlighted ? 'highlighted-message' : undefined}
        style={[styles.row, startsGroup && !isNotice(message) && styles.groupStart]}
      >
        {isHighlighted && (
          <Animated.View exiting={FadeOut.duration(durationsMs.slow)} style={styles.highlight} />
        )}
        {isNotice(message) ? (
          <Animated.View style={fadeStyle}>
            <NoticePill message={message} />
          </Animated.View>
        ) : (
          <BubbleLine {...props} fadeStyle={fadeStyle} />
        )}
      </View>
    </>
  );
});

function BubbleLine(props: MessageRowProps & { fadeStyle?: typeof fadeInStyle }): ReactElement {
  const { message, sendState, startsGroup, showsSenders, isReadOnly, fadeStyle } = props;
  const styles = useStyles();
  const userId = useUserId();
  const { startReply } = useMessageInteractions();
  const allowed = getAllowedActions(message, { userId, isReadOnly });
  const isOutgoing = message.senderId === userId;
  const showsSender = showsSenders && !isOutgoing;

  return (
    <>
      <ReplySwipe
        isEnabled={allowed.reply}
        onReply={() => startReply(message)}
        contentStyle={fadeStyle}
      >
        <View style={[styles.line, isOutgoing && styles.outgoingLine]}>
          {showsSender && (
            <View style={styles.avatar}>
              {startsGroup && <MemberAvatar userId={message.senderId} size={avatarSize} />}
            </View>
          )}
          <Bubble
            message={message}
            sendState={sendState}
            hasTail={startsGroup}
            hasSenderName={showsSender && startsGroup}
            canReply={allowed.reply}
          />
        </View>
        {message.reactions.length > 0 && (
          <View style={[styles.line, isOutgoing && styles.outgoingLine]}>
            {showsSender && <View style={styles.avatar} />}
            <ReactionChips message={message} canReact={allowed.react} />
          </View>
        )}
      </ReplySwipe>
      <SendFailure message={message} />
    </>
  );
}
