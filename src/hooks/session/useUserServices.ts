import { createContext } from 'react';

import type { UserServices } from '@/services/session/userServices';
import { useRequiredContext } from '@/utils/useRequiredContext';

export const UserServicesContext = createContext<UserServices | null>(null);

export function useUserServices(): UserServices {
  return useRequiredContext(UserServicesContext, 'UserServicesContext');
}

export function useUserId(): string {
  return useUserServices().userId;
}
