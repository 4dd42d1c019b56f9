import { randomUUID } from 'node:crypto';

import { createQuote } from '@/services/cache/messageHistory';
import type { Command } from '@/services/outbox/commands';
import { canPerformAction, canRate } from '@/utils/tasks/taskRules';

import type { SimulatedClient } from './SimulatedClient';

type Picker = <Item>(items: Item[]) => Item;

/** Returns a function that picks from a list, in a sequence that `seed` determines. */
export function createPicker(seed: number): Picker {
  let state = seed;
  return (items) => {
    state = (state * 48_271) % 2_147_483_647;
    return items[state % items.length];
  };
}

function listChatCommands(client: SimulatedClient, userIds: string[], pickItem: Picker): Command[] {
  const { conversationId, messages } = pickItem(client.getState().conversations);
  const body = pickItem([randomUUID(), `<@${pickItem(userIds)}> ${randomUUID()}`]);
  const send: Command = { type: 'sendMessage', conversationId, messageId: randomUUID(), body };
  const message = pickItem(messages.filter(({ kind, deletedAt }) => kind === 'text' && !deletedAt));
  if (!message) {
    return [send];
  }
  const target = { conversationId, messageId: message.id };
  const commands: Command[] = [
    send,
    { ...send, replyTo: createQuote(message) },
    {
      type: 'setReaction',
      ...target,
      reaction: { emoji: '👍', isActive: pickItem([true, false]) },
    },
    { type: 'setPinnedMessage', conversationId, message },
    { type: 'markConversationRead', conversationId, lastReadAt: message.createdAt },
    {
      type: 'updateConversationSettings',
      conversationId,
      settings: { [pickItem(['isMuted', 'isArchived'])]: pickItem([true, false]) },
    },
  ];
  return message.senderId === client.user.id
    ? [...commands, { type: 'editMessage', ...target, body }, { type: 'deleteMessage', ...target }]
    : commands;
}

function listTaskCommands(client: SimulatedClient, userIds: string[], pickItem: Picker): Command[] {
  const { id: userId, workspaceId } = client.user;
  const { tasks, conversations } = client.getState();
  const assigneeId = pickItem(userIds);
  const card = { conversationId: pickItem(conversations).conversationId, messageId: randomUUID() };
  const creation: Command = {
    type: 'createTask',
    workspaceId,
    conversationId: randomUUID(),
    task: { id: randomUUID(), title: 'Draft brief', assigneeId, card },
  };
  const task = pickItem(Object.values(tasks).flat());
  if (!task) {
    return [creation];
  }
  const target = { conversationId: task.conversationId, taskId: task.id };
  if (canRate(task, userId)) {
    return [{ type: 'rateTask', ...target, rating: { stars: 4 } }];
  }
  const actions = [
    { type: 'accept' },
    { type: 'set_progress', progress: pickItem([0, 50, 100]) },
    { type: 'complete' },
    { type: 'decline', reason: 'No time' },
    { type: 'cancel' },
    { type: 'reassign', assigneeId },
  ].filter((action) => canPerformAction(task, action.type, userId));
  return [creation, ...actions.map((action) => ({ type: 'performTaskAction', ...target, action }))];
}

function listFeedCommands(client: SimulatedClient): Command[] {
  const { workspaceId } = client.user;
  return client
    .getState()
    .feed.slice(0, 1)
    .map(({ id }) => ({ type: 'markFeedRead', workspaceId, request: { feedItemId: id } }));
}

/** Picks a command that the client's screens currently offer. */
export function pickCommand(client: SimulatedClient, userIds: string[], pickItem: Picker) {
  return pickItem([
    ...listChatCommands(client, userIds, pickItem),
    ...listTaskCommands(client, userIds, pickItem),
    ...listFeedCommands(client),
  ]);
}
