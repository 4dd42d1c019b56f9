import { createStore } from 'zustand';

import { Outbox } from '@/services/outbox/Outbox';
import { getDisplayedDoc } from '@/services/outbox/pending/pendingDocs';
import { createConnectionStore } from '@/services/realtime/connection';
import { emptyDrafts } from '@/services/session/drafts';
import { firstCell } from '@/utils/docs/cells';
import { splitCells } from '@/utils/docs/docUpdates';
import { getPastedCells } from '@/utils/docs/pastedCells';

import { createFakeDevice } from '../../../dev/fakes/createFakeDevice';
import { buildDoc } from '../../../test/support/docFactories';
import { getTimestamp, viewerId } from '../../../test/support/entityFactories';
import { enqueueDocUpdate } from './enqueueDocUpdate';

const { cells: allCells } = getPastedCells(`${'x\t'.repeat(19)}x\n`.repeat(50), firstCell);

/** Online, a request starts at once and never gets a response. */
function startEditing(saveState, { isOnline = false } = {}) {
  const device = createFakeDevice();
  const connection = createConnectionStore();
  connection.setState({ hasNetwork: isOnline });
  const sendEntry = () => new Promise(jest.fn());
  const outbox = new Outbox([], { device, storage: device.storage, connection, sendEntry });
  outbox.startSending();
  const services = { outbox, drafts: createStore(() => emptyDrafts) };
  const saveDoc = (update) => enqueueDocUpdate(services, { ...buildDoc({}), saveState }, update);
  return {
    outbox,
    saveDoc,
    saveCells: (cells) =>
      splitCells(cells).forEach((part) => saveDoc({ content: { cells: part } })),
    getEntries: () => outbox.store.getState().entries,
  };
}

it('merges offline edits into the command that creates the doc', () => {
  const { saveDoc, saveCells, getEntries } = startEditing('draft');

  saveCells({ '0,0': 'Region' });
  saveDoc({ title: 'Budget' });
  saveCells({ '0,1': 'Jan' });

  const content = { cells: { '0,0': 'Region', '0,1': 'Jan' } };
  expect(getEntries().map(({ command }) => command.doc)).toEqual([
    { id: 'doc', kind: 'sheet', title: 'Budget', content },
  ]);
});

it('leaves a command unchanged once the server may have it', () => {
  const { saveCells, getEntries } = startEditing('saved', { isOnline: true });

  saveCells({ '0,0': 'Region' });
  saveCells({ '0,0': '' });
  saveCells({ '0,1': 'Jan' });

  expect(getEntries().map(({ command }) => command.update.content.cells)).toEqual([
    { '0,0': 'Region' },
    { '0,0': '', '0,1': 'Jan' },
  ]);
});

it('creates a full sheet in four requests', () => {
  const { saveCells, getEntries } = startEditing('draft');

  saveCells(allCells);

  const commandTypes = getEntries().map(({ command }) => command.type);
  expect(commandTypes).toEqual(['sendDoc', 'updateDoc', 'updateDoc', 'updateDoc']);
  expect(getDisplayedDoc(undefined, getEntries(), viewerId).content.cells).toEqual(allCells);
});

it("discards a doc's edits with the command that creates it", () => {
  const { outbox, saveCells, getEntries } = startEditing('draft');
  saveCells(allCells);

  outbox.discardEntry(getEntries()[0].clientId);

  expect(getEntries()).toEqual([]);
});

it('keeps the base of a queued save that hides a newer version', () => {
  const { saveDoc, getEntries } = startEditing('saved');
  saveDoc({ content: { strokes: [] }, baseEditedAt: getTimestamp(1) });

  const newerDoc = buildDoc({ strokes: [] }, { editedAt: getTimestamp(2) });

  expect(getDisplayedDoc(newerDoc, getEntries(), viewerId).editedAt).toBe(getTimestamp(1));
});
