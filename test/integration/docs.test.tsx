import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createDirectChat,
  createTeam,
  createWriteQuery,
  listMessages,
  sendMessage,
} from '../support/apiFactories';
import { buildStroke, getDoc, sendDoc, updateDoc } from '../support/docFactories';
import { openTab, setOnline, tapControl, typeText } from '../support/interactions';
import { renderApp, restartApp } from '../support/renderApp';

async function createChat() {
  const { ada, ben } = await createTeam();
  return { ada, ben, chatId: (await createDirectChat(ben, ada)).id };
}

async function renderChatWithBen(user) {
  const device = await renderApp(user);
  await openTab('Chats');
  await tapControl(/^Ben Brooks,/);
  await screen.findByLabelText('Attach');
  return device;
}

async function listDocContents(viewer, chatId) {
  const messages = (await listMessages(viewer, chatId)).filter((message) => message.doc);
  const docs = await Promise.all(messages.map((message) => getDoc(viewer, message)));
  return docs.map((doc) => doc.content);
}

function waitForDocContents(viewer, chatId, expectedContents) {
  return waitFor(async () =>
    expect(await listDocContents(viewer, chatId)).toEqual(expectedContents),
  );
}

it('sends a sheet that was created, reopened and edited offline once, after a restart', async () => {
  const { ada, ben, chatId } = await createChat();
  await sendMessage(ben, chatId, 'Hello');
  const device = await renderChatWithBen(ada);
  await setOnline(device, false);

  await tapControl('Attach');
  await tapControl('Sheet');
  await typeText('Cell A1', 'Region');
  await tapControl('Back');
  await tapControl('Open sheet Untitled sheet');
  fireEvent.press(await screen.findByLabelText('B1, empty'));
  await typeText('Cell B1', 'Jan');
  await restartApp(device);
  await setOnline(device, true);

  await waitForDocContents(ben, chatId, [{ cells: { '0,0': 'Region', '0,1': 'Jan' } }]);
});

it('keeps offline edits of a sheet that was deleted, and sends them as a new one', async () => {
  const { ada, ben, chatId } = await createChat();
  const sheet = await sendDoc(ben, chatId, { cells: {} });
  const device = await renderChatWithBen(ada);
  await tapControl('Open sheet Plan');
  await screen.findByLabelText('Cell A1');
  await setOnline(device, false);
  await typeText('Cell A1', 'Region');
  await tapControl('Back');
  await act(() =>
    ben.api.deleteMessage({ path: { messageId: sheet.id }, query: createWriteQuery() }),
  );

  await setOnline(device, true);
  await tapControl('1 item not sent · Review');
  await tapControl('Send as new');

  await waitForDocContents(ben, chatId, [{ cells: { '0,0': 'Region' } }]);
});

it('asks before an offline save replaces a version that was saved meanwhile', async () => {
  const { ada, ben, chatId } = await createChat();
  const board = await sendDoc(ben, chatId, { strokes: [buildStroke(100)] });
  const device = await renderChatWithBen(ada);
  await tapControl('Open whiteboard Plan');
  await tapControl('More options');
  await setOnline(device, false);
  await tapControl('Clear the board');
  await tapControl('Save');
  await act(() => updateDoc(ben, board, { content: { strokes: [buildStroke(200)] } }));

  await setOnline(device, true);
  await tapControl('1 item not sent · Review');
  await tapControl('Replace with mine');

  await waitForDocContents(ben, chatId, [{ strokes: [] }]);
});
