import { QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { TimeProvider } from '@/components/app/TimeProvider';
import { WorkspaceProvider } from '@/components/app/WorkspaceProvider';
import { LinkStoreContext } from '@/hooks/links/usePendingLink';
import { UserServicesContext } from '@/hooks/session/useUserServices';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import type { Member, Task } from '@/services/api/generated';
import { applyServerEvent } from '@/services/cache/applyServerEvent';
import { DeviceContext } from '@/services/device/DeviceContext';
import { createLinkStore } from '@/services/links/linkStore';
import { startUserServices } from '@/services/session/userServices';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeDevice, type FakeDevice } from '../../dev/fakes/createFakeDevice';
import { getTimestamp, partnerId, viewerId, workspaceId } from './entityFactories';

const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stopServices) => stopServices()));

/**
 * Renders components in the workspace "Ops", on a real cache and outbox but without a server.
 * The API's `rateTask` and `registerPushToken` are spies that never respond.
 */
export async function renderInWorkspace(
  children: ReactNode,
  {
    tasks = [],
    members = [{ userId: partnerId, displayName: 'Ben Brooks' }],
    ...overrides
  }: Partial<FakeDevice> & { tasks?: Task[]; members?: Partial<Member>[] } = {},
) {
  const clock = createFakeClock(getTimestamp(0));
  const device = createFakeDevice({ clock, ...overrides });
  const session = { token: 'token', profile: { id: viewerId, timezone: 'Europe/Berlin' } };
  const services = await startUserServices(device, session, jest.fn());
  stopFunctions.push(services.stop);
  for (const methodName of ['rateTask', 'registerPushToken']) {
    jest.spyOn(services.api, methodName).mockReturnValue(new Promise(jest.fn()));
  }
  const workspaces = [
    { id: workspaceId, name: 'Ops' },
    { id: 'otherWorkspace', name: 'Field team' },
  ];
  services.preferences.setState({ workspaceId });
  applyServerEvent(services, { type: 'workspaces:loaded', payload: { workspaces } });
  applyServerEvent(services, { type: 'members:loaded', payload: { workspaceId, members } });
  applyServerEvent(services, { type: 'tasks:loaded', payload: tasks });

  render(
    <DeviceContext value={device}>
      <LinkStoreContext value={createLinkStore()}>
        <UserServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <TimeProvider>
              <WorkspaceProvider workspaceId={workspaceId}>
                <NavigationRoot>{children}</NavigationRoot>
              </WorkspaceProvider>
            </TimeProvider>
          </QueryClientProvider>
        </UserServicesContext>
      </LinkStoreContext>
    </DeviceContext>,
  );
  return {
    device,
    services,
    advanceClock: (durationMs: number) => act(async () => clock.advance(durationMs)),
  };
}
