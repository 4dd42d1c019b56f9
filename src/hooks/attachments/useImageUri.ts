import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useUserServices } from '@/hooks/session/useUserServices';
import type { AttachmentReference } from '@/services/attachments/AttachmentFiles';
import { queryKeys } from '@/services/cache/queryKeys';

/** Returns the local copy of a photo, poster or avatar, and downloads one if `canDownload`. */
export function useImageUri(
  image: AttachmentReference,
  canDownload = true,
): UseQueryResult<string | undefined> {
  const { files, transfers } = useUserServices();
  return useQuery<string | undefined>({
    queryKey: queryKeys.imageUri(image.id),
    // The query's signal is not passed on: each catch-up would restart a slow download.
    queryFn: () => transfers.fetchFile(image),
    initialData: () => files.findUri(image),
    enabled: canDownload,
  });
}
