import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useIsRatingEditable } from '@/hooks/ratings/useIsRatingEditable';
import { useRatingCommands } from '@/hooks/ratings/useRatingCommands';
import type { Rating, Task } from '@/services/api/generated';
import { formatScore, getScoreWord } from '@/utils/ratings/scores';

import { RateSheet } from './RateSheet';
import { ScoreLabel } from './ScoreLabel';
import { StarInput } from './StarInput';
import { minWidthForRowHint, useStyles } from './TaskRating.styles';

interface TaskRatingProps {
  task: Task;
  /** `panel` is for Task detail, `card` for a chat, and `row` for the feed and the task list. */
  variant: 'panel' | 'card' | 'row';
}

/** Shows one-tap stars while the user can rate `task`, then the final rating. */
export function TaskRating(props: TaskRatingProps): ReactElement | null {
  const { task, variant } = props;
  const styles = useStyles();
  const isEditable = useIsRatingEditable(task);
  if (isEditable) {
    return <OneTapRating {...props} />;
  }
  if (!task.rating) {
    return null;
  }
  if (variant === 'panel') {
    return <FinalRatingPanel taskId={task.id} rating={task.rating} />;
  }
  return (
    <View style={styles[variant]}>
      <ScoreLabel stars={task.rating.stars} style={variant === 'card' && styles.cardScore} />
    </View>
  );
}

function OneTapRating({ task, variant }: TaskRatingProps): ReactElement {
  const styles = useStyles();
  const { rateWithUndo } = useRatingCommands(task);
  const { width, fontScale } = useWindowDimensions();
  const hasRowHint = width / fontScale >= minWidthForRowHint;
  const value = task.rating?.stars ?? 0;
  const scoreWord = getScoreWord(value);
  const inputProps = { label: `Rate ${task.title}`, value, onChange: rateWithUndo };

  switch (variant) {
    case 'panel':
      return (
        <View style={[styles.panel, styles.editablePanel]}>
          <Text variant="callout" weight="semibold" align="center">
            {scoreWord ?? 'Rate this work'}
          </Text>
          <StarInput size="large" {...inputProps} />
        </View>
      );
    case 'card':
      return (
        <View style={styles.card}>
          <StarInput size="medium" {...inputProps} />
          <ScoreHint scoreWord={scoreWord} prompt="Tap a star to rate" />
        </View>
      );
    case 'row':
      return (
        <View style={styles.row}>
          <StarInput size="small" style={styles.rowStars} {...inputProps} />
          {hasRowHint && <ScoreHint scoreWord={scoreWord} prompt="Tap to rate" />}
        </View>
      );
  }
}

function ScoreHint({ scoreWord, prompt }: { scoreWord?: string; prompt: string }): ReactElement {
  return (
    <Text
      variant="footnote"
      weight={scoreWord ? 'semibold' : 'regular'}
      color={scoreWord ? 'text' : 'textSecondary'}
      align="center"
    >
      {scoreWord ?? prompt}
    </Text>
  );
}

function FinalRatingPanel({ taskId, rating }: { taskId: string; rating: Rating }): ReactElement {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Pressable
        aria-label={`Rated ${formatScore(rating.stars)}`}
        accessibilityHint={rating.comment}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.panel, styles.finalPanel]}
      >
        <View style={styles.finalContent}>
          <ScoreLabel stars={rating.stars} isProminent />
          {Boolean(rating.comment) && (
            <Text variant="callout" numberOfLines={2}>
              {rating.comment}
            </Text>
          )}
        </View>
        <Icon icon={ChevronRight} color="textSecondary" />
      </Pressable>
      <RateSheet taskId={taskId} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
