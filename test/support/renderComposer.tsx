import { randomUUID } from 'node:crypto';

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';

import { TimeProvider } from '@/components/app/TimeProvider';
import { WorkspaceProvider } from '@/components/app/WorkspaceProvider';
import { MessageComposer } from '@/components/composer/MessageComposer';
import { TaskComposerProvider } from '@/components/taskComposer/TaskComposerProvider';
import { TaskComposerSheet } from '@/components/taskComposer/TaskComposerSheet';
import { Text } from '@/components/ui/Text';
import { useComposerActions } from '@/hooks/composer/useComposerActions';
import { UserServicesContext } from '@/hooks/session/useUserServices';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { applyServerEvent } from '@/services/cache/applyServerEvent';
import { DeviceContext } from '@/services/device/DeviceContext';
import { startUserServices } from '@/services/session/userServices';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { buildConversation, partnerId, viewerId, workspaceId } from './entityFactories';

/** Tuesday, 15:41 in Berlin. */
const now = '2027-01-12T14:41:00.000Z';

export const userIds = { ada: viewerId, ben: partnerId, jorg: randomUUID(), zoe: randomUUID() };

const members = [
  { userId: userIds.ada, displayName: 'Ada Adler', timezone: 'Europe/Berlin' },
  { userId: userIds.ben, displayName: 'Ben Brooks', timezone: 'America/New_York' },
  { userId: userIds.jorg, displayName: 'Jörg Weber', timezone: 'Europe/Vienna' },
  { userId: userIds.zoe, displayName: 'Zoé Marin', timezone: 'Asia/Tokyo' },
].map((member) => ({ ...member, isActive: true }));

export const group = buildConversation({
  kind: 'group',
  directUserIds: undefined,
  participants: members.map(({ userId }) => ({ userId, lastReadAt: now })),
});

const Stack = createNativeStackNavigator();
const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stopServices) => stopServices()));

async function startOfflineServices(device) {
  device.connectivity.setOnline(false);
  const session = { token: 'token', profile: { id: viewerId, timezone: 'Europe/Berlin' } };
  const services = await startUserServices(device, session, jest.fn());
  stopFunctions.push(services.stop);
  applyServerEvent(services, { type: 'members:loaded', payload: { workspaceId, members } });
  return services;
}

/**
 * Renders Ada's message composer, by default in her chat with Ben, and the Task composer. The
 * device is offline, so every command stays in the outbox.
 */
export async function renderComposer(conversation = buildConversation()) {
  const device = createFakeDevice({ clock: createFakeClock(now), playHaptic: jest.fn() });
  const services = await startOfflineServices(device);
  const onSend = jest.fn();
  const onScreenRender = jest.fn();

  function ComposerScreen() {
    onScreenRender({ ...useComposerActions(conversation.id), ...useTaskComposer() });
    return <MessageComposer conversation={conversation} onSend={onSend} />;
  }

  render(
    <DeviceContext value={device}>
      <UserServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <TimeProvider>
            <WorkspaceProvider workspaceId={workspaceId}>
              <TaskComposerProvider>
                <NavigationRoot>
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Conversation" component={ComposerScreen} />
                    <Stack.Screen name="Task">{() => <Text>Task detail</Text>}</Stack.Screen>
                  </Stack.Navigator>
                  <TaskComposerSheet />
                </NavigationRoot>
              </TaskComposerProvider>
            </WorkspaceProvider>
          </TimeProvider>
        </QueryClientProvider>
      </UserServicesContext>
    </DeviceContext>,
  );
  await screen.findByLabelText('Message');
  return {
    device,
    services,
    onSend,
    onScreenRender,
    actions: onScreenRender.mock.lastCall[0],
    getCommands: () => services.outbox.store.getState().entries.map(({ command }) => command),
  };
}
