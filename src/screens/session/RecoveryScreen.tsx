import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useSessionManager } from '@/hooks/session/useSessionManager';
import { useDevice } from '@/services/device/DeviceContext';

/** Shown after a rendering error. Cached data can be its cause, so it offers to drop the cache. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const sessionManager = useSessionManager();
  const { crashReporter } = useDevice();
  return (
    <Screen>
      <EmptyState
        icon={LifeBuoy}
        title="Something went wrong"
        description="Baton ran into a problem. Your drafts and unsent messages are safe."
      >
        <Button label="Try again" icon={RotateCw} onPress={onRetry} />
        <Button
          label="Reload from the server"
          variant="text"
          onPress={() => sessionManager.resetCache().then(onRetry, crashReporter.recordError)}
        />
      </EmptyState>
    </Screen>
  );
}
