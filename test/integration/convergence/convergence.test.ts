import { act, waitFor } from '@testing-library/react-native';

import { isRefusal } from '@/services/api/requestFailure';

import { createGroup, createTeam } from '../../support/apiFactories';
import { startFaultProxy } from '../../support/startFaultProxy';
import { createPicker, pickCommand } from './randomCommands';
import { SimulatedClient } from './SimulatedClient';

const seedCount = Number(process.env.CONVERGENCE_SEEDS ?? 3);
const stepCount = 90;
const waitOptions = { timeout: 30_000 };
const cleanupFunctions = [];

afterEach(() => cleanupFunctions.splice(0).forEach((cleanUp) => cleanUp()));

async function launchClient(user, conversationIds) {
  const proxy = await startFaultProxy();
  const client = new SimulatedClient(user, conversationIds, proxy.url);
  await client.launchApp();
  cleanupFunctions.push(() => client.services.stop(), proxy.close);
  return { client, faults: proxy.faults, sentMessageIds: [] };
}

async function runRandomStep({ client, faults, sentMessageIds }, userIds, pickItem) {
  const step = pickItem([
    ...Array(14).fill('command'),
    'fault',
    'fault',
    'offline',
    'online',
    'online',
    'restart',
  ]);
  if (step === 'restart') {
    client.terminateApp();
    await client.launchApp();
    return;
  }
  await act(async () => {
    if (step === 'command') {
      const command = pickCommand(client, userIds, pickItem);
      client.services.outbox.enqueueCommand(command);
      sentMessageIds.push(...(command.type === 'sendMessage' ? [command.messageId] : []));
    } else if (step === 'fault') {
      faults.push(pickItem(['loseRequest', 'loseResponse']));
    } else {
      client.device.connectivity.setOnline(step === 'online');
      retryWaitingEntries(client);
    }
    // One round trip lets some, but not all, of the requests in flight finish.
    await client.user.api.getHealth();
  });
}

function retryWaitingEntries(client) {
  for (const { clientId } of client
    .getEntries()
    .filter((entry) => entry.retryAt && !isRefusal(entry.failure))) {
    client.services.outbox.retryEntry(clientId);
  }
}

async function drainOutbox({ client }) {
  await act(async () => client.device.connectivity.setOnline(true));
  await waitFor(() => {
    retryWaitingEntries(client);
    expect(client.getEntries().filter((entry) => !isRefusal(entry.failure))).toEqual([]);
  }, waitOptions);
}

function expectEachMessageOnceInOrder({ client, sentMessageIds }) {
  const refusedIds = client
    .getEntries()
    .filter(({ command }) => command.type === 'sendMessage')
    .map(({ command }) => command.messageId);
  const storedIdLists = client
    .getState()
    .conversations.map(({ messages }) =>
      messages
        .filter(({ senderId, kind }) => senderId === client.user.id && kind === 'text')
        .map(({ id }) => id),
    );
  expect([...storedIdLists.flat(), ...refusedIds].sort()).toEqual([...sentMessageIds].sort());
  for (const storedIds of storedIdLists) {
    expect(storedIds).toEqual(sentMessageIds.filter((id) => storedIds.includes(id)));
  }
}

it.each(Array.from({ length: seedCount }, (_, index) => index + 1))(
  'ends with every client equal to a fresh load: seed=%i',
  async (seed) => {
    const pickItem = createPicker(seed);
    const { ada, ben, cleo } = await createTeam();
    const users = [ada, ben, cleo];
    const conversationIds = [
      (await createGroup(ada, [ben, cleo])).id,
      (await createGroup(ben, [ada, cleo])).id,
    ];
    const phones = await Promise.all(users.map((user) => launchClient(user, conversationIds)));

    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      await runRandomStep(
        pickItem(phones),
        users.map(({ id }) => id),
        pickItem,
      );
    }
    for (const phone of phones) {
      await drainOutbox(phone);
    }

    for (const phone of phones) {
      const { client: freshClient } = await launchClient(phone.client.user, conversationIds);
      await waitFor(
        () => expect(phone.client.getState()).toEqual(freshClient.getState()),
        waitOptions,
      );
      expectEachMessageOnceInOrder(phone);
    }
  },
);
