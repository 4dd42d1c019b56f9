import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useCommentDraft, useSaveCommentDraft } from '@/hooks/ratings/useCommentDraft';
import { useUserId } from '@/hooks/session/useUserServices';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useCopyText } from '@/hooks/useCopyText';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Rating, Task } from '@/services/api/generated';
import { formatScore, getScoreWord } from '@/utils/ratings/scores';
import { getFirstName } from '@/utils/text/names';
import { formatDateTime } from '@/utils/time/formatDate';

import { useStyles } from './RateSheet.styles';
import { RateSheetHeading } from './RateSheetHeading';
import { StarDisplay } from './StarDisplay';

interface ReadOnlyRateSheetProps {
  task: Task;
  rating: Rating;
  onClose: () => void;
}

export function ReadOnlyRateSheet({ task, rating, onClose }: ReadOnlyRateSheetProps): ReactElement {
  const styles = useStyles();
  const timeContext = useTimeContext();
  const isRater = rating.raterId === useUserId();
  const otherUserId = isRater ? task.assigneeId : rating.raterId;
  const otherName = getFirstName(useMembers().getDisplayName(otherUserId));
  return (
    <Sheet isOpen onClose={onClose} label="Rating">
      <RateSheetHeading
        task={task}
        userId={otherUserId}
        title={isRater ? `You rated ${otherName}’s work` : `${otherName} rated your work`}
      />
      <View
        accessible
        role="img"
        aria-label={`Rated ${formatScore(rating.stars)}`}
        style={styles.score}
      >
        <StarDisplay value={rating.stars} size={36} />
        <Text weight="semibold">{getScoreWord(rating.stars)}</Text>
      </View>
      {Boolean(rating.comment) && (
        <View style={styles.comment}>
          <Text selectable>{rating.comment}</Text>
        </View>
      )}
      <UnsentComment taskId={task.id} />
      <Button label="Done" variant="secondary" size="large" onPress={onClose} />
      <Text variant="footnote" color="textSecondary" align="center">
        {`${formatDateTime(rating.createdAt, timeContext)} · Only you and ${otherName} see it.`}
      </Text>
    </Sheet>
  );
}

/** The comment that was being typed when a restart or another device made the rating final. */
function UnsentComment({ taskId }: { taskId: string }): ReactElement | null {
  const styles = useStyles();
  const copyText = useCopyText();
  const draft = useCommentDraft(taskId);
  const saveCommentDraft = useSaveCommentDraft(taskId);

  if (!draft) {
    return null;
  }
  return (
    <View style={styles.comment}>
      <Text variant="footnote" weight="semibold" color="textSecondary">
        The rating was sent without this comment
      </Text>
      <Text>{draft}</Text>
      <View style={styles.draftActions}>
        <Button
          label="Copy text"
          variant="secondary"
          size="small"
          onPress={() => copyText(draft)}
        />
        <Button
          label="Delete"
          aria-label="Delete comment"
          variant="secondary"
          size="small"
          onPress={() => saveCommentDraft('')}
        />
      </View>
    </View>
  );
}
