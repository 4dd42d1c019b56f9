import { useCallback } from 'react';

import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useDevice } from '@/services/device/DeviceContext';
import type { LocalFile } from '@/services/device/media/MediaServices';
import type { Command } from '@/services/outbox/commands';
import { selectConversationDraft, updateConversationDraft } from '@/services/session/drafts';
import type { UserServices } from '@/services/session/userServices';
import { getLimitMessage } from '@/utils/attachments/attachmentRules';

import { useFileErrorSnackbar } from './useFileErrorSnackbar';

const limitMessageDurationMs = 8000;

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
): (kind: MessageFields['kind'], selection: LocalFile[] | Promise<LocalFile[]>) => void {
  const services = useUserServices();
  const { createUuid, playHaptic } = useDevice();
  const { showSnackbar } = useSnackbar();
  const showFileError = useFileErrorSnackbar();

  return useCallback(
    (kind, selection) => {
      async function sendFile(file: LocalFile): Promise<void> {
        const fields = { conversationId, messageId: createUuid(), kind };
        const limitMessage = await enqueueFile(services, fields, file);
        if (limitMessage) {
          showSnackbar({ message: limitMessage, durationMs: limitMessageDurationMs });
        } else {
          playHaptic();
        }
      }

      async function sendSelection(): Promise<void> {
        for (const file of await selection) {
          await sendFile(file).catch(showFileError);
        }
      }

      sendSelection().catch(showFileError);
    },
    [conversationId, services, createUuid, playHaptic, showSnackbar, showFileError],
  );
}
