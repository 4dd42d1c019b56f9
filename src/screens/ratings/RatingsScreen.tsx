import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListStates } from '@/components/app/ListStates';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { PerformanceCards } from '@/components/ratings/PerformanceCards';
import { RatedTaskCard } from '@/components/ratings/RatedTaskCard';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useRatedTasks } from '@/hooks/ratings/useRatedTasks';
import { useRatingStatistics } from '@/hooks/ratings/useRatingStatistics';
import { useCurrentWorkspace } from '@/hooks/workspaces/useCurrentWorkspace';
import type { ScreenProps } from '@/navigation/routes';
import type { RatingDirection } from '@/services/api/generated';

import { useStyles } from './RatingsScreen.styles';

const directions: { value: RatingDirection; label: string }[] = [
  { value: 'received', label: 'Received' },
  { value: 'given', label: 'Given' },
];

const emptyTexts: Record<RatingDirection, { title: string; description: string }> = {
  received: {
    title: 'No ratings yet',
    description: 'When you complete a task, the person who sent it can rate your work.',
  },
  given: {
    title: 'Nothing rated yet',
    description: 'When a task you sent is completed, tap a star to rate it.',
  },
};

export function RatingsScreen({ navigation }: ScreenProps<'Ratings'>): ReactElement {
  const styles = useStyles();
  const workspaceName = useCurrentWorkspace()?.name;
  const [direction, setDirection] = useState<RatingDirection>('received');
  const ratedTasks = useRatedTasks(direction);
  const { data: statistics, refetch: refreshStatistics } = useRatingStatistics();

  return (
    <Screen
      header={
        <ScreenHeader title="Your ratings" subtitle={workspaceName} onBack={navigation.goBack} />
      }
    >
      <ConnectionBanner />
      <View role="radiogroup" aria-label="Ratings" style={styles.directions}>
        {directions.map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            isSelected={value === direction}
            onPress={() => setDirection(value)}
          />
        ))}
      </View>
      <ListStates
        list={ratedTasks}
        skeleton={<SkeletonList variant="cards" />}
        emptyState={
          <EmptyState illustration="ratings" {...emptyTexts[direction]}>
            <Button
              label="Go to tasks"
              onPress={() => navigation.popTo('Tabs', { screen: 'Tasks' })}
            />
          </EmptyState>
        }
      >
        <List
          key={direction}
          variant="cards"
          data={ratedTasks.items}
          keyExtractor={(task) => task.id}
          renderItem={({ item }) => <RatedTaskCard task={item} />}
          ListHeaderComponent={
            direction === 'received' && statistics ? (
              <View style={styles.listHeader}>
                <PerformanceCards statistics={statistics} />
                <SectionLabel>Latest first</SectionLabel>
              </View>
            ) : null
          }
          ListFooterComponent={
            <Text variant="footnote" color="textSecondary" align="center" style={styles.footer}>
              Each rating is seen only by the two people involved.
            </Text>
          }
          onRefresh={() => Promise.all([ratedTasks.refresh(), refreshStatistics()])}
          paging={ratedTasks}
        />
      </ListStates>
    </Screen>
  );
}
