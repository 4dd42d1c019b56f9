import type { ReactElement } from 'react';
import { View } from 'react-native';

import { isOutdatedSave, RefusedSaveButtons } from '@/components/docs/RefusedSaveButtons';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useTask } from '@/hooks/tasks/useTask';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import { useCopyText } from '@/hooks/useCopyText';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useWorkspaceId } from '@/hooks/workspaces/useWorkspaceId';
import { failureMessages } from '@/services/api/errorMessages';
import { isRefusal } from '@/services/api/requestFailure';
import { getTypedText } from '@/services/outbox/commandRules';
import type { OutboxEntry } from '@/services/outbox/commands';
import { convertBodyToPlainText } from '@/utils/mentions/messageBody';

import { commandLabels } from './commandLabels';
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

function FailedEntry({ entry }: { entry: OutboxEntry }): ReactElement {
  const { clientId, command, failure } = entry;
  const styles = useStyles();
  const { outbox } = useUserServices();
  const copyText = useCopyText();
  const { getDisplayName } = useMembers();
  const typedText = convertBodyToPlainText(getTypedText(command), getDisplayName);

  return (
    <View style={styles.entry}>
      <Text variant="footnote" weight="semibold" color="textSecondary">
        {commandLabels[command.type]}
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
        <Button
          label="Delete"
          variant="secondary"
          size="small"
          onPress={() => outbox.discardEntry(clientId)}
        />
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
