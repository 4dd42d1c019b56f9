import { createContext } from 'react';

import type { SessionManager } from '@/services/session/SessionManager';
import { useRequiredContext } from '@/utils/useRequiredContext';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}
