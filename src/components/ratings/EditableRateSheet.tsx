import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useSaveCommentDraft } from '@/hooks/ratings/useCommentDraft';
import { useRatingForm } from '@/hooks/ratings/useRatingForm';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Task } from '@/services/api/generated';
import type { RatingValues } from '@/utils/ratings/ratingSchema';
import { getScoreWord } from '@/utils/ratings/scores';
import { LIMITS } from '@/utils/text/limits';
import { getFirstName } from '@/utils/text/names';

import { useStyles } from './RateSheet.styles';
import { RateSheetHeading } from './RateSheetHeading';
import { StarInput } from './StarInput';

interface EditableRateSheetProps {
  task: Task;
  onClose: () => void;
}

export function EditableRateSheet({ task, onClose }: EditableRateSheetProps): ReactElement {
  const form = useRatingForm(task, onClose);
  const assigneeName = getFirstName(useMembers().getDisplayName(task.assigneeId));
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <>
      <Sheet isOpen onClose={form.requestClose} label="Rate this work">
        {/* Without the heading, the comment and the button fit above a small phone's keyboard. */}
        {!isKeyboardVisible && (
          <RateSheetHeading
            task={task}
            userId={task.assigneeId}
            title={`How did ${assigneeName} do?`}
          />
        )}
        <StarsField task={task} control={form.control} />
        <CommentField task={task} control={form.control} />
        <Button label="Send rating" size="large" onPress={form.submitForm} />
        <Text variant="footnote" color="textSecondary" align="center">
          {`Only you and ${assigneeName} see it. It can’t be changed later.`}
        </Text>
      </Sheet>
      <ConfirmationSheet
        isOpen={form.isConfirmingClose}
        onClose={form.cancelClose}
        icon={MessageSquareText}
        title="Send your comment too?"
        description="It can’t be added once the stars are sent."
        confirmLabel="Send with comment"
        cancelLabel="Keep writing"
        onConfirm={form.submitForm}
      >
        <Button
          label="Send stars only"
          variant="secondary"
          size="large"
          onPress={form.submitStarsOnly}
        />
      </ConfirmationSheet>
    </>
  );
}

interface FieldProps {
  task: Task;
  control: Control<RatingValues>;
}

function StarsField({ task, control }: FieldProps): ReactElement {
  const styles = useStyles();
  const { field, fieldState } = useController({ control, name: 'stars' });
  const error = fieldState.error?.message;
  useAnnouncement(error);
  return (
    <View style={styles.score}>
      <StarInput
        label={`Rate ${task.title}`}
        size="extraLarge"
        value={field.value}
        onChange={field.onChange}
      />
      <Text role={error ? 'alert' : undefined} weight="semibold" color={error ? 'danger' : 'text'}>
        {error ?? getScoreWord(field.value) ?? 'Tap a star'}
      </Text>
    </View>
  );
}

function CommentField({ task, control }: FieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'comment' });
  const saveCommentDraft = useSaveCommentDraft(task.id);
  return (
    <TextField
      multiline
      label="Comment"
      placeholder="Add a comment (optional)"
      characterLimit={LIMITS.maxRatingCommentLength}
      error={fieldState.error?.message}
      value={field.value}
      onChangeText={(comment) => {
        field.onChange(comment);
        saveCommentDraft(comment);
      }}
    />
  );
}
