import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '../Button';
import { PromptSheet } from './PromptSheet';
import { SheetProvider } from './SheetProvider';

function RenamePrompt({ onSubmit }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Button label="Rename" onPress={() => setIsOpen(true)} />
      <PromptSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Rename group"
        label="Name"
        initialValue="Ops"
        characterLimit={6}
        submitLabel="Save"
        onSubmit={onSubmit}
      />
    </>
  );
}

async function renderPromptWithText(text) {
  const onSubmit = jest.fn();
  render(<RenamePrompt onSubmit={onSubmit} />, { wrapper: SheetProvider });
  fireEvent.changeText(await screen.findByLabelText('Name'), text);
  return onSubmit;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

it('submits the trimmed text', async () => {
  const onSubmit = await renderPromptWithText(' Launch ');

  pressButton('Save');

  expect(onSubmit.mock.calls).toEqual([['Launch']]);
});

it('submits for the return key', async () => {
  const onSubmit = await renderPromptWithText('');

  await userEvent.type(screen.getByLabelText('Name'), 'QA', { submitEditing: true });

  expect(onSubmit.mock.calls).toEqual([['QA']]);
});

it.each([
  ['  ', 'This can’t be empty.'],
  ['Finance', 'Use 6 characters or fewer.'],
])('rejects "%s" with "%s"', async (text, expectedError) => {
  const onSubmit = await renderPromptWithText(text);

  pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(onSubmit).not.toHaveBeenCalled();
});

it('restores the typed text after a press on the backdrop', async () => {
  await renderPromptWithText('');
  await userEvent.type(screen.getByLabelText('Name'), 'QA', { skipBlur: true });

  pressButton('Dismiss');
  pressButton('Rename');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('QA');
});

it('discards the typed text after Cancel', async () => {
  await renderPromptWithText('Launch');

  pressButton('Cancel');
  pressButton('Rename');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ops');
});
