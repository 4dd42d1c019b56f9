import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatBadgeCount } from '@/components/ui/formatBadgeCount';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { minRegularWidth } from '@/design/sizes';
import { maxFontScale } from '@/design/textStyles';
import { useHasLargeText, useScaledWindowSize } from '@/design/useScaledWindowSize';
import { useInitialTaskFilter } from '@/hooks/tasks/useInitialTaskFilter';
import { useCounts } from '@/hooks/workspaces/useCounts';
import { tabFilters, type TabFilter } from '@/utils/tasks/taskFilters';

import { useStyles } from './TaskFilterBar.styles';

const filterLabels: Record<TabFilter, string> = {
  sent: 'Sent',
  received: 'Received',
  in_progress: 'In progress',
  completed: 'Completed',
  canceled: 'Canceled',
};

interface TaskFilterBarProps {
  selectedFilter: TabFilter;
  onSelect: (filter: TabFilter) => void;
}

/** With large text the filters wrap, so that each stays one tap away. */
export function TaskFilterBar({ selectedFilter, onSelect }: TaskFilterBarProps): ReactElement {
  const styles = useStyles();
  const counts = useCounts();
  useInitialTaskFilter(counts);
  const hasLargeText = useHasLargeText();
  const isNarrow = useScaledWindowSize().width < minRegularWidth;

  return (
    <View role="radiogroup" aria-label="Filter" style={styles.bar}>
      {tabFilters.map((filter) => {
        const label = filterLabels[filter];
        const isSelected = filter === selectedFilter;
        return (
          <Pressable
            key={filter}
            role="radio"
            aria-checked={isSelected}
            aria-label={counts ? `${label}, ${formatBadgeCount(counts[filter])}` : label}
            onPress={() => onSelect(filter)}
            style={[
              styles.segment,
              !isNarrow && styles.regularSegment,
              hasLargeText && styles.wrappedSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <Text
              variant="title"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {counts ? formatBadgeCount(counts[filter]) : '–'}
            </Text>
            <Text
              variant="caption"
              weight="medium"
              color={isSelected ? 'onPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={maxFontScale.compact}
              style={isNarrow ? styles.narrowLabel : styles.regularLabel}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
