import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useUserServices } from '@/hooks/session/useUserServices';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { Attachment } from '@/services/api/generated';
import { isAccessError } from '@/services/api/requestFailure';
import { DownloadCanceledError } from '@/services/attachments/Transfers';
import { useDevice } from '@/services/device/DeviceContext';
import type { FileSharing } from '@/services/device/media/MediaServices';

const failureMessage = 'We couldn’t get that file. Check your connection and free space.';

/** Each action downloads the file first if this device has no copy. */
export function useFileActions(): Record<keyof FileSharing, (attachment: Attachment) => void> {
  const { sharing } = useDevice();
  const { transfers } = useUserServices();
  const { showSnackbar } = useSnackbar();

  async function performAction(name: keyof FileSharing, attachment: Attachment): Promise<void> {
    const { fileName, mime } = attachment;
    try {
      await sharing[name]({ uri: await transfers.fetchFile(attachment), fileName, mime });
    } catch (error) {
      if (!(error instanceof DownloadCanceledError)) {
        showSnackbar({ message: isAccessError(error) ? getErrorMessage(error) : failureMessage });
      }
    }
  }

  return {
    openFile: (attachment) => void performAction('openFile', attachment),
    shareFile: (attachment) => void performAction('shareFile', attachment),
  };
}
