import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { BatonApi } from '@/services/api/generated';
import { SessionManager } from '@/services/session/SessionManager';
import { LIMITS } from '@/utils/text/limits';

import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeSocket } from '../../dev/fakes/createFakeSocket';
import { createDirectChat, createTeam, listMessages } from '../support/apiFactories';
import { selectFile } from '../support/attachmentInteractions';
import { createTestDevice } from '../support/renderApp';
import { storeSession } from '../support/storeSession';

const chunkBytes = LIMITS.uploadChunkBytes;
const sendChunk = BatonApi.prototype.uploadChunk;
const sessionManagers = [];

afterEach(() => {
  sessionManagers.splice(0).forEach((sessionManager) => sessionManager.stopServices());
  jest.restoreAllMocks();
});

function getChecksum(content) {
  return createHash('sha256').update(content).digest('hex');
}

function stallUntilAborted({ signal }) {
  return new Promise((_, reject) =>
    signal.addEventListener('abort', () => reject(new AxiosError())),
  );
}

async function loseResponse(request) {
  await sendChunk.call(this, request);
  throw new AxiosError('timeout', AxiosError.ETIMEDOUT);
}

async function launchServices(device) {
  const sessionManager = new SessionManager(device);
  sessionManagers.push(sessionManager);
  await sessionManager.restoreSession();
  const { services } = sessionManager.store.getState();
  const getEntries = () => services.outbox.store.getState().entries;
  const waitUntilSent = () => waitFor(() => expect(getEntries()).toEqual([]));
  return { ...services, sessionManager, getEntries, waitUntilSent };
}

/** Starts Ada's services, without screens, for her chat with Ben. */
async function startSender(overrides = {}) {
  const { ada, ben } = await createTeam();
  const { id: conversationId } = await createDirectChat(ada, ben);
  const device = createTestDevice(overrides);
  await storeSession(device, ada);
  const services = await launchServices(device);

  async function enqueueFile(content, kind = 'file') {
    const attachment = await services.files.storeUnsent(selectFile(device, content));
    const command = {
      type: 'sendAttachment',
      conversationId,
      messageId: randomUUID(),
      kind,
      attachment,
    };
    return { ...command, clientId: services.outbox.enqueueCommand(command) };
  }

  return {
    ...services,
    device,
    conversationId,
    enqueueFile,
    uploadChunk: jest.spyOn(BatonApi.prototype, 'uploadChunk'),
    listReceivedMessages: () => listMessages(ben, conversationId),
  };
}

it('resumes at the offset of the server after a lost response and after a restart', async () => {
  const { device, outbox, sessionManager, enqueueFile, uploadChunk, getEntries } =
    await startSender();
  const content = randomBytes(2.5 * chunkBytes);
  uploadChunk.mockImplementationOnce(loseResponse).mockImplementationOnce(stallUntilAborted);

  const { attachment, clientId } = await enqueueFile(content);
  await waitFor(() => expect(getEntries()).toMatchObject([{ failure: { code: 'timeout' } }]));
  outbox.retryEntry(clientId);
  await waitFor(() => expect(uploadChunk.mock.calls.length).toBe(2));
  sessionManager.stopServices();
  const { files, transfers, waitUntilSent } = await launchServices(device);
  await waitUntilSent();

  const chunks = uploadChunk.mock.calls.map(([{ query, body }]) => [
    query.offset / chunkBytes,
    body.byteLength / chunkBytes,
  ]);
  expect(chunks).toEqual([
    [0, 1],
    [1, 1],
    [1, 1],
    [2, 0.5],
  ]);
  files.eraseArea('cache');
  const downloaded = device.fileSystem.readFile(await transfers.fetchFile(attachment));
  expect(getChecksum(downloaded)).toBe(getChecksum(content));
});

it('sends text, and reads no further chunk of any file, while a chunk is stalled', async () => {
  const { device, outbox, conversationId, enqueueFile, uploadChunk, listReceivedMessages } =
    await startSender();
  const readChunk = jest.spyOn(device.fileSystem, 'readChunk');
  uploadChunk.mockImplementation(stallUntilAborted);
  await enqueueFile(new Uint8Array(100 * chunkBytes));
  await enqueueFile(randomBytes(10));
  await waitFor(() => expect(uploadChunk).toHaveBeenCalled());

  outbox.enqueueCommand({
    type: 'sendMessage',
    conversationId,
    messageId: randomUUID(),
    body: 'Hello',
  });

  await waitFor(async () =>
    expect(await listReceivedMessages()).toMatchObject([{ body: 'Hello' }]),
  );
  expect(readChunk.mock.results.map(({ value }) => value.byteLength)).toEqual([chunkBytes]);
});

it('stops showing a failure once the retry has stored a chunk', async () => {
  const clock = createFakeClock(Date.now());
  const { enqueueFile, uploadChunk, getEntries } = await startSender({
    clock,
    createSocket: createFakeSocket,
  });
  uploadChunk
    .mockImplementationOnce(loseResponse)
    .mockImplementationOnce(sendChunk)
    .mockImplementationOnce(stallUntilAborted);
  await enqueueFile(new Uint8Array(3 * chunkBytes));
  await waitFor(() => expect(getEntries()).toMatchObject([{ failure: { code: 'timeout' } }]));

  clock.advance(1000);
  await waitFor(() => expect(uploadChunk.mock.calls.length).toBe(3));

  expect(getEntries()).toMatchObject([{ attemptCount: 2, failure: undefined }]);
});

it('recovers by itself when a chunk reaches the server twice', async () => {
  const { enqueueFile, uploadChunk, waitUntilSent, listReceivedMessages } = await startSender();
  uploadChunk.mockImplementationOnce(async function sendTwice(request) {
    await sendChunk.call(this, request);
    return sendChunk.call(this, request);
  });

  await enqueueFile(randomBytes(10));
  await waitUntilSent();

  expect(await listReceivedMessages()).toMatchObject([{ attachment: { sizeBytes: 10 } }]);
});

it('keeps a sent file only as a cached download', async () => {
  const { device, userId, conversationId, enqueueFile, waitUntilSent } = await startSender();

  const { attachment, messageId } = await enqueueFile(randomBytes(10));
  await waitUntilSent();

  expect(device.fileSystem.listPaths()).toEqual([
    `cache/attachments/${userId}/conversations/${conversationId}/${messageId}/${attachment.id}/report.pdf`,
  ]);
});

it('erases the file and posts nothing when an upload is canceled', async () => {
  const { device, outbox, enqueueFile, uploadChunk, waitUntilSent, listReceivedMessages } =
    await startSender();
  uploadChunk.mockImplementation(stallUntilAborted);
  const { clientId } = await enqueueFile(randomBytes(10));
  await waitFor(() => expect(uploadChunk).toHaveBeenCalled());

  outbox.discardEntry(clientId);
  await waitUntilSent();

  expect(device.fileSystem.listPaths()).toEqual([]);
  expect(await listReceivedMessages()).toEqual([]);
});

it('keeps a refused upload with its file and its reason', async () => {
  const { files, enqueueFile, getEntries } = await startSender();

  const { attachment } = await enqueueFile(Buffer.from('not a recording'), 'voice');

  await waitFor(() => expect(getEntries()).toMatchObject([{ failure: { code: 'invalid_media' } }]));
  expect(files.listUnsentIds()).toEqual([attachment.id]);
});

it('sends the next upload when a queued file is missing', async () => {
  const { files, enqueueFile, getEntries } = await startSender();

  files.deleteUnsent((await enqueueFile(randomBytes(10))).attachment.id);
  await enqueueFile(randomBytes(10));

  await waitFor(() => expect(getEntries()).toMatchObject([{ failure: { code: 'file_missing' } }]));
});

it('erases at launch an unsent file that has no outbox entry', async () => {
  const { device, files, sessionManager } = await startSender();
  await files.storeUnsent(selectFile(device, randomBytes(10)));

  sessionManager.stopServices();
  await launchServices(device);

  expect(device.fileSystem.listPaths()).toEqual([]);
});

it('erases sent and unsent files at sign-out', async () => {
  const { device, sessionManager, enqueueFile, uploadChunk, waitUntilSent } = await startSender();
  await enqueueFile(randomBytes(10));
  await waitUntilSent();
  uploadChunk.mockImplementation(stallUntilAborted);
  await enqueueFile(randomBytes(10));

  await sessionManager.signOut();

  expect(device.fileSystem.listPaths()).toEqual([]);
});
