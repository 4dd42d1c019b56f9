import { act, renderHook } from '@testing-library/react-native';

import { useMessageNavigation } from './useMessageNavigation';
import { useUnreadMarker } from './useUnreadMarker';

const mockRoute = { params: {} };

jest.mock('@react-navigation/native', () => ({ useRoute: () => mockRoute }));
jest.mock('@/components/ui/Snackbar/SnackbarProvider', () => ({ useSnackbar: () => ({}) }));
jest.mock('./useMessages', () => ({ useMessages: () => ({}) }));
jest.mock('./useUnreadMarker', () => ({ useUnreadMarker: jest.fn() }));

function renderNavigation(targetMessageId?: string) {
  jest.mocked(useUnreadMarker).mockReturnValue({ unreadMarker: undefined });
  const { result, rerender } = renderHook(() => useMessageNavigation('chat', targetMessageId));
  function setMissedCount(count: number) {
    const unreadMarker = { messageId: 'firstUnread', count };
    jest.mocked(useUnreadMarker).mockReturnValue({ unreadMarker });
    rerender({});
  }
  return { result, setMissedCount };
}

it('stays at a highlighted target when missed messages arrive', () => {
  const { result, setMissedCount } = renderNavigation('target');
  setMissedCount(30);
  expect(result.current.scrollRequest).toEqual({ kind: 'message', messageId: 'target' });
});

it('scrolls to missed messages that arrive after the highlight has ended', () => {
  const { result, setMissedCount } = renderNavigation('target');
  act(() => result.current.endHighlight());
  setMissedCount(30);
  expect(result.current.scrollRequest).toEqual({ kind: 'unread', messageId: 'firstUnread' });
});

it('requests the divider again for each further missed message', () => {
  const { result, setMissedCount } = renderNavigation();
  setMissedCount(1);
  const firstRequest = result.current.scrollRequest;
  setMissedCount(2);
  expect(result.current.scrollRequest).toEqual(firstRequest);
  expect(result.current.scrollRequest).not.toBe(firstRequest);
});

it('holds its position away from the bottom', () => {
  const { result, setMissedCount } = renderNavigation();
  act(() => result.current.setScrollZone('far'));
  setMissedCount(30);
  expect(result.current.scrollRequest).toEqual({ kind: 'latest' });
});
