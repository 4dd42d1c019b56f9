import { applyUnreadChange } from './unreadMarker';

const marker = { messageId: 'old', count: 5 };

it.each([
  ['marks the first unread message on opening', {}, 1, true, { messageId: 'new', count: 1 }],
  ['stays while its messages are read', { unreadCount: 5, marker }, 2, true, marker],
  ['ignores a message that arrives on screen', { unreadCount: 0 }, 1, true, undefined],
  ['marks a batch from a reconnect', { unreadCount: 0 }, 3, true, { messageId: 'new', count: 3 }],
  [
    'moves to a message that arrives off screen',
    { unreadCount: 0, marker },
    1,
    false,
    { messageId: 'new', count: 1 },
  ],
])('%s', (_name, state, unreadCount, isOnScreen, expected) => {
  const change = { unreadCount, isOnScreen, firstUnreadMessageId: 'new' };
  expect(applyUnreadChange(state, change).marker).toEqual(expected);
});
