import { applyServerEvent } from '@/services/cache/applyServerEvent';

import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { updateConversationDraft } from './drafts';
import { startUserServices, type UserServices } from './userServices';

const session = { token: 'token', profile: { id: 'ada' } };

function loadDirectory(services: UserServices, names: string[]) {
  const workspaces = names.map((name) => ({ id: name, name }));
  applyServerEvent(services, { type: 'workspaces:loaded', payload: { workspaces } });
}

/** Returns a user who has a draft and a queued message in each of "Ops" and "Studio". */
async function startWithUnsentItems() {
  const device = createFakeDevice();
  device.connectivity.setOnline(false);
  const services = await startUserServices(device, session, jest.fn());
  loadDirectory(services, ['Ops', 'Studio']);
  for (const workspaceId of ['Ops', 'Studio']) {
    const conversationId = `${workspaceId} chat`;
    services.preferences.setState({ workspaceId });
    updateConversationDraft(services.drafts, conversationId, { text: 'Draft' });
    services.outbox.enqueueCommand({
      type: 'sendMessage',
      conversationId,
      messageId: workspaceId,
      body: 'Queued',
    });
  }
  return { device, services };
}

function listUnsentConversationIds({ drafts, outbox }: UserServices) {
  return {
    drafts: Object.keys(drafts.getState().conversations),
    outbox: outbox.store.getState().entries.map(({ command }) => command.conversationId),
  };
}

it('deletes the unsent items of a lost workspace, and keeps those of the others', async () => {
  const { services } = await startWithUnsentItems();

  loadDirectory(services, ['Studio']);

  services.stop();
  expect(listUnsentConversationIds(services)).toEqual({
    drafts: ['Studio chat'],
    outbox: ['Studio chat'],
  });
  expect(services.preferences.getState().formerWorkspaceName).toBe('Ops');
});

it('erases downloaded files when a workspace is lost', async () => {
  const { device, services } = await startWithUnsentItems();
  const uri = device.fileSystem.createTemporaryFile(new Uint8Array(1));
  await services.files.storeDownload(uri, { id: 'attachment', fileName: 'report.pdf' });

  loadDirectory(services, ['Studio']);

  services.stop();
  expect(device.fileSystem.listPaths()).toEqual([]);
});

it('deletes unsent items after a restart without a cache', async () => {
  const { device, services } = await startWithUnsentItems();
  services.stop();
  const restartedServices = await startUserServices(device, session, jest.fn());

  loadDirectory(restartedServices, ['Ops']);

  restartedServices.stop();
  expect(listUnsentConversationIds(restartedServices)).toEqual({
    drafts: ['Ops chat'],
    outbox: ['Ops chat'],
  });
});
