import { useEffect } from 'react';

import { useUserServices } from '@/hooks/session/useUserServices';
import { useWriteMutation } from '@/hooks/session/useWriteMutation';
import { useDevice } from '@/services/device/DeviceContext';

import { updateProfile } from './useProfileWrites';

/**
 * Keeps an automatic timezone equal to the device's: on launch, on foreground and, which also
 * repeats a failed attempt, on reconnect. A change by another device triggers no update.
 */
export function useAutomaticTimezone(): void {
  const services = useUserServices();
  const { lifecycle, localization } = useDevice();
  const { mutate: refreshTimezone } = useWriteMutation(async (_, query) => {
    // The cached profile would miss a manual timezone that another device has set since.
    const { data: profile } = await services.api.getProfile();
    const timezone = localization.getTimezone();
    if (profile.isTimezoneAutomatic && profile.timezone !== timezone) {
      await updateProfile(services, { timezone }, query);
    }
  });

  useEffect(() => {
    function refreshIfConnected(): void {
      if (lifecycle.isForeground() && services.connection.getState().status === 'connected') {
        refreshTimezone();
      }
    }

    refreshIfConnected();
    const unsubscribeFunctions = [
      services.connection.subscribe(refreshIfConnected),
      lifecycle.subscribe(refreshIfConnected),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [services, lifecycle, refreshTimezone]);
}
