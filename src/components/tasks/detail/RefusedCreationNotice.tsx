import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import { useUserServices } from '@/hooks/session/useUserServices';
import type { RefusedCreation } from '@/hooks/tasks/useTask';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import { useStackNavigation } from '@/navigation/routes';
import { failureMessages } from '@/services/api/errorMessages';
import type { Task } from '@/services/api/generated';

import { IconLabel } from '../IconLabel';
import { ButtonRow, RowButton } from './ButtonRow';
import { useStyles } from './RefusedCreationNotice.styles';

interface RefusedCreationNoticeProps {
  task: Task;
  refusal: RefusedCreation;
}

/** Says why the server refused a new task. Its queued messages wait until it is repaired. */
export function RefusedCreationNotice({ task, refusal }: RefusedCreationNoticeProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { outbox } = useUserServices();
  const { openTaskEditor } = useTaskComposer();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function deleteTask(): void {
    navigation.goBack();
    outbox.discardEntry(refusal.clientId);
  }

  return (
    <>
      <View accessible role="alert" style={styles.notice}>
        <IconLabel icon={CircleAlert} text="This task was not sent" isAlert />
        <Text variant="callout" maxFontSizeMultiplier={maxFontScale.compact}>
          {failureMessages[refusal.code]}
        </Text>
      </View>
      <ButtonRow>
        <RowButton
          label="Delete"
          aria-label="Delete task"
          variant="secondary"
          onPress={() => setIsConfirmingDeletion(true)}
        />
        <RowButton
          label={refusal.code === 'deadline_in_past' ? 'Pick a new deadline' : 'Edit and resend'}
          onPress={() => openTaskEditor(task)}
        />
      </ButtonRow>
      <ConfirmationSheet
        isOpen={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        icon={Trash}
        title="Delete this task?"
        description={`“${task.title}” and the messages in its chat were never sent, and will be lost.`}
        confirmLabel="Delete task"
        cancelLabel="Keep task"
        isDestructive
        onConfirm={deleteTask}
      />
    </>
  );
}
