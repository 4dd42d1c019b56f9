import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { PromptSheet } from '@/components/ui/Sheet/PromptSheet';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { MemberChecklistSheet } from '@/components/workspaces/MemberChecklistSheet';
import { MemberSearchList } from '@/components/workspaces/MemberSearchList';
import { useGroupActions } from '@/hooks/chats/useGroupActions';
import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useStackNavigation } from '@/navigation/routes';
import type { Conversation } from '@/services/api/generated';
import { groupLimitMessage } from '@/utils/chats/groupRules';
import { LIMITS } from '@/utils/text/limits';

export type GroupSheetName = 'rename' | 'add' | 'search' | 'leave';

interface GroupSheetsProps {
  group: Conversation;
  openSheet: GroupSheetName | undefined;
  onClose: () => void;
  onSelectParticipant: (userId: string) => void;
}

export function GroupSheets({
  group,
  openSheet,
  onClose,
  onSelectParticipant,
}: GroupSheetsProps): ReactElement {
  const navigation = useStackNavigation();
  const userId = useUserId();
  const { activeMembers } = useMembers();
  const { renameGroup, addParticipants, removeParticipant } = useGroupActions(group.id);
  const participantIds = new Set(group.participants.map((participant) => participant.userId));
  const nonParticipantIds = activeMembers
    .map((member) => member.userId)
    .filter((memberId) => !participantIds.has(memberId));

  function submitName(name: string): void {
    onClose();
    if (name !== group.name) {
      renameGroup(name);
    }
  }

  function leaveGroup(): void {
    onClose();
    navigation.popTo('Tabs', { screen: 'Chats' });
    removeParticipant(userId);
  }

  return (
    <>
      <PromptSheet
        isOpen={openSheet === 'rename'}
        onClose={onClose}
        title="Rename group"
        label="Group name"
        initialValue={group.name}
        characterLimit={LIMITS.maxGroupNameLength}
        submitLabel="Save"
        onSubmit={submitName}
      />
      <MemberChecklistSheet
        isOpen={openSheet === 'add'}
        onClose={onClose}
        title="Add members"
        note="New members can read the whole chat."
        excludedIds={[...participantIds]}
        minCount={1}
        maxCount={LIMITS.maxGroupSize - participantIds.size}
        limitMessage={groupLimitMessage}
        submitLabel="Add to group"
        onSubmit={addParticipants}
      />
      <Sheet variant="list" title="Find a member" isOpen={openSheet === 'search'} onClose={onClose}>
        <MemberSearchList
          rowRole="button"
          excludedIds={[userId, ...nonParticipantIds]}
          onPress={(participantId) => {
            onClose();
            onSelectParticipant(participantId);
          }}
        />
      </Sheet>
      <ConfirmationSheet
        isOpen={openSheet === 'leave'}
        onClose={onClose}
        icon={LogOut}
        title={`Leave ${group.name}?`}
        description="You won’t see its messages any more, unless a member adds you again."
        confirmLabel="Leave group"
        isDestructive
        onConfirm={leaveGroup}
      />
    </>
  );
}
