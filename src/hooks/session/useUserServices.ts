import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import type { UserServices } from '@/services/session/userServices';

export const UserServicesContext = createContext<UserServices | null>(null);

export function useUserServices(): UserServices {
  return useRequiredContext(UserServicesContext, 'UserServicesContext');
}

export function useUserId(): string {
  return useUserServices().userId;
}
