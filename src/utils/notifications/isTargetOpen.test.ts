import { isTargetOpen } from './isTargetOpen';

const chatTarget = { workspaceId: 'workspace', conversationId: 'chat' };
const taskTarget = { workspaceId: 'workspace', conversationId: 'taskChat', taskId: 'task' };

it.each([
  [true, 'its chat', chatTarget, { name: 'Conversation', params: { conversationId: 'chat' } }],
  [true, 'its task', taskTarget, { name: 'Task', params: { taskId: 'task' } }],
  [
    false,
    'another chat',
    chatTarget,
    { name: 'Conversation', params: { conversationId: 'other' } },
  ],
  [false, 'another task', taskTarget, { name: 'Task', params: { taskId: 'other' } }],
  [
    false,
    'chat info',
    chatTarget,
    { name: 'ConversationInfo', params: { conversationId: 'chat' } },
  ],
  [false, 'a tab', chatTarget, { name: 'Feed' }],
])('returns %s while %s is focused', (expected, _, target, route) => {
  expect(isTargetOpen(target, route)).toBe(expected);
});
