import { useRef, type ReactElement } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { View } from 'react-native';

import { HighlightedInput } from '@/components/composer/HighlightedInput';
import { CharacterCounter } from '@/components/ui/CharacterCounter';
import { FieldError } from '@/components/ui/FieldError';
import type { TextInputHandle } from '@/components/ui/TextInput';
import { spacing } from '@/design/spacing';
import type { ResolvedTask, TaskForm } from '@/utils/taskDraft/TaskDraft';
import { setFormTitle } from '@/utils/taskDraft/taskForm';
import { countCodePoints } from '@/utils/text/codePoints';
import { LIMITS } from '@/utils/text/limits';

import { useStyles } from './TaskTextFields.styles';

/** The counter appears when the text reaches this share of its limit. */
const counterThreshold = 0.85;

interface TaskTextFieldsProps {
  form: TaskForm;
  /** The task that `form` describes. */
  task: ResolvedTask;
  errors: FieldErrors<TaskForm>;
  autoFocus: boolean;
  onChange: (changes: Partial<TaskForm>) => void;
}

export function TaskTextFields({
  form,
  task,
  errors,
  autoFocus,
  onChange,
}: TaskTextFieldsProps): ReactElement {
  const styles = useStyles();
  const descriptionRef = useRef<TextInputHandle>(null);
  return (
    <View style={styles.fields}>
      <HighlightedInput
        autoFocus={autoFocus}
        variant="headline"
        aria-label="Task title"
        placeholder="Task title"
        enterKeyHint="next"
        submitBehavior="submit"
        value={form.title}
        highlights={task.deadlineRange ? [task.deadlineRange] : []}
        paddingVertical={spacing.sm}
        maxHeight={170}
        onChangeText={(text) => onChange(setFormTitle(form, text))}
        onSubmitEditing={() => descriptionRef.current?.focus()}
      />
      <LengthCounter text={task.title} limit={LIMITS.maxTaskTitleLength} />
      <FieldError message={errors.title?.message} style={styles.error} />
      <HighlightedInput
        ref={descriptionRef}
        aria-label="Description"
        placeholder="Add a description"
        value={form.description}
        paddingVertical={0}
        maxHeight={121}
        onChangeText={(description) => onChange({ description })}
        style={styles.description}
      />
      <LengthCounter text={task.description} limit={LIMITS.maxTaskDescriptionLength} />
      <FieldError message={errors.description?.message} style={styles.error} />
    </View>
  );
}

function LengthCounter({ text, limit }: { text: string; limit: number }): ReactElement | null {
  const isNearLimit = countCodePoints(text) >= limit * counterThreshold;
  return isNearLimit ? <CharacterCounter text={text} limit={limit} /> : null;
}
