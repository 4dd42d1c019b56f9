import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useDevice } from '@/services/device/DeviceContext';
import { hasCommandType, type OutboxEntry } from '@/services/outbox/commands';
import { applyDocUpdate } from '@/utils/docs/docUpdates';

/** Reports whether a save was refused because its doc was deleted or has a newer version. */
export function isOutdatedSave(entry: OutboxEntry): entry is OutboxEntry<'updateDoc'> {
  return (
    hasCommandType(entry, 'updateDoc') &&
    entry.command.update.content !== undefined &&
    (entry.failure?.code === 'doc_changed' || entry.failure?.code === 'not_found')
  );
}

/** The ways to keep an outdated save, which would be refused again unchanged. */
export function RefusedSaveButtons({ entry }: { entry: OutboxEntry<'updateDoc'> }): ReactElement {
  const { clientId, command, failure } = entry;
  const { outbox } = useUserServices();
  const { createUuid } = useDevice();

  function sendAsNewDoc(): void {
    outbox.enqueueCommand({
      type: 'sendDoc',
      conversationId: command.conversationId,
      messageId: createUuid(),
      doc: applyDocUpdate({ ...command.doc, id: createUuid(), content: {} }, command.update),
    });
    outbox.discardEntry(clientId);
  }

  function replaceNewerVersion(): void {
    const update = { ...command.update, baseEditedAt: undefined };
    outbox.retryEntry(clientId, { ...command, update });
  }

  return (
    <>
      <Button label="Send as new" variant="tonal" size="small" onPress={sendAsNewDoc} />
      {failure?.code === 'doc_changed' && (
        <Button
          label="Replace with mine"
          variant="secondary"
          size="small"
          onPress={replaceNewerVersion}
        />
      )}
    </>
  );
}
