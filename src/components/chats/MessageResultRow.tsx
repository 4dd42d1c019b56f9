import type { ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { HighlightedText } from '@/components/ui/HighlightedText';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { maxFontScale } from '@/design/textStyles';
import { useConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useOpenMessage } from '@/hooks/chats/useOpenMessage';
import { useSenderLabel } from '@/hooks/chats/useSenderLabel';
import { useMessagePreview } from '@/hooks/messages/useMessagePreview';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { MessageResult } from '@/utils/chats/messageResults';
import { buildExcerpt } from '@/utils/text/buildExcerpt';
import { formatChatListTime } from '@/utils/time/formatChatListTime';

import { ConversationAvatar } from './ConversationAvatar';
import { useStyles } from './MessageResultRow.styles';

interface MessageResultRowProps {
  result: MessageResult;
  query: string;
  /** What the avatar and the title show. */
  subject: 'conversation' | 'sender';
}

export function MessageResultRow({ result, query, subject }: MessageResultRowProps): ReactElement {
  const { message, conversation } = result;
  const styles = useStyles();
  const { getDisplayName } = useMembers();
  const getTitle = useConversationTitle();
  const getSenderLabel = useSenderLabel();
  const openMessage = useOpenMessage();
  const preview = useMessagePreview()(message);
  const time = formatChatListTime(message.createdAt, useTimeContext());
  const excerpt = buildExcerpt(preview.text, query);
  const title = subject === 'sender' ? getDisplayName(message.senderId) : getTitle(conversation);
  const prefix = subject === 'sender' ? '' : `${getSenderLabel(message.senderId)}: `;
  return (
    <Pressable
      aria-label={`${title}, ${prefix}${excerpt.text}`}
      accessibilityHint={time}
      feedback="highlight"
      onPress={() => {
        Keyboard.dismiss();
        openMessage(result);
      }}
      style={styles.row}
    >
      {subject === 'sender' ? (
        <MemberAvatar userId={message.senderId} />
      ) : (
        <ConversationAvatar conversation={conversation} />
      )}
      <View style={styles.labels}>
        <View style={styles.titleLine}>
          <Text weight="semibold" align="left" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Text
            variant="footnote"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {time}
          </Text>
        </View>
        <View style={styles.excerptLine}>
          {preview.icon && <Icon icon={preview.icon} size="xs" color="textSecondary" />}
          <Text variant="callout" color="textSecondary" numberOfLines={2} style={styles.excerpt}>
            {prefix}
            <HighlightedText {...excerpt} />
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
