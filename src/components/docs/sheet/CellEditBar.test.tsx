import { screen } from '@testing-library/react-native';

import { createSheetStore } from '@/services/docs/sheetStore';

import { renderInWorkspace } from '../../../../test/support/renderInWorkspace';
import { CellEditBar } from './CellEditBar';

it('shows the cell of a read-only sheet as text, without an input or a button', async () => {
  const store = createSheetStore({ '0,0': 'Region' });

  await renderInWorkspace(<CellEditBar store={store} inputRef={null} isReadOnly />);

  expect(screen.getByText('Region')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Cell A1')).toBeNull();
  expect(screen.queryByRole('button')).toBeNull();
});
