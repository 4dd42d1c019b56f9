import { QueryObserver } from '@tanstack/react-query';
import { AxiosError } from 'axios';

import { applyServerEvent } from '@/services/cache/applyServerEvent';
import { createQuote, emptyHistory, latestRangeKey } from '@/services/cache/messageHistory';
import { queryKeys } from '@/services/cache/queryKeys';
import { getRow } from '@/services/cache/tables';
import { createSyncQuery, loadHistoryPage } from '@/services/realtime/syncConversation';

import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import {
  buildConversation,
  buildMessage,
  buildSummary,
  buildTask,
  conversationId,
  getTimestamp,
  viewerId,
  workspaceId,
} from '../../../test/support/entityFactories';
import { createDeferred, flushPromises } from '../../../test/support/promises';
import { listDraftKeys, storeTaskForm, updateConversationDraft } from './drafts';
import { startUserServices } from './userServices';

const message = buildMessage(1);
const deletedMessage = { ...message, body: undefined, deletedAt: getTimestamp(9) };
const deletion = { type: 'message:state', payload: deletedMessage };
const removal = { type: 'conversation:removed', payload: { conversationId } };
const purgingEvents = [deletion, removal];
const attachment = { id: 'attachment', fileName: 'Voice.m4a', message };

const accessError = new AxiosError('refused', undefined, undefined, undefined, {
  status: 403,
  data: { code: 'not_participant' },
});

let device;
let services;

beforeEach(async () => {
  device = createFakeDevice({ clock: createFakeClock(0) });
  services = await startUserServices(
    device,
    { token: 'token', profile: { id: viewerId } },
    jest.fn(),
  );
});

afterEach(() => services.stop());

function storeDownload(reference) {
  return services.files.storeDownload(
    device.fileSystem.createTemporaryFile(new Uint8Array(1)),
    reference,
  );
}

function mockLatestMessages(messages) {
  const state = { conversation: buildConversation(), summary: buildSummary() };
  const page = { messages, tasks: [], syncedAt: getTimestamp(2) };
  jest.spyOn(services.api, 'getConversation').mockResolvedValue({ data: state });
  jest.spyOn(services.api, 'listMessages').mockResolvedValue({ data: page });
}

function replaceHistory(messages) {
  mockLatestMessages(messages);
  return services.queryClient.fetchQuery(createSyncQuery(services, conversationId));
}

describe('downloads', () => {
  function listFileNames() {
    return device.fileSystem.listPaths().map((path) => path.split('/').at(-1));
  }

  beforeEach(async () => {
    const otherChatMessage = buildMessage(3, { conversationId: 'other' });
    for (const [id, owner] of Object.entries({
      first: message,
      second: buildMessage(2),
      otherChatMessage,
    })) {
      await storeDownload({ id, fileName: id, message: owner });
    }
  });

  it('are erased with their message, although no history holds it', () => {
    applyServerEvent(services, deletion);

    expect(listFileNames()).toEqual(['second', 'otherChatMessage']);
  });

  it('are erased with their conversation', () => {
    applyServerEvent(services, removal);

    expect(listFileNames()).toEqual(['otherChatMessage']);
  });

  it('are erased if a history that is loaded anew lacks their message', async () => {
    await replaceHistory([buildMessage(2)]);

    expect(listFileNames()).toEqual(['second', 'otherChatMessage']);
  });

  it('keep running when the history is loaded anew', async () => {
    const getDownload = jest
      .spyOn(services.api, 'getDownload')
      .mockReturnValue(createDeferred().promise);
    void services.transfers.fetchFile(attachment);

    await replaceHistory([]);

    expect(getDownload.mock.lastCall[0].signal.aborted).toBe(false);
  });

  it.each(purgingEvents)('are canceled by $type', (event) => {
    const getDownload = jest
      .spyOn(services.api, 'getDownload')
      .mockReturnValue(createDeferred().promise);
    void services.transfers.fetchFile(attachment);

    applyServerEvent(services, event);

    expect(getDownload.mock.lastCall[0].signal.aborted).toBe(true);
  });

  it.each(purgingEvents)('stop playing after $type', async (event) => {
    await storeDownload(attachment);
    services.voicePlayback.togglePlayback(attachment);
    await flushPromises();

    applyServerEvent(services, event);

    expect(services.voicePlayback.store.getState().track).toBeUndefined();
  });
});

it('keeps playing an unsent voice message when its conversation first loads', async () => {
  const uri = device.fileSystem.createTemporaryFile(new Uint8Array(1));
  const unsentAttachment = await services.files.storeUnsent({ uri, fileName: 'Voice.m4a' });
  services.voicePlayback.togglePlayback({ ...unsentAttachment, message });
  await flushPromises();

  await replaceHistory([]);

  expect(services.voicePlayback.store.getState().track?.state).toBe('playing');
});

describe('drafts', () => {
  it('are deleted with their conversation', () => {
    updateConversationDraft(services.drafts, conversationId, { text: 'Draft' });
    updateConversationDraft(services.drafts, 'other', { text: 'Draft' });
    storeTaskForm(services.drafts, `${workspaceId}:${conversationId}::Quoted`, { title: 'Quoted' });

    applyServerEvent(services, removal);

    expect(listDraftKeys(services.drafts.getState())).toEqual(['other']);
  });

  it('keep their text but lose that of a deleted message to which they reply', () => {
    updateConversationDraft(services.drafts, conversationId, {
      text: 'Draft',
      replyTo: createQuote(message),
    });

    applyServerEvent(services, deletion);

    expect(services.drafts.getState().conversations[conversationId]).toMatchObject({
      text: 'Draft',
      replyTo: { body: undefined },
    });
  });

  it.each(purgingEvents)('of a whiteboard are deleted by $type', (event) => {
    services.whiteboardDrafts.storeDraft({ target: message, baseStrokes: [], strokes: [] });

    applyServerEvent(services, event);

    expect(services.whiteboardDrafts.listTargets()).toEqual([]);
  });
});

it.each(purgingEvents)('removes the search results that are not on screen after $type', (event) => {
  const queryKey = queryKeys.messageSearch(workspaceId, { query: '1' });
  services.queryClient.setQueryData(queryKey, { pages: [{ messages: [message] }] });

  applyServerEvent(services, event);

  expect(services.queryClient.getQueryData(queryKey)).toBeUndefined();
});

describe('after a removal', () => {
  const task = buildTask();

  it('ignores the response to an earlier write', async () => {
    const response = createDeferred();
    jest.spyOn(services.api, 'performTaskAction').mockReturnValue(response.promise);
    services.outbox.enqueueCommand({
      type: 'performTaskAction',
      conversationId,
      taskId: task.id,
      action: { type: 'accept' },
    });
    await flushPromises();

    applyServerEvent(services, removal);
    response.resolve({ data: { task, messages: [] } });
    await flushPromises();

    expect(services.outbox.store.getState().entries).toEqual([]);
    expect(getRow(services.queryClient, 'tasks', task.id)).toBeUndefined();
  });

  it('ignores a page of history that was requested earlier', async () => {
    const queryKey = queryKeys.history(conversationId);
    services.queryClient.setQueryData(queryKey, emptyHistory);
    jest
      .spyOn(services.api, 'listMessages')
      .mockResolvedValue({ data: { messages: [message], tasks: [] } });
    const request = loadHistoryPage(services, conversationId, latestRangeKey, {
      before: 'message-2',
    });

    applyServerEvent(services, removal);
    await request;

    expect(services.queryClient.getQueryData(queryKey)).toEqual(emptyHistory);
  });

  it('cancels a prefetch', () => {
    const listMessages = jest.spyOn(services.api, 'listMessages');
    void services.queryClient.prefetchQuery(createSyncQuery(services, conversationId));

    applyServerEvent(services, removal);

    expect(listMessages.mock.lastCall[0].signal.aborted).toBe(true);
  });

  it('loads an open conversation as soon as the user is added again', async () => {
    const { queryClient } = services;
    mockLatestMessages([message]);
    services.api.getConversation.mockRejectedValueOnce(accessError);
    const observer = new QueryObserver(queryClient, createSyncQuery(services, conversationId));
    const unsubscribe = observer.subscribe(jest.fn());
    await flushPromises();

    applyServerEvent(services, { type: 'conversation:updated', payload: buildConversation() });
    await flushPromises();
    unsubscribe();

    expect(queryClient.getQueryData(queryKeys.history(conversationId)).messages).toEqual([message]);
  });

  it('purges what the late events of an earlier write have stored', async () => {
    jest.spyOn(services.api, 'getConversation').mockRejectedValue(accessError);

    applyServerEvent(services, removal);
    applyServerEvent(services, { type: 'task:updated', payload: task });
    applyServerEvent(services, { type: 'message:new', payload: message });
    await flushPromises();

    expect(getRow(services.queryClient, 'tasks', task.id)).toBeUndefined();
  });
});

describe('the access check of a catch-up', () => {
  async function denyEveryConversation() {
    jest
      .spyOn(services.api, 'listDeniedConversations')
      .mockImplementation(async ({ query }) => ({ data: { conversationIds: query.ids } }));
    device.clock.advance(60_000);
    await flushPromises();
  }

  it('covers conversations that have only a draft or a download', async () => {
    updateConversationDraft(services.drafts, 'other', { text: 'Draft' });
    await storeDownload(attachment);

    await denyEveryConversation();

    expect(listDraftKeys(services.drafts.getState())).toEqual([]);
    expect(device.fileSystem.listPaths()).toEqual([]);
  });

  it('keeps the draft of a chat whose creation is still queued', async () => {
    services.outbox.enqueueCommand({
      type: 'createDirectConversation',
      workspaceId,
      conversationId,
    });
    updateConversationDraft(services.drafts, conversationId, { text: 'Draft' });
    updateConversationDraft(services.drafts, 'other', { text: 'Draft' });

    await denyEveryConversation();

    expect(listDraftKeys(services.drafts.getState())).toEqual([conversationId]);
  });
});
