import { useUserServices } from '@/hooks/session/useUserServices';

interface GroupActions {
  renameGroup: (name: string) => void;
  addParticipants: (userIds: string[]) => void;
  /** With the user's own id, this leaves the group. */
  removeParticipant: (userId: string) => void;
}

export function useGroupActions(conversationId: string): GroupActions {
  const { outbox } = useUserServices();
  return {
    renameGroup: (name) => outbox.enqueueCommand({ type: 'renameGroup', conversationId, name }),
    addParticipants: (userIds) =>
      outbox.enqueueCommand({ type: 'addParticipants', conversationId, userIds }),
    removeParticipant: (userId) =>
      outbox.enqueueCommand({ type: 'removeParticipant', conversationId, userId }),
  };
}
