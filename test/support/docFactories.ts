import { randomUUID } from 'node:crypto';

import type { Doc, DocContent, DocUpdate, Message, Stroke } from '../../src/services/api/generated';
import { createWriteQuery, type TestUser } from './apiFactories';
import { conversationId, getTimestamp, partnerId } from './entityFactories';

/** Returns a horizontal line at `y`. */
export function buildStroke(y: number): Stroke {
  return {
    color: 'ink',
    width: 10,
    points: [
      [100, y],
      [900, y],
    ],
  };
}

export function buildDoc(content: DocContent, fields: Partial<Doc> = {}): Doc {
  return {
    id: 'doc',
    conversationId,
    messageId: 'message-1',
    kind: content.strokes ? 'whiteboard' : 'sheet',
    title: 'Plan',
    content,
    updatedBy: partnerId,
    editedAt: getTimestamp(1),
    updatedAt: getTimestamp(1),
    ...fields,
  };
}

export async function sendDoc(
  sender: TestUser,
  chatId: string,
  content: DocContent,
  title = 'Plan',
) {
  const { kind } = buildDoc(content);
  const { data } = await sender.api.sendMessage({
    path: { conversationId: chatId },
    query: createWriteQuery(),
    body: { id: randomUUID(), doc: { id: randomUUID(), kind, title, content } },
  });
  return data;
}

export async function updateDoc(editor: TestUser, message: Message, update: DocUpdate) {
  await editor.api.updateDoc({
    path: { docId: message.doc!.id },
    query: createWriteQuery(),
    body: update,
  });
}

export async function getDoc(viewer: TestUser, message: Message) {
  return (await viewer.api.getDoc({ path: { docId: message.doc!.id } })).data;
}
