import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { MemberPickerSheet } from '@/components/workspaces/MemberPickerSheet';
import { useShortName } from '@/hooks/composer/useShortName';

interface AssigneeChipProps {
  assigneeId: string | null;
  onSelect: (userId: string) => void;
}

export function AssigneeChip({ assigneeId, onSelect }: AssigneeChipProps): ReactElement {
  const getShortName = useShortName();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      {assigneeId ? (
        <Chip
          leading={<MemberAvatar userId={assigneeId} size={24} />}
          label={getShortName(assigneeId)}
          aria-label={`Responsible: ${getShortName(assigneeId)}`}
          onPress={() => setIsPickerOpen(true)}
        />
      ) : (
        <Chip icon={UserPlus} label="Responsible" onPress={() => setIsPickerOpen(true)} />
      )}
      <MemberPickerSheet
        title="Responsible"
        selectedId={assigneeId ?? undefined}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={onSelect}
      />
    </>
  );
}
