import { useStore } from 'zustand';

import { useUserServices } from '@/hooks/session/useUserServices';

/** Returns undefined unless the attachment is being uploaded or downloaded. */
export function useTransferPercent(attachmentId: string): number | undefined {
  return useStore(useUserServices().transfers.progress, ({ [attachmentId]: fraction }) =>
    fraction === undefined ? undefined : Math.floor(fraction * 100),
  );
}
