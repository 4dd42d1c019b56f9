import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildPathData } from '@/utils/docs/strokeGeometry';

import { buildStroke } from '../../../test/support/docFactories';
import { getTimestamp } from '../../../test/support/entityFactories';
import { tapControl, typeText } from '../../../test/support/interactions';
import { renderDocEditor } from '../../../test/support/renderDocEditor';

// A stroke builds its path once in each render.
jest.mock('@/utils/docs/strokeGeometry', () => {
  const actual = jest.requireActual('@/utils/docs/strokeGeometry');
  return { ...actual, buildPathData: jest.fn(actual.buildPathData) };
});

/** One dp is two board units. */
async function renderWhiteboard(strokes, options) {
  const editor = await renderDocEditor({ strokes }, options);
  const layout = { width: 500, height: 800 };
  fireEvent(screen.getByTestId('whiteboard-area'), 'layout', { nativeEvent: { layout } });
  return editor;
}

function sendGestureEvent(handlerName, event) {
  return act(async () => getByGestureTestId('drawing').handlers[handlerName](event));
}

/** Follows the line of `buildStroke(y)`. */
async function drawLine(y) {
  await sendGestureEvent('onBegin', { x: 50, y: y / 2 });
  await sendGestureEvent('onUpdate', { x: 450, y: y / 2 });
  await sendGestureEvent('onFinalize', { state: State.END });
}

it('renders only the current stroke while drawing', async () => {
  await renderWhiteboard([100, 200, 300].map(buildStroke));
  jest.mocked(buildPathData).mockClear();

  await sendGestureEvent('onBegin', { x: 5, y: 5 });
  await sendGestureEvent('onUpdate', { x: 20, y: 5 });

  const renderedPoints = jest.mocked(buildPathData).mock.calls.map(([points]) => points.join(' '));
  expect(renderedPoints).toEqual(['10,10', '10,10 40,10']);
});

it('saves what drawing, erasing, undo and redo leave', async () => {
  const { getCommands } = await renderWhiteboard([100, 300].map(buildStroke));
  await drawLine(500);
  await tapControl('Eraser', 'radio');
  await drawLine(100);
  await drawLine(300);

  for (const name of ['Undo', 'Undo', 'Redo', 'Save']) {
    await tapControl(name);
  }

  expect(getCommands().map((command) => command.update)).toEqual([
    { content: { strokes: [300, 500].map(buildStroke) }, baseEditedAt: getTimestamp(1) },
  ]);
});

it('keeps two strokes that end before the next render', async () => {
  await renderWhiteboard([]);
  const { onBegin, onFinalize } = getByGestureTestId('drawing').handlers;

  await act(async () => {
    for (const y of [10, 20]) {
      onBegin({ x: 10, y });
      onFinalize({ state: State.END });
    }
  });

  expect(screen.getByLabelText('Whiteboard with 2 strokes')).toBeOnTheScreen();
});

it('follows a newer version while it has no changes', async () => {
  const { receiveContent } = await renderWhiteboard([]);

  await receiveContent({ strokes: [buildStroke(100)] });

  expect(await screen.findByLabelText('Whiteboard with 1 stroke')).toBeOnTheScreen();
});

it.each([
  ['Combine both', [100, 500]],
  ['Replace with mine', [500]],
])('asks before saving over a newer version: %s', async (answer, expectedLines) => {
  const { getCommands, receiveContent } = await renderWhiteboard([]);
  await drawLine(500);
  await receiveContent({ strokes: [buildStroke(100)] });
  await screen.findByText('Newer version by Ben');

  await tapControl('Save');
  await tapControl(answer);

  expect(getCommands().map((command) => command.update)).toEqual([
    { content: { strokes: expectedLines.map(buildStroke) }, baseEditedAt: getTimestamp(2) },
  ]);
});

it('leaves without saving after Discard changes', async () => {
  const { getCommands } = await renderWhiteboard([]);
  await drawLine(500);

  await tapControl('Back');
  await tapControl('Discard changes');

  expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
  expect(getCommands()).toEqual([]);
});

describe('after the app is terminated', () => {
  function relaunchWhiteboard({ services, device }, strokes, options) {
    services.stop();
    screen.unmount();
    return renderWhiteboard(strokes, { storage: device.storage, ...options });
  }

  it.each([false, true])('restores unsaved strokes: isNew=%s', async (isNew) => {
    const editor = await renderWhiteboard([], { isNew });
    await drawLine(500);

    await relaunchWhiteboard(editor, [], { isNew });

    expect(screen.getByLabelText('Whiteboard with 1 stroke')).toBeOnTheScreen();
    expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
  });

  it('restores the title of a new whiteboard', async () => {
    const editor = await renderWhiteboard([], { isNew: true });
    await drawLine(500);
    fireEvent.press(screen.getByText('Unsaved changes'));
    await typeText('Name', 'Floor plan');
    await tapControl('Rename');

    const { getCommands } = await relaunchWhiteboard(editor, [], { isNew: true });
    await tapControl('Save');

    expect(getCommands().map((command) => command.doc.title)).toEqual(['Floor plan']);
  });

  it('reports a version that was saved meanwhile', async () => {
    const editor = await renderWhiteboard([]);
    await drawLine(500);

    await relaunchWhiteboard(editor, [buildStroke(100)]);

    expect(screen.getByText('Newer version by Ben')).toBeOnTheScreen();
  });

  it.each(['Save changes', 'Discard changes'])('restores nothing after %s', async (answer) => {
    const editor = await renderWhiteboard([], { isNew: true });
    await drawLine(500);
    await tapControl('Back');
    await tapControl(answer);

    await relaunchWhiteboard(editor, [], { isNew: true });

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

it('asks before the Android back action leaves unsaved strokes', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderWhiteboard([]);
  await drawLine(500);
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(await screen.findByText('Save your changes?')).toBeOnTheScreen();
});

it('asks before the iOS swipe leaves unsaved strokes', async () => {
  await renderWhiteboard([]);
  await drawLine(500);
  const [nativeScreen] = screen.UNSAFE_getAllByProps({ preventNativeDismiss: true });

  fireEvent(nativeScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });

  expect(await screen.findByText('Save your changes?')).toBeOnTheScreen();
});
