import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useStackNavigation } from '@/navigation/routes';
import { getErrorMessage } from '@/services/api/errorMessages';
import { isAccessError } from '@/services/api/requestFailure';
import { DownloadCanceledError } from '@/services/attachments/Transfers';
import { useDevice } from '@/services/device/DeviceContext';
import type { FileSharing } from '@/services/device/media/MediaServices';
import type { AttachmentMessage } from '@/utils/attachments/attachmentRules';

const failureMessage = 'We couldn’t get that file. Check your connection and free space.';

/**
 * Each action downloads the file first if this device has no copy. If the user has left the screen
 * by then, the download is only stored.
 */
export function useFileActions(): Record<keyof FileSharing, (message: AttachmentMessage) => void> {
  const navigation = useStackNavigation();
  const { lifecycle, sharing } = useDevice();
  const { transfers } = useUserServices();
  const { showSnackbar } = useSnackbar();

  async function performAction(name: keyof FileSharing, message: AttachmentMessage): Promise<void> {
    const { id, fileName, mime } = message.attachment;
    try {
      const uri = await transfers.fetchFile({ id, fileName, message });
      if (navigation.isFocused() && lifecycle.isForeground()) {
        await sharing[name]({ uri, fileName, mime });
      }
    } catch (error) {
      if (!(error instanceof DownloadCanceledError)) {
        showSnackbar({ message: isAccessError(error) ? getErrorMessage(error) : failureMessage });
      }
    }
  }

  return {
    openFile: (message) => void performAction('openFile', message),
    shareFile: (message) => void performAction('shareFile', message),
  };
}
