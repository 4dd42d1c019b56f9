import { createContext } from 'react';

import { useRequiredContext } from '@/utils/useRequiredContext';

export const HoldScrollPositionContext = createContext<(() => void) | null>(null);

/** A row calls the returned function when the user expands it, so that its start stays in view. */
export function useHoldScrollPosition(): () => void {
  return useRequiredContext(HoldScrollPositionContext, 'HoldScrollPositionContext');
}
