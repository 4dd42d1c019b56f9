import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';

import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/session/useProfile';

import { PasswordForm } from './PasswordForm';

const labels = { change: 'Change password', set: 'Set a password' };

export function PasswordRow(): ReactElement {
  const mode = useProfile().hasPassword ? 'change' : 'set';
  const { showSnackbar } = useSnackbar();
  // Saving changes `mode`, which must not change the sheet while it closes.
  const [openMode, setOpenMode] = useState<typeof mode>();

  function handleSaved(): void {
    setOpenMode(undefined);
    showSnackbar({ message: 'Password saved' });
  }

  return (
    <>
      <SettingRow icon={KeyRound} label={labels[mode]} onPress={() => setOpenMode(mode)} />
      {openMode && (
        <Sheet isOpen title={labels[openMode]} onClose={() => setOpenMode(undefined)}>
          <Text variant="callout" color="textSecondary">
            Saving signs you out on your other devices.
          </Text>
          <PasswordForm needsCurrentPassword={openMode === 'change'} onSaved={handleSaved} />
        </Sheet>
      )}
    </>
  );
}
