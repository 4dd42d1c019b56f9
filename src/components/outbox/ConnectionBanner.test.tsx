import { act, screen } from '@testing-library/react-native';

import { TaskComposerProvider } from '@/components/taskComposer/TaskComposerProvider';
import { SheetProvider } from '@/components/ui/Sheet/SheetProvider';

import { conversationId, workspaceId } from '../../../test/support/entityFactories';
import { setOnline, tapControl } from '../../../test/support/interactions';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import { ConnectionBanner } from './ConnectionBanner';

const refusedGroup = {
  clientId: 'creation',
  attemptCount: 1,
  command: { type: 'createGroup', workspaceId, conversationId, name: 'Launch', userIds: [] },
  failure: { code: 'user_not_member', status: 422 },
};
const queuedMessage = {
  clientId: 'message',
  attemptCount: 0,
  command: { type: 'sendMessage', conversationId, messageId: 'message', body: 'Welcome' },
};

async function renderBanner(entries) {
  const { device, services } = await renderInWorkspace(
    <TaskComposerProvider>
      <SheetProvider>
        <ConnectionBanner />
      </SheetProvider>
    </TaskComposerProvider>,
  );
  const { store } = services.outbox;
  await act(async () => store.setState({ entries }));
  return { device, getEntries: () => store.getState().entries };
}

it('counts a timed-out message, but no refusal, as waiting while offline', async () => {
  const { device } = await renderBanner([
    refusedGroup,
    { ...queuedMessage, failure: { code: 'timeout' } },
  ]);

  await setOnline(device, false);

  expect(screen.getByText('Offline · 1 message will send when you’re back')).toBeOnTheScreen();
});

describe('a refused doc edit', () => {
  async function reviewDocEdit(kind) {
    const doc = { id: 'doc', kind, title: 'Plan' };
    const command = { type: 'updateDoc', conversationId, doc, update: { title: 'Roadmap' } };
    const banner = await renderBanner([{ ...refusedGroup, command }]);
    await tapControl('1 item not sent · Review');
    return banner;
  }

  it.each([
    ['whiteboard', 'Whiteboard edit'],
    ['sheet', 'Sheet edit'],
  ])('with kind=%s has the label %s', async (kind, expectedLabel) => {
    await reviewDocEdit(kind);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });

  it('is removed by Discard my changes', async () => {
    const { getEntries } = await reviewDocEdit('whiteboard');

    await tapControl('Discard my changes');

    expect(getEntries()).toEqual([]);
  });
});

describe('Delete', () => {
  async function tapDelete(entries) {
    const banner = await renderBanner(entries);
    await tapControl('1 item not sent · Review');
    await tapControl('Delete');
    return banner;
  }

  it('removes an entry without dependents at once', async () => {
    const { getEntries } = await tapDelete([refusedGroup]);

    expect(getEntries()).toEqual([]);
  });

  it('asks before it removes the queued messages of a refused chat', async () => {
    const { getEntries } = await tapDelete([refusedGroup, queuedMessage]);

    await screen.findByText('1 unsent item will be lost with it.');
    expect(getEntries()).toEqual([refusedGroup, queuedMessage]);
  });

  it('removes a refused chat with its messages once confirmed', async () => {
    const { getEntries } = await tapDelete([refusedGroup, queuedMessage]);

    await tapControl('Delete all');

    expect(getEntries()).toEqual([]);
  });
});
