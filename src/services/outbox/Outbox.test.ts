import { AxiosError } from 'axios';

import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { createDeferred, flushPromises } from '../../../test/support/promises';
import { createConnectionStore } from '../realtime/connection';
import { Outbox } from './Outbox';
import { loadEntries } from './outboxStorage';

const timeoutError = new AxiosError('timeout', AxiosError.ETIMEDOUT);
const networkError = new AxiosError('network', AxiosError.ERR_NETWORK);

function buildRefusal(status, code) {
  return new AxiosError('refused', undefined, undefined, undefined, { status, data: { code } });
}

function buildSend(body, conversationId = 'chat') {
  return { type: 'sendMessage', conversationId, messageId: `id-${body}`, body };
}

const createTaskCommand = {
  type: 'createTask',
  workspaceId: 'ops',
  conversationId: 'task-chat',
  task: {
    id: 'task',
    title: 'Draft brief',
    assigneeId: 'ben',
    card: { conversationId: 'chat', messageId: 'card' },
  },
};

function buildRating(stars) {
  return { type: 'rateTask', conversationId: 'chat', taskId: 'task', rating: { stars } };
}

function startOutbox({ isOnline = true } = {}) {
  const clock = createFakeClock(0);
  const device = createFakeDevice({ clock });
  const connection = createConnectionStore();
  connection.setState({ hasNetwork: isOnline, status: isOnline ? 'connected' : 'offline' });
  const sendEntry = jest.fn().mockResolvedValue(undefined);
  const outbox = new Outbox([], { device, storage: device.storage, connection, sendEntry });
  const stopSending = outbox.startSending();
  return {
    outbox,
    connection,
    sendEntry,
    stopSending,
    storage: device.storage,
    crashReporter: device.crashReporter,
    getEntries: () => outbox.store.getState().entries,
    getSentLabels: () => sendEntry.mock.calls.map(([{ command }]) => command.body ?? command.type),
    advanceClock: async (durationMs) => {
      await flushPromises();
      clock.advance(durationMs);
      await flushPromises();
    },
  };
}

describe('sending', () => {
  it('stores a command before it sends it', async () => {
    const { outbox, sendEntry, storage } = startOutbox();
    let storedEntries;
    sendEntry.mockImplementation(async () => {
      storedEntries = await loadEntries(storage);
    });

    outbox.enqueueCommand(buildSend('one'));
    await flushPromises();

    expect(storedEntries.map((entry) => entry.command)).toEqual([buildSend('one')]);
  });

  it('deletes a confirmed command from storage', async () => {
    const { outbox, storage } = startOutbox();

    outbox.enqueueCommand(buildSend('one'));
    await flushPromises();

    expect(await loadEntries(storage)).toEqual([]);
  });

  it('waits for the network', async () => {
    const { outbox, connection, getSentLabels } = startOutbox({ isOnline: false });
    outbox.enqueueCommand(buildSend('one'));
    await flushPromises();
    expect(getSentLabels()).toEqual([]);

    connection.setState({ hasNetwork: true });
    await flushPromises();

    expect(getSentLabels()).toEqual(['one']);
  });

  it('does not delay one conversation for another', async () => {
    const { outbox, sendEntry, getSentLabels } = startOutbox();
    sendEntry.mockReturnValueOnce(createDeferred().promise);

    outbox.enqueueCommand(buildSend('one'));
    outbox.enqueueCommand(buildSend('two'));
    outbox.enqueueCommand(buildSend('elsewhere', 'other-chat'));
    await flushPromises();

    expect(getSentLabels()).toEqual(['one', 'elsewhere']);
  });

  it('delays an upload only for those of its own conversation', async () => {
    const { outbox, sendEntry, getSentLabels } = startOutbox();
    sendEntry.mockReturnValueOnce(createDeferred().promise);

    for (const command of [buildSend('one'), buildSend('two'), buildSend('voice', 'other-chat')]) {
      outbox.enqueueCommand({ ...command, type: 'sendAttachment' });
    }
    await flushPromises();

    expect(getSentLabels()).toEqual(['one', 'voice']);
  });

  it('reports an exception to the crash reporter, but no failed request', async () => {
    const { outbox, sendEntry, crashReporter } = startOutbox();
    const exception = new TypeError('undefined is not a function');

    for (const error of [timeoutError, networkError, buildRefusal(500, 'internal'), exception]) {
      sendEntry.mockRejectedValueOnce(error);
      outbox.enqueueCommand(buildSend('one', error.message));
    }
    await flushPromises();

    expect(crashReporter.recordedErrors.map(({ name }) => name)).toEqual(['TypeError']);
  });

  it('sends nothing after it is stopped', async () => {
    const { outbox, stopSending, getSentLabels } = startOutbox();

    outbox.enqueueCommand(buildSend('one'));
    stopSending();
    await flushPromises();

    expect(getSentLabels()).toEqual([]);
  });
});

describe('a transient failure', () => {
  it('keeps the typed order when the first of three messages times out once', async () => {
    const { outbox, sendEntry, getSentLabels, advanceClock } = startOutbox();
    sendEntry.mockRejectedValueOnce(timeoutError);

    ['one', 'two', 'three'].forEach((body) => outbox.enqueueCommand(buildSend(body)));
    await advanceClock(1000);

    expect(getSentLabels()).toEqual(['one', 'one', 'two', 'three']);
  });

  it('retries under the same clientId', async () => {
    const { outbox, sendEntry, advanceClock } = startOutbox();
    sendEntry.mockRejectedValueOnce(buildRefusal(503, 'internal'));

    const clientId = outbox.enqueueCommand(buildSend('one'));
    await advanceClock(1000);

    expect(sendEntry.mock.calls.map(([entry]) => entry.clientId)).toEqual([clientId, clientId]);
  });

  it('marks a timeout as failed', async () => {
    const { outbox, sendEntry, getEntries } = startOutbox();
    sendEntry.mockRejectedValueOnce(timeoutError);

    outbox.enqueueCommand(buildSend('one'));
    await flushPromises();

    expect(getEntries()[0].failure).toEqual({ code: 'timeout' });
  });

  it('does not mark a command as failed while the server is unreachable', async () => {
    const { outbox, connection, sendEntry, getEntries } = startOutbox();
    connection.setState({ status: 'offline' });
    sendEntry.mockRejectedValueOnce(networkError);

    outbox.enqueueCommand(buildSend('one'));
    await flushPromises();

    expect(getEntries()).toMatchObject([{ attemptCount: 1, failure: undefined }]);
  });

  it('deletes a discarded message on the server, which may have stored it', async () => {
    const { outbox, sendEntry, getSentLabels } = startOutbox();
    sendEntry.mockRejectedValueOnce(timeoutError);
    const clientId = outbox.enqueueCommand(buildSend('one'));
    await flushPromises();

    outbox.discardEntry(clientId);
    await flushPromises();

    expect(getSentLabels()).toEqual(['one', 'deleteMessage']);
  });
});

describe('a refusal', () => {
  it('keeps the typed text and lets the next message pass', async () => {
    const { outbox, sendEntry, getEntries } = startOutbox();
    sendEntry.mockRejectedValueOnce(buildRefusal(422, 'text_too_long'));

    outbox.enqueueCommand(buildSend('one'));
    outbox.enqueueCommand(buildSend('two'));
    await flushPromises();

    expect(getEntries()).toMatchObject([
      { command: { body: 'one' }, failure: { code: 'text_too_long' } },
    ]);
  });

  it('removes a command that has no typed text', async () => {
    const { outbox, sendEntry, getEntries } = startOutbox();
    sendEntry.mockRejectedValueOnce(buildRefusal(409, 'already_rated'));

    outbox.enqueueCommand(buildRating(4));
    await flushPromises();

    expect(getEntries()).toEqual([]);
  });

  it("of a task holds back that task's messages but not the source chat's", async () => {
    const { outbox, sendEntry, getSentLabels } = startOutbox();
    sendEntry.mockRejectedValueOnce(buildRefusal(422, 'deadline_in_past'));

    outbox.enqueueCommand(createTaskCommand);
    outbox.enqueueCommand(buildSend('in the task', 'task-chat'));
    outbox.enqueueCommand(buildSend('in the source'));
    await flushPromises();

    expect(getSentLabels()).toEqual(['createTask', 'in the source']);
  });

  it("of a task ends with a retry, which releases the task's messages", async () => {
    const { outbox, sendEntry, getSentLabels } = startOutbox();
    sendEntry.mockRejectedValueOnce(buildRefusal(422, 'deadline_in_past'));
    const clientId = outbox.enqueueCommand(createTaskCommand);
    outbox.enqueueCommand(buildSend('in the task', 'task-chat'));
    await flushPromises();

    outbox.retryEntry(clientId);
    await flushPromises();

    expect(getSentLabels()).toEqual(['createTask', 'createTask', 'in the task']);
  });
});

describe('a delayed rating', () => {
  it('blocks no message', async () => {
    const { outbox, getSentLabels, advanceClock } = startOutbox();

    outbox.enqueueCommand(buildRating(4), { notBefore: 5000 });
    outbox.enqueueCommand(buildSend('thanks'));
    await advanceClock(5000);

    expect(getSentLabels()).toEqual(['thanks', 'rateTask']);
  });

  it('is replaced by another one', async () => {
    const { outbox, sendEntry, advanceClock } = startOutbox();

    outbox.enqueueCommand(buildRating(4), { notBefore: 5000 });
    outbox.enqueueCommand(buildRating(5), { notBefore: 5000 });
    await advanceClock(5000);

    expect(sendEntry.mock.calls.map(([entry]) => entry.command.rating.stars)).toEqual([5]);
  });

  it('is not sent while it is held', async () => {
    const { outbox, getSentLabels, advanceClock } = startOutbox();

    outbox.holdEntry(outbox.enqueueCommand(buildRating(4), { notBefore: 5000 }));
    await advanceClock(60_000);

    expect(getSentLabels()).toEqual([]);
  });
});
