import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { useDeleteAccount } from '@/hooks/profile/useProfileWrites';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useWorkspaceDirectory } from '@/hooks/workspaces/useWorkspaceDirectory';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { Workspace } from '@/services/api/generated';
import { getFailure } from '@/services/api/requestFailure';
import { formatNameList } from '@/utils/text/names';

function formatError(error: Error, workspaces: Workspace[] = []): string {
  const names = workspaces
    .filter(({ role, memberCount }) => role === 'admin' && memberCount > 1)
    .map(({ name }) => name);
  return getFailure(error).code === 'last_admin' && names.length > 0
    ? `A workspace can’t be left without an admin. First make sure there is another admin in ${formatNameList(names)}.`
    : getErrorMessage(error);
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { email } = useUserServices().initialProfile;
  const workspaces = useWorkspaceDirectory().data?.workspaces;
  const { mutate: deleteAccount, isPending, error } = useDeleteAccount();
  return (
    <ConfirmationSheet
      isOpen
      isDestructive
      onClose={onClose}
      icon={Trash}
      title="Delete your account?"
      description={`Your name and ${email} are erased, and you leave every workspace. Your messages stay under the name “Deleted user”. This can’t be undone.`}
      confirmLabel="Delete my account"
      isLoading={isPending}
      error={error && formatError(error, workspaces)}
      onConfirm={deleteAccount}
    />
  );
}
