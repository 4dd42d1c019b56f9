import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';

import { docKinds } from '@/components/docs/docKinds';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/Sheet/MenuSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { useScaledWindowSize } from '@/design/useScaledWindowSize';
import { usePermissionRequest } from '@/hooks/attachments/usePermissionRequest';
import { useSendAttachments } from '@/hooks/attachments/useSendAttachments';
import { useDocNavigation } from '@/hooks/docs/useDocNavigation';
import { useMakeTask } from '@/hooks/messages/useMakeTask';
import { useStackNavigation } from '@/navigation/routes';
import type { Conversation } from '@/services/api/generated';
import { useDevice } from '@/services/device/DeviceContext';
import type { PhotoSource } from '@/services/device/media/MediaServices';

import { PermissionExplainer } from '../PermissionExplainer';
import { AttachmentTypePicker, type AttachmentTile } from './AttachmentTypePicker';

/** In a narrower window, the button would clip the input's placeholder. The Video tile remains. */
const minWidthForVideoButton = 190;

type SheetName = 'types' | 'photo' | 'video';

interface AttachmentButtonsProps {
  conversation: Conversation;
  hasVideoButton: boolean;
}

/** The buttons at the end of the composer's input, with the sheets that they open. */
export function AttachmentButtons({
  conversation,
  hasVideoButton,
}: AttachmentButtonsProps): ReactElement {
  const navigation = useStackNavigation();
  const { pickers } = useDevice();
  const makeTask = useMakeTask(conversation);
  const { openNewDoc } = useDocNavigation();
  const sendAttachments = useSendAttachments(conversation.id);
  const { requestPermissions, explainerProps } = usePermissionRequest();
  const isNarrow = useScaledWindowSize().width < minWidthForVideoButton;
  const [openSheetName, setOpenSheetName] = useState<SheetName>();

  function getSheetProps(name: SheetName): SheetVisibilityProps {
    return { isOpen: openSheetName === name, onClose: () => setOpenSheetName(undefined) };
  }

  async function sendPhotos(source: PhotoSource): Promise<void> {
    if (await requestPermissions(source)) {
      sendAttachments('file', pickers.pickPhotos(source));
    }
  }

  async function sendLibraryVideo(): Promise<void> {
    if (await requestPermissions('photos')) {
      sendAttachments('video', pickers.pickVideos());
    }
  }

  async function openVideoRecorder(): Promise<void> {
    if (await requestPermissions('camera', 'microphone')) {
      navigation.navigate('VideoRecorder', { conversationId: conversation.id });
    }
  }

  const tiles: AttachmentTile[] = [
    { label: 'Make task', icon: SquareCheckBig, tint: 'orange', onPress: () => makeTask() },
    { label: 'Photo', icon: Image, tint: 'purple', onPress: () => setOpenSheetName('photo') },
    { label: 'Video', icon: Video, tint: 'pink', onPress: () => setOpenSheetName('video') },
    {
      label: 'File',
      icon: FileText,
      tint: 'blue',
      onPress: () => sendAttachments('file', pickers.pickFiles()),
    },
    { ...docKinds.whiteboard, onPress: () => openNewDoc(conversation.id, 'whiteboard') },
    { ...docKinds.sheet, onPress: () => openNewDoc(conversation.id, 'sheet') },
  ];

  return (
    <>
      <IconButton
        icon={Paperclip}
        label="Attach"
        color="textSecondary"
        onPress={() => setOpenSheetName('types')}
      />
      {hasVideoButton && !isNarrow && (
        <IconButton
          icon={Video}
          label="Record video"
          color="textSecondary"
          onPress={openVideoRecorder}
        />
      )}
      <AttachmentTypePicker tiles={tiles} {...getSheetProps('types')} />
      <MenuSheet
        title="Send a photo"
        items={[
          { label: 'Choose photos', icon: Images, onPress: () => sendPhotos('photos') },
          { label: 'Take a photo', icon: Camera, onPress: () => sendPhotos('camera') },
        ]}
        {...getSheetProps('photo')}
      />
      <MenuSheet
        title="Send a video"
        items={[
          { label: 'Choose a video', icon: Images, onPress: sendLibraryVideo },
          { label: 'Record a video', icon: Video, onPress: openVideoRecorder },
        ]}
        {...getSheetProps('video')}
      />
      <PermissionExplainer {...explainerProps} />
    </>
  );
}
