import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { MenuSheet } from '@/components/ui/Sheet/MenuSheet';
import { useGroupActions } from '@/hooks/chats/useGroupActions';
import { useOpenDirectChat } from '@/hooks/chats/useOpenDirectChat';
import { useUserId } from '@/hooks/session/useUserServices';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Conversation } from '@/services/api/generated';
import { canRemoveParticipants } from '@/utils/chats/groupRules';
import { getFirstName } from '@/utils/text/names';

interface ParticipantSheetsProps {
  group: Conversation;
  /** The participant whose menu is open. */
  selectedUserId: string | undefined;
  onClose: () => void;
}

/** The menu of another participant, and the confirmation of their removal. */
export function ParticipantSheets({
  group,
  selectedUserId,
  onClose,
}: ParticipantSheetsProps): ReactElement {
  const { getMember, getDisplayName } = useMembers();
  const canRemove = canRemoveParticipants(group, getMember(useUserId()));
  const openDirectChat = useOpenDirectChat();
  const { openTaskComposer } = useTaskComposer();
  const { removeParticipant } = useGroupActions(group.id);
  const [removalUserId, setRemovalUserId] = useState<string>();
  return (
    <>
      {selectedUserId && (
        <MenuSheet
          isOpen
          onClose={onClose}
          title={getDisplayName(selectedUserId)}
          items={[
            {
              label: `Message ${getFirstName(getDisplayName(selectedUserId))}`,
              icon: MessageCircle,
              onPress: () => openDirectChat(selectedUserId),
            },
            {
              label: 'Assign task',
              icon: SquareCheckBig,
              onPress: () => openTaskComposer({ assigneeId: selectedUserId }),
            },
            canRemove && {
              label: 'Remove from group',
              icon: UserMinus,
              isDestructive: true,
              onPress: () => setRemovalUserId(selectedUserId),
            },
          ]}
        />
      )}
      {removalUserId && (
        <ConfirmationSheet
          isOpen
          onClose={() => setRemovalUserId(undefined)}
          icon={UserMinus}
          title={`Remove ${getDisplayName(removalUserId)}?`}
          description={`They lose access to ${group.name} at once. Their messages stay.`}
          confirmLabel="Remove"
          isDestructive
          onConfirm={() => {
            setRemovalUserId(undefined);
            removeParticipant(removalUserId);
          }}
        />
      )}
    </>
  );
}
