import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { CellText } from '@/components/docs/sheet/CellText';
import { SnackbarSpacer } from '@/components/ui/Snackbar/SnackbarSpacer';
import { loadEntries } from '@/services/outbox/outboxStorage';
import { listIndexes } from '@/utils/docs/cells';

import { tapControl, typeText } from '../../../test/support/interactions';
import { renderDocEditor } from '../../../test/support/renderDocEditor';

// The text is a filled cell's innermost component, so it renders whenever its cell does.
jest.mock('@/components/docs/sheet/CellText', () => ({
  CellText: jest.fn(jest.requireActual('@/components/docs/sheet/CellText').CellText),
}));

const allCells = Object.fromEntries(
  listIndexes(1000).map((index) => [`${Math.floor(index / 20)},${index % 20}`, `${index}`]),
);

async function renderFullSheet() {
  const editor = await renderDocEditor({ cells: allCells });
  const layout = { width: 352, height: 616 };
  fireEvent(screen.getByTestId('sheet-grid'), 'layout', { nativeEvent: { layout } });
  return editor;
}

function getSavedCells(commands) {
  return commands.map((command) => command.update.content.cells);
}

it('renders 161 of 1,000 cells on a phone', async () => {
  await renderFullSheet();

  expect(screen.getAllByLabelText(/^[A-T]\d+, /)).toHaveLength(161);
});

it('renders only the current cell for a keystroke and its autosave', async () => {
  const { advanceClock } = await renderFullSheet();
  jest.mocked(CellText).mockClear();

  await typeText('Cell A1', 'Region');
  await advanceClock(800);

  expect(jest.mocked(CellText).mock.calls.map(([props]) => props.text)).toEqual(['Region']);
});

it('saves only the changed cells after a pause', async () => {
  const { advanceClock, getCommands } = await renderDocEditor({ cells: { '0,0': 'Region' } });
  fireEvent(screen.getByLabelText('Cell A1'), 'submitEditing');
  await typeText('Cell A2', 'Europe');

  await advanceClock(800);

  expect(getSavedCells(getCommands())).toEqual([{ '1,0': 'Europe' }]);
  expect(screen.getByText('Saved on this phone')).toBeOnTheScreen();
});

it('saves at once when the editor closes', async () => {
  const { getCommands } = await renderDocEditor({ cells: {} });
  await typeText('Cell A1', 'Region');

  await tapControl('Back');

  expect(getSavedCells(getCommands())).toEqual([{ '0,0': 'Region' }]);
});

it('saves at once when the app leaves the foreground', async () => {
  const { device, getCommands } = await renderDocEditor({ cells: {} });
  await typeText('Cell A1', 'Region');

  await act(async () => device.lifecycle.setForeground(false));

  expect(getSavedCells(getCommands())).toEqual([{ '0,0': 'Region' }]);
});

it('stores the unsaved cells when the session ends', async () => {
  const { services } = await renderDocEditor({ cells: {} });
  await typeText('Cell A1', 'Region');

  await act(async () => services.stop());
  screen.unmount();

  const entries = await loadEntries(services.storage);
  expect(getSavedCells(entries.map((entry) => entry.command))).toEqual([{ '0,0': 'Region' }]);
});

it('shows the edit of another user beside an unsaved one', async () => {
  const { receiveContent } = await renderDocEditor({ cells: {} });
  await typeText('Cell A1', 'Region');

  await receiveContent({ cells: { '0,1': 'Jan' } });

  expect(await screen.findByLabelText('B1, Jan')).toBeOnTheScreen();
  expect(screen.getByLabelText('A1, Region')).toBeOnTheScreen();
});

it("replaces a cell's text with cells that are pasted into it", async () => {
  const { advanceClock, device, getCommands } = await renderDocEditor({ cells: { '0,0': '4' } });
  await device.clipboard.setText('420\t465\r\n');

  await act(async () => fireEvent.changeText(screen.getByLabelText('Cell A1'), '4420\t465\n'));
  await advanceClock(800);

  expect(getSavedCells(getCommands())).toEqual([{ '0,0': '420', '0,1': '465' }]);
});

it('restores the overwritten cells when a paste is undone', async () => {
  await renderDocEditor({ cells: { '0,1': 'Jan' } });
  await typeText('Cell A1', 'a\tb');

  await tapControl('Undo');

  expect(screen.getByLabelText('A1, empty')).toBeOnTheScreen();
  expect(screen.getByLabelText('B1, Jan')).toBeOnTheScreen();
});

it('reserves the space of the paste snackbar below the grid', async () => {
  await renderDocEditor({ cells: {} });
  await typeText('Cell A1', 'a\tb');

  fireEvent(screen.getByText('Undo'), 'layout', { nativeEvent: { layout: { height: 48 } } });

  expect(screen.UNSAFE_getByType(SnackbarSpacer).findByType(View).props.style).toEqual({
    height: 64,
  });
});

it('keeps the text of a cell that would exceed 500 characters, and says so', async () => {
  await renderDocEditor({ cells: { '0,0': 'Region' } });

  await typeText('Cell A1', 'x'.repeat(501));

  expect(screen.getByText(/A cell holds up to 500 characters/)).toBeOnTheScreen();
  expect(screen.getByLabelText('A1, Region')).toBeOnTheScreen();
});

it('posts nothing for a new sheet that is left empty', async () => {
  const { getCommands } = await renderDocEditor({ cells: {} }, { isNew: true });
  await typeText('Cell A1', 'x');
  await typeText('Cell A1', '');

  await tapControl('Back');

  expect(getCommands()).toEqual([]);
});
