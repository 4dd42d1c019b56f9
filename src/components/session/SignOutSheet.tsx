import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { useSessionManager } from '@/hooks/session/useSessionManager';
import { useSignOutWarning } from '@/hooks/session/useSignOutWarning';
import { useDevice } from '@/services/device/DeviceContext';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const sessionManager = useSessionManager();
  const { crashReporter } = useDevice();
  const warning = useSignOutWarning();
  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      icon={LogOut}
      title="Sign out?"
      description={warning ?? 'Your chats and tasks will be here when you sign in again.'}
      confirmLabel={warning ? 'Delete and sign out' : 'Sign out'}
      isDestructive={warning !== undefined}
      onConfirm={() => sessionManager.signOut().catch(crashReporter.recordError)}
    />
  );
}
