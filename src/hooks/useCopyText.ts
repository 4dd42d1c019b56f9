import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useDevice } from '@/services/device/DeviceContext';

/** The returned function copies text to the clipboard and shows `confirmation` in a snackbar. */
export function useCopyText(confirmation = 'Copied'): (text: string) => Promise<void> {
  const { clipboard } = useDevice();
  const { showSnackbar } = useSnackbar();
  return async (text) => {
    await clipboard.setText(text);
    showSnackbar({ message: confirmation });
  };
}
