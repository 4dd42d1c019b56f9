import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createQuote } from '@/services/cache/messageHistory';

import {
  buildMessage,
  conversationId,
  getTimestamp,
  partnerId,
  viewerId,
} from '../../../test/support/entityFactories';
import { setOnline, tapControl, typeText } from '../../../test/support/interactions';
import { renderConversation } from '../../../test/support/renderConversation';

const question = buildMessage(1, { body: 'Who calls the courier?' });
const answer = buildMessage(2, { body: 'I will.', senderId: viewerId });

async function openActions(text: string) {
  fireEvent(await screen.findByText(text), 'longPress');
}

describe('reading', () => {
  const summary = { unreadCount: 1, firstUnreadMessageId: question.id };

  it('marks only the displayed messages as read', async () => {
    const messages = Array.from({ length: 100 }, (_, index) => buildMessage(index + 1));
    const { getCommands } = await renderConversation({
      messages,
      summary: { ...summary, unreadCount: 100, lastMessageAt: getTimestamp(100) },
    });
    expect(screen.getByText('100 unread messages')).toBeOnTheScreen();
    // Fourteen rows of 60 dp fit the viewport of 844 dp.
    await waitFor(() =>
      expect(getCommands()).toEqual([
        { type: 'markConversationRead', conversationId, lastReadAt: getTimestamp(14) },
      ]),
    );
  });

  it('removes the unread divider when the user sends a message', async () => {
    await renderConversation({ messages: [question], summary });
    expect(screen.getByText('1 unread message')).toBeOnTheScreen();
    await typeText('Message', 'I will.');
    await tapControl('Send');
    expect(screen.queryByText('1 unread message')).toBeNull();
  });

  it('shows two ticks once the other participant has read a message', async () => {
    const { receiveEvent } = await renderConversation({ messages: [answer] });
    expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
    await receiveEvent('participant:read', {
      conversationId,
      userId: partnerId,
      lastReadAt: answer.createdAt,
    });
    expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
  });

  it('opens a link', async () => {
    const { device } = await renderConversation({
      messages: [buildMessage(1, { body: 'See example.com/brief.' })],
    });
    fireEvent.press(screen.getByText('example.com/brief'));
    expect(device.links.openedUrls).toEqual(['https://example.com/brief']);
  });

  it('expands a long text', async () => {
    await renderConversation({ messages: [buildMessage(1, { body: `${'a\n'.repeat(20)}End` })] });
    expect(screen.queryByText(/End$/)).toBeNull();
    await tapControl('Read more');
    expect(screen.getByText(/End$/)).toBeOnTheScreen();
  });

  it('highlights a quoted message for 1.4 seconds', async () => {
    const { clock } = await renderConversation({
      messages: [question, { ...answer, replyTo: createQuote(question) }],
    });
    const startTimer = jest.spyOn(clock, 'startTimer');
    await tapControl(/^Reply to Ben Brooks/);
    await waitFor(() => expect(startTimer).toHaveBeenCalledWith(expect.any(Function), 1400));
    expect(screen.getByTestId('highlighted-message')).toHaveTextContent(/^Who calls/);
    act(() => clock.advance(1400));
    expect(screen.queryByTestId('highlighted-message')).toBeNull();
  });

  it('keeps the messages and gives the reason when a quoted message cannot load', async () => {
    await renderConversation({ messages: [{ ...answer, replyTo: createQuote(question) }] });
    await tapControl(/^Reply to Ben Brooks/);
    expect(await screen.findByText(/^We can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByText('I will.')).toBeOnTheScreen();
  });

  it('replaces the composer with a notice in a read-only chat', async () => {
    const participants = [{ userId: viewerId, lastReadAt: getTimestamp(0) }];
    await renderConversation({ messages: [question], conversation: { participants } });
    expect(screen.getByText(/the chat is read-only/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('acting on a message', () => {
  it('replies through the accessibility action', async () => {
    const { getCommands } = await renderConversation({ messages: [question] });
    fireEvent(screen.getByText(question.body), 'accessibilityAction', {
      nativeEvent: { actionName: 'reply' },
    });
    await typeText('Message', 'Me');
    await tapControl('Send');
    await waitFor(() =>
      expect(getCommands()).toMatchObject([{ body: 'Me', replyTo: { id: question.id } }]),
    );
  });

  it('copies a mention as the name', async () => {
    const { device } = await renderConversation({
      messages: [buildMessage(1, { body: `<@${viewerId}> hello` })],
    });
    await openActions('@Ada Adler hello');
    await tapControl('Copy');
    await screen.findByText('Copied');
    expect(await device.clipboard.getText()).toBe('@Ada Adler hello');
  });

  it('removes the user’s reaction when its chip is tapped', async () => {
    const reactions = [{ emoji: '👍', userIds: [partnerId, viewerId] }];
    await renderConversation({ messages: [{ ...question, reactions }] });
    await tapControl('👍 2 reactions', 'checkbox');
    expect(await screen.findByRole('checkbox', { name: '👍 1 reaction' })).not.toBeChecked();
  });

  it('adds a quick reaction', async () => {
    await renderConversation({ messages: [question] });
    await openActions(question.body);
    await tapControl('React with 🎉', 'checkbox');
    expect(await screen.findByRole('checkbox', { name: '🎉 1 reaction' })).toBeChecked();
  });

  it('reverts Save on Undo', async () => {
    const { getCommands } = await renderConversation({ messages: [question] });
    await openActions(question.body);
    await tapControl('Save');
    await tapControl('Undo');
    const command = { type: 'setMessageSaved', conversationId, messageId: question.id };
    expect(getCommands()).toEqual([
      { ...command, isSaved: true },
      { ...command, isSaved: false },
    ]);
  });

  it('deletes a sent message after the confirmation', async () => {
    const { getCommands } = await renderConversation({ messages: [answer] });
    await openActions(answer.body);
    await tapControl('Delete');
    await tapControl('Delete message');
    expect(getCommands()).toEqual([
      { type: 'deleteMessage', conversationId, messageId: answer.id },
    ]);
  });

  it('restores the previous pin on Undo', async () => {
    await renderConversation({
      messages: [question, answer],
      conversation: { pinnedMessage: question },
    });
    await openActions('I will.');
    await tapControl('Pin');
    await screen.findByLabelText('Pinned message: I will.');
    await tapControl('Undo');
    expect(await screen.findByLabelText(`Pinned message: ${question.body}`)).toBeOnTheScreen();
  });

  it('closes the actions when the sender deletes the message', async () => {
    const { receiveEvent } = await renderConversation({ messages: [question] });
    await openActions(question.body);
    await screen.findByText('Forward');
    const deletedAt = getTimestamp(5);
    await receiveEvent('message:state', {
      ...question,
      body: undefined,
      deletedAt,
      updatedAt: deletedAt,
    });
    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
    expect(screen.queryByText('Forward')).toBeNull();
  });

  it('shows why a message was not sent, and sends it again on Retry', async () => {
    const { device } = await renderConversation({ messages: [] });
    await typeText('Message', 'Hello');
    await tapControl('Send');
    await screen.findByText(/^Not sent · We can’t reach the server/);
    await setOnline(device, false);
    await tapControl('Retry');
    expect(await screen.findByLabelText('Sending')).toBeOnTheScreen();
  });

  it('discards a queued message together with its queued edit', async () => {
    const { device, getCommands } = await renderConversation({ messages: [] });
    await setOnline(device, false);
    await typeText('Message', 'Helo');
    await tapControl('Send');
    await openActions('Helo');
    await tapControl('Edit');
    await typeText('Message', 'Hello');
    await tapControl('Send');
    await openActions('Hello');
    await tapControl('Delete');
    await tapControl('Delete message');
    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
    expect(getCommands()).toEqual([]);
  });
});
