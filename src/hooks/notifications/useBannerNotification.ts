import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { useUserServices } from '@/hooks/session/useUserServices';
import type { Notification } from '@/services/api/generated';
import { useDevice } from '@/services/device/DeviceContext';
import { isTargetOpen } from '@/utils/notifications/isTargetOpen';

const bannerDurationMs = 5000;
const screenReaderDurationMs = 20_000;

interface BannerNotification {
  notification: Notification | undefined;
  dismissNotification: () => void;
}

/** Returns the newest notification, until it times out or its conversation is open. */
export function useBannerNotification(): BannerNotification {
  const { notifications } = useUserServices();
  const { clock, screenReader } = useDevice();
  const navigation = useContext(NavigationContainerRefContext);
  const notification = useStore(notifications, (state) => state.notification);
  const isSuppressed = useSyncExternalStore(
    (onChange) => navigation?.addListener('state', onChange) ?? (() => undefined),
    () => notification && isTargetOpen(notification.data, navigation?.getCurrentRoute()),
  );

  const dismissNotification = useCallback(
    () => notifications.setState({ notification: undefined }),
    [notifications],
  );

  useEffect(() => {
    if (isSuppressed) {
      dismissNotification();
    }
  }, [isSuppressed, dismissNotification]);

  useEffect(() => {
    const durationMs = screenReader.isEnabled() ? screenReaderDurationMs : bannerDurationMs;
    return notification && clock.startTimer(dismissNotification, durationMs);
  }, [notification, clock, screenReader, dismissNotification]);

  return { notification: isSuppressed ? undefined : notification, dismissNotification };
}
