import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { MentionCandidate } from '@/utils/mentions/MentionDraft';
import { formatCount } from '@/utils/text/formatCount';
import { formatLocalTime } from '@/utils/time/formatTime';

import { enteringAnimation } from './enteringAnimation';
import { getMaxListHeight, useStyles } from './MentionSuggestionList.styles';

interface MentionSuggestionListProps {
  suggestions: MentionCandidate[];
  isCompact: boolean;
  onSelect: (candidate: MentionCandidate) => void;
}

export function MentionSuggestionList({
  suggestions,
  isCompact,
  onSelect,
}: MentionSuggestionListProps): ReactElement | null {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { getMember } = useMembers();
  const timeContext = useTimeContext();
  const isEmpty = suggestions.length === 0;
  useAnnouncement(isEmpty ? null : formatCount(suggestions.length, 'suggestion'));

  if (isEmpty) {
    return null;
  }
  return (
    <Animated.View entering={enteringAnimation} style={styles.card}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        style={[styles.list, { maxHeight: getMaxListHeight(isCompact, fontScale) }]}
      >
        {suggestions.map((candidate) => (
          <Pressable
            key={candidate.id}
            aria-label={`Mention ${candidate.displayName}`}
            feedback="highlight"
            onPress={() => onSelect(candidate)}
            style={styles.row}
          >
            <MemberAvatar userId={candidate.id} size={34} />
            <View style={styles.labels}>
              <Text variant="callout" weight="semibold" numberOfLines={1}>
                {candidate.displayName}
              </Text>
              <Text variant="footnote" color="textSecondary" numberOfLines={1}>
                {formatLocalTime(getMember(candidate.id).timezone, timeContext)}
              </Text>
            </View>
          </Pressable>
        ))}
      </ScrollView>
    </Animated.View>
  );
}
