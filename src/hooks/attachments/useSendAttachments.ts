import { useCallback } from 'react';

import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useDevice } from '@/services/device/DeviceContext';
import type { LocalFile, PickedFile } from '@/services/device/media/MediaServices';
import type { Command } from '@/services/outbox/commands';
import { selectConversationDraft, updateConversationDraft } from '@/services/session/drafts';
import type { UserServices } from '@/services/session/userServices';
import { getLimitMessage } from '@/utils/attachments/attachmentRules';
import { formatNameList } from '@/utils/text/names';

import { useFileErrorSnackbar } from './useFileErrorSnackbar';

const failureMessageDurationMs = 8000;

type MessageFields = Pick<Command<'sendAttachment'>, 'conversationId' | 'messageId' | 'kind'>;

/** Returns the reason if a limit blocks the file. */
async function enqueueFile(
  { files, outbox, drafts }: UserServices,
  fields: MessageFields,
  file: LocalFile,
): Promise<string | undefined> {
  const { conversationId, kind } = fields;
  const declaredLimitMessage = getLimitMessage(kind, file);
  if (declaredLimitMessage) {
    files.discardTemporary(file);
    return declaredLimitMessage;
  }
  const stored = await files.storeUnsent(file);
  // A cloud provider can declare no size, or a wrong one.
  const storedLimitMessage = getLimitMessage(kind, stored);
  if (storedLimitMessage) {
    files.deleteUnsent(stored.id);
    return storedLimitMessage;
  }
  const poster = file.poster && (await files.storeUnsent(file.poster));
  const attachment = { ...stored, posterAttachmentId: poster?.id };
  const { replyTo } = selectConversationDraft(drafts.getState(), conversationId);
  outbox.enqueueCommand({ type: 'sendAttachment', ...fields, attachment, poster, replyTo });
  updateConversationDraft(drafts, conversationId, { replyTo: undefined });
  return undefined;
}

/**
 * The returned function sends each selected file as a message, the first as the draft's reply.
 * It keeps its identity, and shows every failure itself.
 */
export function useSendAttachments(
  conversationId: string,
): (kind: MessageFields['kind'], selection: PickedFile[] | Promise<PickedFile[]>) => void {
  const services = useUserServices();
  const { crashReporter, createUuid, playHaptic } = useDevice();
  const { showSnackbar } = useSnackbar();
  const showFileError = useFileErrorSnackbar();

  return useCallback(
    (kind, selection) => {
      async function sendFile(file: LocalFile): Promise<void> {
        const fields = { conversationId, messageId: createUuid(), kind };
        const limitMessage = await enqueueFile(services, fields, file);
        if (limitMessage) {
          showSnackbar({ message: limitMessage, durationMs: failureMessageDurationMs });
        } else {
          playHaptic();
        }
      }

      async function sendSelection(): Promise<void> {
        const unreadableNames: string[] = [];
        for (const file of await selection) {
          if ('error' in file) {
            crashReporter.recordError(file.error);
            unreadableNames.push(`“${file.fileName}”`);
          } else {
            await sendFile(file).catch(showFileError);
          }
        }
        if (unreadableNames.length > 0) {
          const message = `Not sent: we couldn’t read ${formatNameList(unreadableNames)}.`;
          showSnackbar({ message, durationMs: failureMessageDurationMs });
        }
      }

      sendSelection().catch(showFileError);
    },
    [conversationId, services, crashReporter, createUuid, playHaptic, showSnackbar, showFileError],
  );
}
