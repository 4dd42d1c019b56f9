import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { TimeProvider } from '@/components/app/TimeProvider';
import { WorkspaceProvider } from '@/components/app/WorkspaceProvider';
import { TaskComposerProvider } from '@/components/taskComposer/TaskComposerProvider';
import { UserServicesContext } from '@/hooks/session/useUserServices';
import { NavigationRoot } from '@/navigation/NavigationRoot';
import { ConversationScreen } from '@/screens/chats/ConversationScreen';
import type { Conversation, ConversationSummary, Message } from '@/services/api/generated';
import { applyServerEvent } from '@/services/cache/applyServerEvent';
import { latestRangeKey } from '@/services/cache/messageHistory';
import { queryKeys } from '@/services/cache/queryKeys';
import { DeviceContext } from '@/services/device/DeviceContext';
import { startUserServices, type UserServices } from '@/services/session/userServices';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFakeSocket } from '../../dev/fakes/createFakeSocket';
import {
  buildConversation,
  buildSummary,
  conversationId,
  getTimestamp,
  partnerId,
  viewerId,
  workspaceId,
} from './entityFactories';

interface ConversationContent {
  messages: Message[];
  conversation?: Partial<Conversation>;
  summary?: Partial<ConversationSummary>;
}

const Stack = createNativeStackNavigator();
const startedServices: UserServices[] = [];

afterEach(() => startedServices.splice(0).forEach((services) => services.stop()));

function fillCache(services: UserServices, content: ConversationContent) {
  const member = { workspaceId, timezone: 'UTC', isActive: true, updatedAt: getTimestamp(0) };
  const members = [
    { ...member, userId: viewerId, displayName: 'Ada Adler' },
    { ...member, userId: partnerId, displayName: 'Ben Brooks' },
  ];
  const state = {
    conversation: buildConversation(content.conversation),
    summary: buildSummary(content.summary),
  };
  applyServerEvent(services, { type: 'members:loaded', payload: { workspaceId, members } });
  applyServerEvent(services, { type: 'conversations:loaded', payload: [state] });
  services.queryClient.setQueryData(queryKeys.history(conversationId), {
    messages: content.messages,
    ranges: { [latestRangeKey]: {} },
    syncedAt: getTimestamp(0),
  });
}

/** Renders Ada's chat with Ben from the cache. There is no server, so every request fails. */
export async function renderConversation(content: ConversationContent) {
  const socket = createFakeSocket();
  const clock = createFakeClock(getTimestamp(20_000));
  const device = createFakeDevice({ clock, createSocket: () => socket });
  const session = { token: 'token', profile: { id: viewerId, timezone: 'UTC' } };
  const services = await startUserServices(device, session, () => undefined);
  startedServices.push(services);
  fillCache(services, content);

  render(
    <GestureHandlerRootView>
      <DeviceContext value={device}>
        <UserServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <TimeProvider>
              <WorkspaceProvider workspaceId={workspaceId}>
                <TaskComposerProvider>
                  <NavigationRoot>
                    <Stack.Navigator screenOptions={{ headerShown: false }}>
                      <Stack.Screen
                        name="Conversation"
                        component={ConversationScreen}
                        initialParams={{ conversationId }}
                      />
                    </Stack.Navigator>
                  </NavigationRoot>
                </TaskComposerProvider>
              </WorkspaceProvider>
            </TimeProvider>
          </QueryClientProvider>
        </UserServicesContext>
      </DeviceContext>
    </GestureHandlerRootView>,
  );
  await screen.findByLabelText('Chat options');

  return {
    device,
    clock,
    getCommands: () => services.outbox.store.getState().entries.map((entry) => entry.command),
    receiveEvent: (eventName: string, payload: unknown) =>
      act(async () => socket.receiveEvent(eventName, payload)),
  };
}
