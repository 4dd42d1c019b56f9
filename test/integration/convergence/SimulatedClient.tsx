import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';

import { useChatList } from '@/hooks/chats/useChatList';
import { useConversation, useConversationRequest } from '@/hooks/chats/useConversation';
import { useFeed } from '@/hooks/feed/useFeed';
import { useMessages } from '@/hooks/messages/useMessages';
import { UserServicesContext } from '@/hooks/session/useUserServices';
import { useTaskList } from '@/hooks/tasks/useTaskList';
import { useCounts } from '@/hooks/workspaces/useCounts';
import { WorkspaceIdContext } from '@/hooks/workspaces/useWorkspaceId';
import { createSocket } from '@/services/device/createSocket';
import { startUserServices, type UserServices } from '@/services/session/userServices';

import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeDevice, type FakeDevice } from '../../../dev/fakes/createFakeDevice';
import type { TestUser } from '../../support/apiFactories';

function useConversationState(conversationId: string) {
  useConversationRequest(conversationId);
  const conversation = useConversation(conversationId);
  return {
    conversationId,
    name: conversation?.name,
    pinnedBody: conversation?.pinnedMessage?.body,
    messages: useMessages(conversationId).messages,
  };
}

/** Reads what the four tabs and two open conversations show, through the screens' own hooks. */
function useVisibleState([firstConversationId, secondConversationId]: string[]) {
  return {
    counts: useCounts(),
    feed: useFeed().items.map(({ id, readAt, messageBody }) => ({
      id,
      isRead: Boolean(readAt),
      messageBody,
    })),
    chats: useChatList('all').items.map(
      ({ conversationId, unreadCount, hasUnreadMention, isMuted, lastMessage }) => ({
        conversationId,
        unreadCount,
        hasUnreadMention,
        isMuted,
        preview: lastMessage?.body,
      }),
    ),
    tasks: {
      sent: useTaskList('sent').items,
      received: useTaskList('received').items,
      inProgress: useTaskList('in_progress').items,
      completed: useTaskList('completed').items,
      canceled: useTaskList('canceled').items,
    },
    conversations: [
      useConversationState(firstConversationId),
      useConversationState(secondConversationId),
    ],
  };
}

export type VisibleState = ReturnType<typeof useVisibleState>;

/** One user's phone, with the app's real outbox, cache and socket but no screens. */
export class SimulatedClient {
  readonly device: FakeDevice;
  services!: UserServices;
  private view!: ReturnType<typeof renderHook<VisibleState, unknown>>;

  constructor(
    readonly user: TestUser,
    private readonly conversationIds: string[],
    apiUrl = user.apiUrl,
  ) {
    this.device = createFakeDevice({
      apiUrl,
      // The clock does not advance, so the periodic catch-up cannot hide a lost event.
      clock: createFakeClock(Date.now()),
      createSocket: (_url, token) => createSocket(user.apiUrl, token),
    });
  }

  async launchApp() {
    const services = await startUserServices(this.device, this.user.session, () => undefined);
    this.services = services;
    this.view = renderHook(() => useVisibleState(this.conversationIds), {
      wrapper: ({ children }) => (
        <UserServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <WorkspaceIdContext value={this.user.workspaceId}>{children}</WorkspaceIdContext>
          </QueryClientProvider>
        </UserServicesContext>
      ),
    });
  }

  terminateApp() {
    this.device.lifecycle.setForeground(false);
    this.view.unmount();
    this.services.stop();
    this.device.lifecycle.setForeground(true);
  }

  getState() {
    return this.view.result.current;
  }

  getEntries() {
    return this.services.outbox.store.getState().entries;
  }
}
