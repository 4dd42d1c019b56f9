import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildMessage, conversationId } from '../../../test/support/entityFactories';
import { tapControl, typeText } from '../../../test/support/interactions';
import { group, renderComposer, userIds } from '../../../test/support/renderComposer';

const question = buildMessage(1, { body: 'Who takes the emails?' });
const ownMessage = buildMessage(2, { senderId: userIds.ada, body: `<@${userIds.ben}> at 8` });

afterEach(() => jest.restoreAllMocks());

function getSuggestionNames() {
  return screen
    .queryAllByRole('button', { name: /^Mention / })
    .map(({ props }) => props.accessibilityLabel.replace('Mention ', ''));
}

describe('sending', () => {
  it('queues the trimmed text', async () => {
    const { getCommands } = await renderComposer();

    await typeText('Message', '  Hello \n');
    await tapControl('Send');

    expect(getCommands()).toMatchObject([{ type: 'sendMessage', conversationId, body: 'Hello' }]);
  });

  it('empties the input', async () => {
    await renderComposer();

    await typeText('Message', 'Hello');
    await tapControl('Send');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('calls onSend', async () => {
    const { onSend } = await renderComposer();

    await typeText('Message', 'Hello');
    await tapControl('Send');

    expect(onSend).toHaveBeenCalledTimes(1);
  });

  it('plays one haptic', async () => {
    const { device } = await renderComposer();

    await typeText('Message', 'Hello');
    await tapControl('Send');

    expect(device.playHaptic).toHaveBeenCalledTimes(1);
  });

  it('sends once for two taps before the next render', async () => {
    const { getCommands } = await renderComposer();
    await typeText('Message', 'Hello');
    const sendButton = screen.getByRole('button', { name: 'Send' });

    act(() => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    expect(getCommands()).toHaveLength(1);
  });

  it('accepts 4,000 emoji', async () => {
    await renderComposer();

    await typeText('Message', '🎉'.repeat(4000));

    expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
  });

  it('states the excess of a longer text and disables Send', async () => {
    await renderComposer();

    await typeText('Message', 'a'.repeat(4012));

    expect(screen.getByRole('alert')).toHaveTextContent(
      '12 characters too long. A message can have up to 4,000.',
    );
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });
});

describe('typing', () => {
  it('is reported for the conversation', async () => {
    const { services } = await renderComposer();
    const reportTyping = jest.spyOn(services.typing, 'reportTyping');

    await typeText('Message', 'H');

    expect(reportTyping.mock.calls).toEqual([[conversationId]]);
  });

  it('does not render the screen that holds the composer and its actions', async () => {
    const { onScreenRender } = await renderComposer();
    onScreenRender.mockClear();

    await typeText('Message', 'H');

    expect(onScreenRender).not.toHaveBeenCalled();
  });
});

describe('mentions', () => {
  it.each([
    ['@', ['Ben Brooks', 'Jörg Weber', 'Zoé Marin']],
    ['@jor', ['Jörg Weber']],
    ['@Zoé Ma', ['Zoé Marin']],
    ['ops@example.com', []],
    ['ops@', []],
  ])('suggests for %j the participants %j', async (text, expectedNames) => {
    await renderComposer(group);

    await typeText('Message', text);

    expect(getSuggestionNames()).toEqual(expectedNames);
  });

  it('does not suggest a member who is not in the conversation', async () => {
    await renderComposer();

    await typeText('Message', '@');

    expect(getSuggestionNames()).toEqual(['Ben Brooks']);
  });

  it('inserts a suggestion at the cursor and sends it as a user id', async () => {
    const { getCommands } = await renderComposer(group);
    await typeText('Message', 'Ask @jor about ops@example.com');
    const selection = { start: 8, end: 8 };
    fireEvent(screen.getByLabelText('Message'), 'selectionChange', { nativeEvent: { selection } });

    await tapControl('Mention Jörg Weber');
    await tapControl('Send');

    expect(getCommands()).toMatchObject([{ body: `Ask <@${userIds.jorg}> about ops@example.com` }]);
  });
});

describe('replying', () => {
  it('sends the quote with the text', async () => {
    const { actions, getCommands } = await renderComposer();

    act(() => actions.startReply(question));
    await typeText('Message', 'I do');
    await tapControl('Send');

    expect(getCommands()).toMatchObject([{ body: 'I do', replyTo: { id: question.id } }]);
  });

  it('ends with Android’s back button, which keeps the text and then navigates again', async () => {
    const { actions } = await renderComposer();
    await typeText('Message', 'I do');
    jest.replaceProperty(Platform, 'OS', 'android');
    const subscription = { remove: jest.fn() };
    const addListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue(subscription);
    act(() => actions.startReply(question));

    act(() => void addListener.mock.lastCall[1]());

    expect(screen.queryByText(question.body)).toBeNull();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('I do');
    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe('editing', () => {
  async function startEditOverDraft() {
    const composer = await renderComposer();
    await typeText('Message', 'Unfinished draft');
    act(() => composer.actions.startEdit(ownMessage));
    return composer;
  }

  it('queues the new body with its mention', async () => {
    const { getCommands } = await startEditOverDraft();

    await typeText('Message', '@Ben Brooks at 9');
    await tapControl('Send');

    const body = `<@${userIds.ben}> at 9`;
    expect(getCommands()).toEqual([
      { type: 'editMessage', conversationId, messageId: ownMessage.id, body },
    ]);
  });

  it('restores the draft after saving', async () => {
    await startEditOverDraft();

    await typeText('Message', 'Changed');
    await tapControl('Send');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Unfinished draft');
  });

  it('restores the draft when it is canceled', async () => {
    await startEditOverDraft();

    await tapControl('Cancel editing');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Unfinished draft');
  });

  it('queues nothing for an unchanged text', async () => {
    const { getCommands } = await startEditOverDraft();

    await tapControl('Send');

    expect(getCommands()).toEqual([]);
  });

  it('does not send the restored draft with the second tap of a double tap', async () => {
    const { getCommands } = await startEditOverDraft();
    await typeText('Message', 'At 9');

    await tapControl('Send');
    await tapControl('Send');

    expect(getCommands()).toMatchObject([{ type: 'editMessage' }]);
  });
});
