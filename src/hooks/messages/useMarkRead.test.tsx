import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { UserServicesContext } from '@/hooks/session/useUserServices';
import { DeviceContext } from '@/services/device/DeviceContext';

import { createFakeLifecycle } from '../../../dev/fakes/createFakeLifecycle';
import { conversationId, getTimestamp } from '../../../test/support/entityFactories';
import { useMarkRead } from './useMarkRead';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('@/hooks/chats/useConversation', () => ({
  useConversationSummary: () => ({ unreadCount: 1 }),
}));
jest.mock('@/hooks/feed/useMarkFeedItemsRead', () => ({ useMarkFeedItemsRead: jest.fn() }));

const command = { type: 'markConversationRead', conversationId, lastReadAt: getTimestamp(1) };

function renderMarkRead({ isFocused = true, isForeground = true }) {
  const enqueueCommand = jest.fn();
  const services = { outbox: { enqueueCommand } };
  const lifecycle = createFakeLifecycle();
  lifecycle.setForeground(isForeground);
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  const { rerender } = renderHook(() => useMarkRead(conversationId, command.lastReadAt), {
    wrapper: ({ children }) => (
      <DeviceContext value={{ lifecycle }}>
        <UserServicesContext value={services}>{children}</UserServicesContext>
      </DeviceContext>
    ),
  });
  return { enqueueCommand, lifecycle, rerender };
}

it('waits until the app is in the foreground', () => {
  const { enqueueCommand, lifecycle } = renderMarkRead({ isForeground: false });
  expect(enqueueCommand).not.toHaveBeenCalled();
  act(() => lifecycle.setForeground(true));
  expect(enqueueCommand.mock.calls).toEqual([[command]]);
});

it('waits until the screen is focused', () => {
  const { enqueueCommand, rerender } = renderMarkRead({ isFocused: false });
  expect(enqueueCommand).not.toHaveBeenCalled();
  jest.mocked(useIsFocused).mockReturnValue(true);
  rerender({});
  expect(enqueueCommand.mock.calls).toEqual([[command]]);
});

it('does not queue the same position twice', () => {
  const { enqueueCommand, lifecycle } = renderMarkRead({});
  act(() => lifecycle.setForeground(false));
  act(() => lifecycle.setForeground(true));
  expect(enqueueCommand.mock.calls).toEqual([[command]]);
});
