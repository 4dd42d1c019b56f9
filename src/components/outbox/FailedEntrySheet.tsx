import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { isOutdatedSave, RefusedSaveButtons } from '@/components/docs/RefusedSaveButtons';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useUnsentEntries } from '@/hooks/outbox/useUnsentEntries';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useTask } from '@/hooks/tasks/useTask';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import { useCopyText } from '@/hooks/useCopyText';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import { failureMessages } from '@/services/api/errorMessages';
import { isRefusal } from '@/services/api/requestFailure';
import { dependsOnCommand, getTypedText } from '@/services/outbox/commandRules';
import type { OutboxEntry } from '@/services/outbox/commands';
import { convertBodyToPlainText } from '@/utils/mentions/messageBody';
import { formatCount } from '@/utils/text/formatCount';

import { getCommandLabel } from './commandLabels';
import { useStyles } from './FailedEntrySheet.styles';

/** A refused task would be refused again unchanged, so it opens in the Task composer. */
function ResendButton({ entry }: { entry: OutboxEntry }): ReactElement {
  const { clientId, command, failure } = entry;
  const { outbox } = useUserServices();
  const { openTaskEditor } = useTaskComposer();
  const task = useTask(command.type === 'createTask' && isRefusal(failure) ? command.task.id : '');
  const action =
    task?.workspaceId === useWorkspaceId()
      ? { label: 'Edit and resend', onPress: () => openTaskEditor(task) }
      : { label: 'Retry', onPress: () => outbox.retryEntry(clientId) };
  return <Button variant="tonal" size="small" {...action} />;
}

/** Asks first if `entry` creates a chat or doc with queued commands, which this sheet does not list. */
function DeleteButton({ entry }: { entry: OutboxEntry }): ReactElement {
  const { outbox } = useUserServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const dependentCount = useUnsentEntries().filter(
    ({ clientId, command }) =>
      clientId !== entry.clientId && dependsOnCommand(command, entry.command),
  ).length;

  function discardEntry(): void {
    outbox.discardEntry(entry.clientId);
  }

  return (
    <>
      <Button
        label={entry.command.type === 'updateDoc' ? 'Discard my changes' : 'Delete'}
        variant="secondary"
        size="small"
        onPress={dependentCount > 0 ? () => setIsConfirming(true) : discardEntry}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={Trash}
        title="Delete everything in it?"
        description={`${formatCount(dependentCount, 'unsent item')} will be lost with it.`}
        confirmLabel="Delete all"
        cancelLabel="Keep"
        isDestructive
        onConfirm={discardEntry}
      />
    </>
  );
}

function FailedEntry({ entry }: { entry: OutboxEntry }): ReactElement {
  const { command, failure } = entry;
  const styles = useStyles();
  const copyText = useCopyText();
  const { getDisplayName } = useMembers();
  const typedText = convertBodyToPlainText(getTypedText(command), getDisplayName);

  return (
    <View style={styles.entry}>
      <Text variant="footnote" weight="semibold" color="textSecondary">
        {getCommandLabel(command)}
      </Text>
      {'doc' in command && <Text weight="semibold">{command.doc.title}</Text>}
      {typedText !== '' && <Text numberOfLines={4}>{typedText}</Text>}
      {command.type === 'sendAttachment' && (
        <Text numberOfLines={2}>{command.attachment.fileName}</Text>
      )}
      <Text variant="footnote" color="danger">
        {failure && failureMessages[failure.code]}
      </Text>
      <View style={styles.actions}>
        {isOutdatedSave(entry) ? (
          <RefusedSaveButtons entry={entry} />
        ) : (
          <ResendButton entry={entry} />
        )}
        {typedText !== '' && (
          <Button
            label="Copy text"
            variant="secondary"
            size="small"
            onPress={() => copyText(typedText)}
          />
        )}
        <DeleteButton entry={entry} />
      </View>
    </View>
  );
}

export function FailedEntrySheet({
  entries,
  ...visibilityProps
}: SheetVisibilityProps & { entries: OutboxEntry[] }): ReactElement {
  return (
    <Sheet title="Not sent" {...visibilityProps}>
      {entries.map((entry) => (
        <FailedEntry key={entry.clientId} entry={entry} />
      ))}
    </Sheet>
  );
}
