import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ThemeProvider } from '@/components/app/ThemeProvider';
import { fontAssets } from '@/design/fontAssets';
import { LinkStoreContext } from '@/hooks/links/usePendingLink';
import { SessionManagerContext } from '@/hooks/session/useSessionManager';
import { SignedInApp } from '@/navigation/SignedInApp';
import { SignedOutApp } from '@/navigation/SignedOutApp';
import { DeviceContext } from '@/services/device/DeviceContext';
import type { DeviceServices } from '@/services/device/DeviceServices';
import { createLinkStore, receiveLinks } from '@/services/links/linkStore';
import { SessionManager } from '@/services/session/SessionManager';

export function App({ device }: { device: DeviceServices }): ReactElement | null {
  const [sessionManager] = useState(() => new SessionManager(device));
  const [linkStore] = useState(createLinkStore);
  const session = useStore(sessionManager.store);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    sessionManager.restoreSession().catch(device.crashReporter.recordError);
    return () => void sessionManager.stopServices();
  }, [sessionManager, device]);

  useEffect(() => receiveLinks(linkStore, device), [linkStore, device]);

  // The splash screen stays until the first view renders.
  if (session.status === 'restoring' || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={device}>
            <SessionManagerContext value={sessionManager}>
              <LinkStoreContext value={linkStore}>
                <ThemeProvider>
                  {session.status === 'signedIn' ? (
                    <SignedInApp key={session.services.userId} services={session.services} />
                  ) : (
                    <SignedOutApp />
                  )}
                </ThemeProvider>
              </LinkStoreContext>
            </SessionManagerContext>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
