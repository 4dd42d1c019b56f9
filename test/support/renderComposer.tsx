import { randomUUID } from 'node:crypto';

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import { MessageComposer } from '@/components/composer/MessageComposer';
import { TaskComposerProvider } from '@/components/taskComposer/TaskComposerProvider';
import { TaskComposerSheet } from '@/components/taskComposer/TaskComposerSheet';
import { Text } from '@/components/ui/Text';
import { useComposerActions } from '@/hooks/composer/useComposerActions';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeConnectivity } from '../../dev/fakes/createFakeConnectivity';
import { buildConversation, partnerId, viewerId } from './entityFactories';
import { renderInWorkspace } from './renderInWorkspace';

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

/**
 * Renders Ada's message composer, by default in her chat with Ben, and the Task composer. The
 * device is offline, so every command stays in the outbox.
 */
export async function renderComposer(conversation = buildConversation()) {
  const connectivity = createFakeConnectivity();
  connectivity.setOnline(false);
  const onSend = jest.fn();
  const onScreenRender = jest.fn();

  function ComposerScreen() {
    onScreenRender({ ...useComposerActions(conversation.id), ...useTaskComposer() });
    return <MessageComposer conversation={conversation} onSend={onSend} />;
  }

  const { device, services } = await renderInWorkspace(
    <TaskComposerProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Conversation" component={ComposerScreen} />
        <Stack.Screen name="Task">{() => <Text>Task detail</Text>}</Stack.Screen>
      </Stack.Navigator>
      <TaskComposerSheet />
    </TaskComposerProvider>,
    { members, connectivity, clock: createFakeClock(now), playHaptic: jest.fn() },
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
