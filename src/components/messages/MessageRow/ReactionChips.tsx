import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { getHitSlop } from '@/design/sizes';
import { useMessageCommands } from '@/hooks/messages/useMessageCommands';
import { useMessageInteractions } from '@/hooks/messages/useMessageInteractions';
import { useUserId } from '@/hooks/session/useUserServices';
import type { Message } from '@/services/api/generated';
import { formatCount } from '@/utils/text/formatCount';

import { reactionChipHeight, useStyles } from './ReactionChips.styles';

const hitSlop = { top: getHitSlop(reactionChipHeight), bottom: getHitSlop(reactionChipHeight) };

interface ReactionChipsProps {
  message: Message;
  canReact: boolean;
}

/** A tap adds or removes the user's reaction. A long press lists who reacted. */
export function ReactionChips({ message, canReact }: ReactionChipsProps): ReactElement {
  const styles = useStyles();
  const userId = useUserId();
  const { openSheet } = useMessageInteractions();
  const { toggleReaction } = useMessageCommands(message);

  function showReactions(): void {
    openSheet('reactions', message.id);
  }

  return (
    <View style={styles.chips}>
      {message.reactions.map(({ emoji, userIds }) => {
        const isSelected = userIds.includes(userId);
        return (
          <Pressable
            key={emoji}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${emoji} ${formatCount(userIds.length, 'reaction')}`}
            hitSlop={hitSlop}
            onPress={canReact ? () => toggleReaction(emoji) : showReactions}
            onLongPress={showReactions}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <Text variant="footnote">{emoji}</Text>
            <Text variant="footnote" weight="semibold" color={isSelected ? 'primaryText' : 'text'}>
              {userIds.length}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
