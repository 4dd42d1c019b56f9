import type { Doc, DocKind, DocReference, DocRequest, Message } from '@/services/api/generated';

export type DocMessage = Message & { kind: DocKind; doc: DocReference };

export function hasDoc<Source extends Message>(message: Source): message is Source & DocMessage {
  return message.doc !== undefined;
}

/** Returns the doc as the server stores it when its message is posted. */
export function buildFirstVersion(
  request: DocRequest,
  message: Pick<Message, 'id' | 'conversationId' | 'senderId' | 'createdAt'>,
): Doc {
  return {
    ...request,
    conversationId: message.conversationId,
    messageId: message.id,
    updatedBy: message.senderId,
    editedAt: message.createdAt,
    updatedAt: message.createdAt,
  };
}
