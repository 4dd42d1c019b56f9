import type { Message } from '@/services/api/generated';
import type { Emitter } from '@/utils/createEmitter';

export type MessageReference = Pick<Message, 'id' | 'conversationId'>;

/** Content that has left the cache and must not remain anywhere else on the device. */
export type Purge = { conversationId: string } & (
  | { type: 'accessLost' }
  | { type: 'messageDeleted'; message: Message }
  /** The history was loaded anew, so catch-up will not report the deletion of other messages. */
  | { type: 'historyReplaced'; keptMessages: Message[] }
);

/** A purge of content that the user can no longer load. */
export type Removal = Exclude<Purge, { type: 'historyReplaced' }>;

export function isRemoval(purge: Purge): purge is Removal {
  return purge.type !== 'historyReplaced';
}

export function coversMessage(purge: Purge, message: MessageReference | null): boolean {
  if (message?.conversationId !== purge.conversationId) {
    return false;
  }
  switch (purge.type) {
    case 'accessLost':
      return true;
    case 'messageDeleted':
      return purge.message.id === message.id;
    case 'historyReplaced':
      return !purge.keptMessages.some(({ id }) => id === message.id);
  }
}

/** Resolves to `undefined` if the user loses access to the conversation before `response` arrives. */
export async function discardIfAccessLost<Response>(
  purges: Emitter<Purge>,
  conversationId: string | undefined,
  response: Promise<Response>,
): Promise<Response | undefined> {
  let isAccessLost = false;
  const unsubscribe = purges.subscribe((purge) => {
    isAccessLost ||= purge.type === 'accessLost' && purge.conversationId === conversationId;
  });
  const result = await response.finally(unsubscribe);
  return isAccessLost ? undefined : result;
}
