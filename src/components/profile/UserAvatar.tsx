import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { useImageUri } from '@/hooks/attachments/useImageUri';

interface UserAvatarProps {
  id: string;
  name: string;
  avatarKey: string | undefined;
  size?: number;
}

/** A user's photo, or their initials if they have none. */
export function UserAvatar({ avatarKey, ...avatarProps }: UserAvatarProps): ReactElement {
  return avatarKey ? (
    <PhotoAvatar avatarKey={avatarKey} {...avatarProps} />
  ) : (
    <Avatar {...avatarProps} />
  );
}

function PhotoAvatar({
  avatarKey,
  ...avatarProps
}: UserAvatarProps & { avatarKey: string }): ReactElement {
  const { data: uri } = useImageUri({ id: avatarKey, fileName: 'Avatar.jpg', message: null });
  return <Avatar source={uri ? { uri } : null} {...avatarProps} />;
}
