import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { SessionManager } from '@/services/session/SessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}
