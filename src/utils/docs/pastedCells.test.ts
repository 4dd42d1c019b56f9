import { firstCell } from './cells';
import { formatPasteSummary, getPastedCells } from './pastedCells';

it('fills cells from the origin and clears those that were copied empty', () => {
  const { cells } = getPastedCells('a\t\nb\tc', { rowIndex: 2, columnIndex: 1 });

  expect(cells).toEqual({ '2,1': 'a', '2,2': '', '3,1': 'b', '3,2': 'c' });
});

it('reports the filled cells that fall outside the sheet', () => {
  const pasted = getPastedCells('a\tb\nc\t', { rowIndex: 49, columnIndex: 19 });

  expect(formatPasteSummary(pasted)).toBe(
    'Pasted 1 cell. 2 cells didn’t fit: a sheet ends at row 50 and column T.',
  );
});

it('cuts a cell at 500 code points and reports it', () => {
  const pasted = getPastedCells('😀'.repeat(501), firstCell);

  expect(pasted.cells).toEqual({ '0,0': '😀'.repeat(500) });
  expect(formatPasteSummary(pasted)).toBe('Pasted 1 cell. 1 cell was cut to 500 characters.');
});
