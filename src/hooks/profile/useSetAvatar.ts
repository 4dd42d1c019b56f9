import { useErrorSnackbar } from '@/hooks/session/useErrorSnackbar';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useWriteMutation, type Mutation } from '@/hooks/session/useWriteMutation';
import type { Attachment } from '@/services/api/generated';

import { updateProfile } from './useProfileWrites';

/** Takes a photo from `files.storeUnsent`, or null to remove the current one. */
export function useSetAvatar(): Mutation<Attachment | null> {
  const services = useUserServices();
  const { files, transfers } = services;
  return useWriteMutation(
    async (photo: Attachment | null, query) => {
      if (!photo) {
        return updateProfile(services, { removeAvatar: true }, query);
      }
      try {
        await transfers.uploadFile(photo, { kind: 'avatar' }, query);
        await files.moveToCache({ ...photo, message: null });
      } finally {
        files.deleteUnsent(photo.id);
        transfers.clearProgress(photo.id);
      }
      return updateProfile(services, { avatarKey: photo.id }, query);
    },
    { onError: useErrorSnackbar() },
  );
}
