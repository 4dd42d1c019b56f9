import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { Button } from '../Button';
import { List } from '../List';
import { Text } from '../Text';
import { MenuSheet } from './MenuSheet';
import { Sheet } from './Sheet';
import { SheetProvider } from './SheetProvider';

afterEach(() => jest.restoreAllMocks());

function SheetWithButton({ title, children, ...sheetProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setIsOpen(true)} />
      <Sheet title={title} isOpen={isOpen} onClose={() => setIsOpen(false)} {...sheetProps}>
        {children}
      </Sheet>
    </>
  );
}

function renderWithProvider(element) {
  render(element, { wrapper: SheetProvider });
}

async function openSheet(title) {
  fireEvent.press(screen.getByRole('button', { name: `Open ${title}` }));
  await screen.findByRole('heading', { name: title });
}

async function openStackedSheets() {
  renderWithProvider(
    <SheetWithButton title="Lower">
      <SheetWithButton title="Upper" />
    </SheetWithButton>,
  );
  await openSheet('Lower');
  await openSheet('Upper');
}

it('unmounts its content after a press on the backdrop', async () => {
  renderWithProvider(<SheetWithButton title="Share" />);
  await openSheet('Share');

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.queryByText('Share', { includeHiddenElements: true })).toBeNull();
});

it('closes on the escape gesture, which needs a native view', async () => {
  renderWithProvider(<SheetWithButton title="Share" />);
  await openSheet('Share');
  const dialog = screen.getByLabelText('Share');
  expect(dialog).toHaveProp('collapsable', false);

  fireEvent(dialog, 'accessibilityEscape');

  expect(screen.queryByText('Share')).toBeNull();
});

it('does not call onClose when isOpen becomes false', async () => {
  const onClose = jest.fn();
  renderWithProvider(<Sheet title="Share" isOpen onClose={onClose} />);
  await screen.findByText('Share');

  screen.rerender(<Sheet title="Share" isOpen={false} onClose={onClose} />);

  expect(onClose).not.toHaveBeenCalled();
});

it('exposes only the topmost sheet to screen readers', async () => {
  await openStackedSheets();

  expect(screen.queryAllByRole('button', { name: /^Open/ })).toEqual([]);
});

it('closes only the topmost sheet for a press on the backdrop', async () => {
  await openStackedSheets();

  fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Lower');
});

it('closes only the topmost sheet for the Android back button', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openStackedSheets();
  const [, newestListener] = addEventListener.mock.lastCall;

  act(() => void newestListener());

  expect(screen.getByRole('heading')).toHaveTextContent('Lower');
});

it('renders the rows of a List in the list variant', async () => {
  renderWithProvider(
    <SheetWithButton title="People" variant="list">
      <List data={['Lena', 'Marcus']} renderItem={({ item }) => <Text>{item}</Text>} />
    </SheetWithButton>,
  );

  await openSheet('People');

  expect(await screen.findByText('Marcus')).toBeOnTheScreen();
});

it('closes a menu before it runs the pressed item', async () => {
  const calls = [];
  const items = [false, { label: 'Copy', onPress: () => calls.push('onPress') }];
  renderWithProvider(<MenuSheet isOpen items={items} onClose={() => calls.push('onClose')} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Copy' }));

  expect(calls).toEqual(['onClose', 'onPress']);
});
