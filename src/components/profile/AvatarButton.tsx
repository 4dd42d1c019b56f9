import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PermissionExplainer } from '@/components/attachments/PermissionExplainer';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { MenuSheet } from '@/components/ui/Sheet/MenuSheet';
import { Spinner } from '@/components/ui/Spinner';
import { useFileErrorSnackbar } from '@/hooks/attachments/useFileErrorSnackbar';
import { usePermissionRequest } from '@/hooks/attachments/usePermissionRequest';
import { useSetAvatar } from '@/hooks/profile/useSetAvatar';
import { useProfile } from '@/hooks/session/useProfile';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useDevice } from '@/services/device/DeviceContext';
import type { PhotoSource } from '@/services/device/media/MediaServices';

import { useStyles } from './AvatarButton.styles';
import { UserAvatar } from './UserAvatar';

/** The user's own avatar, which opens the menu that changes it. */
export function AvatarButton(): ReactElement {
  const styles = useStyles();
  const { id, displayName, avatarKey } = useProfile();
  const { pickers } = useDevice();
  const { files } = useUserServices();
  const { requestPermissions, explainerProps } = usePermissionRequest();
  const { mutate: setAvatar, isPending } = useSetAvatar();
  const showFileError = useFileErrorSnackbar();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function pickAvatar(source: PhotoSource): Promise<void> {
    const [photo] = (await requestPermissions(source)) ? await pickers.pickAvatar(source) : [];
    if (photo) {
      setAvatar(await files.storeUnsent(photo));
    }
  }

  return (
    <>
      <Pressable
        aria-label="Change profile photo"
        isDisabled={isPending}
        onPress={() => setIsMenuOpen(true)}
      >
        <UserAvatar id={id} name={displayName} avatarKey={avatarKey} size={60} />
        {isPending && <Spinner color="onMedia" style={styles.spinner} />}
        <View style={styles.badge}>
          <Icon icon={Camera} size="xs" color="onPrimary" />
        </View>
      </Pressable>
      <MenuSheet
        title="Profile photo"
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={[
          {
            label: 'Choose a photo',
            icon: Images,
            onPress: () => pickAvatar('photos').catch(showFileError),
          },
          {
            label: 'Take a photo',
            icon: Camera,
            onPress: () => pickAvatar('camera').catch(showFileError),
          },
          avatarKey !== undefined && {
            label: 'Remove photo',
            icon: Trash,
            isDestructive: true,
            onPress: () => setAvatar(null),
          },
        ]}
      />
      <PermissionExplainer {...explainerProps} />
    </>
  );
}
