import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { useDevice } from '@/services/device/DeviceContext';
import type { PermissionName } from '@/services/device/media/MediaServices';

const explanations = {
  microphone: {
    icon: MicOff,
    title: 'Turn on the microphone',
    description: 'Baton needs it to record voice and video. You can still send text and files.',
  },
  camera: {
    icon: CameraOff,
    title: 'Turn on the camera',
    description:
      'Baton needs it to take photos and videos. You can still choose from your library.',
  },
  photos: {
    icon: ImageOff,
    title: 'Allow access to photos',
    description: 'Baton needs it to open your photos and videos. It uploads only what you choose.',
  },
};

interface PermissionExplainerProps {
  /** The permission that was denied. Without one, the sheet is closed. */
  permission: PermissionName | undefined;
  onClose: () => void;
}

export function PermissionExplainer({
  permission,
  onClose,
}: PermissionExplainerProps): ReactElement | null {
  const { links, crashReporter } = useDevice();
  return permission ? (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      {...explanations[permission]}
      confirmLabel="Open Settings"
      cancelLabel="Not now"
      onConfirm={() => {
        onClose();
        links.openSettings().catch(crashReporter.recordError);
      }}
    />
  ) : null;
}
