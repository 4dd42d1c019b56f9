import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useCopyText } from '@/hooks/useCopyText';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { failureMessages } from '@/services/api/errorMessages';
import { getTypedText } from '@/services/outbox/commandRules';
import type { OutboxEntry } from '@/services/outbox/commands';
import { convertBodyToPlainText } from '@/utils/mentions/messageBody';

import { commandLabels } from './commandLabels';
import { useStyles } from './FailedEntrySheet.styles';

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
      {typedText !== '' && <Text numberOfLines={4}>{typedText}</Text>}
      <Text variant="footnote" color="danger">
        {failure && failureMessages[failure.code]}
      </Text>
      <View style={styles.actions}>
        <Button
          label="Retry"
          variant="tonal"
          size="small"
          onPress={() => outbox.retryEntry(clientId)}
        />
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
