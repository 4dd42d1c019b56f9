import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { ConversationFilter, Counts } from '@/services/api/generated';

import { useStyles } from './ChatFilterChips.styles';

export type ChatFilter = Exclude<ConversationFilter, 'archived'>;

interface ChatFilterChipsProps {
  selectedFilter: ChatFilter;
  counts: Counts | undefined;
  onSelect: (filter: ChatFilter) => void;
}

export function ChatFilterChips({
  selectedFilter,
  counts,
  onSelect,
}: ChatFilterChipsProps): ReactElement {
  const styles = useStyles();
  const chips: { filter: ChatFilter; label: string; count?: number }[] = [
    { filter: 'all', label: 'All' },
    { filter: 'unread', label: 'Unread', count: counts?.unreadChats },
    { filter: 'groups', label: 'Groups', count: counts?.groupChats },
  ];
  return (
    <View role="radiogroup" aria-label="Filter chats" style={styles.chips}>
      {chips.map(({ filter, label, count }) => (
        <Chip
          key={filter}
          label={label}
          count={count || undefined}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </View>
  );
}
