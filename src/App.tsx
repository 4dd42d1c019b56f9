import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { ThemeProvider } from '@/components/app/ThemeProvider';
import { fontAssets } from '@/design/fontAssets';
import { LinkStoreContext } from '@/hooks/links/usePendingLink';
import { DeviceSettingsContext } from '@/hooks/session/useDeviceSettings';
import { SessionManagerContext } from '@/hooks/session/useSessionManager';
import { SignedInApp } from '@/navigation/SignedInApp';
import { SignedOutApp } from '@/navigation/SignedOutApp';
import { RecoveryScreen } from '@/screens/session/RecoveryScreen';
import { DeviceContext } from '@/services/device/DeviceContext';
import type { DeviceServices } from '@/services/device/DeviceServices';
import { createLinkStore, receiveLinks } from '@/services/links/linkStore';
import { loadDeviceSettings, type DeviceSettingsStore } from '@/services/session/deviceSettings';
import { SessionManager } from '@/services/session/SessionManager';

export function App({ device }: { device: DeviceServices }): ReactElement | null {
  const [sessionManager] = useState(() => new SessionManager(device));
  const [linkStore] = useState(createLinkStore);
  const [settings, setSettings] = useState<DeviceSettingsStore>();
  const session = useStore(sessionManager.store);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { recordError } = device.crashReporter;

  useEffect(() => {
    loadDeviceSettings(device.storage).then(setSettings, recordError);
    sessionManager.restoreSession().catch(recordError);
    return () => sessionManager.stopServices();
  }, [sessionManager, device, recordError]);

  useEffect(() => receiveLinks(linkStore, device), [linkStore, device]);

  // The splash screen stays until the first view renders.
  if (!settings || session.status === 'restoring' || !(areFontsLoaded || fontError)) {
    return null;
  }
  const content =
    session.status === 'signedIn' ? (
      <SignedInApp
        key={session.services.userId}
        services={session.services}
        setupStep={session.setupSteps[0]}
      />
    ) : (
      <SignedOutApp key={session.reason?.type} reason={session.reason} />
    );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <DeviceSettingsContext value={settings}>
              <SessionManagerContext value={sessionManager}>
                <LinkStoreContext value={linkStore}>
                  <ThemeProvider>
                    <ErrorBoundary Fallback={RecoveryScreen} onError={recordError}>
                      {content}
                    </ErrorBoundary>
                  </ThemeProvider>
                </LinkStoreContext>
              </SessionManagerContext>
            </DeviceSettingsContext>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
