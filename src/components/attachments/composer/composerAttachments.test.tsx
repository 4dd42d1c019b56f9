import { act, screen } from '@testing-library/react-native';

import {
  selectFile,
  tapAttachmentTile,
  touchVoiceButton,
} from '../../../../test/support/attachmentInteractions';
import { buildMessage } from '../../../../test/support/entityFactories';
import { tapControl, typeText } from '../../../../test/support/interactions';
import { renderComposer } from '../../../../test/support/renderComposer';

describe('the voice button', () => {
  /** Holds the button until two seconds are recorded. */
  async function startRecording() {
    const composer = await renderComposer();
    const advanceClock = (durationMs) => act(async () => composer.device.clock.advance(durationMs));
    const startVoiceRecording = jest.spyOn(composer.device, 'startVoiceRecording');
    await touchVoiceButton('Grant');
    await advanceClock(150);
    await advanceClock(2000);
    return {
      ...composer,
      advanceClock,
      recording: await startVoiceRecording.mock.results[0].value,
    };
  }

  it('sends the recording on release', async () => {
    const { getCommands, onSend } = await startRecording();

    await touchVoiceButton('Release');

    expect(getCommands()).toMatchObject([{ kind: 'voice', attachment: { durationSec: 2 } }]);
    expect(getCommands()[0].attachment.waveform).toHaveLength(48);
    expect(onSend).toHaveBeenCalledTimes(1);
  });

  it('hides the input in a view that is never flattened, so that the keyboard stays', async () => {
    await startRecording();

    let ancestor = screen.getByLabelText('Message', { includeHiddenElements: true });
    while (!ancestor.props.accessibilityElementsHidden) {
      ancestor = ancestor.parent;
    }

    expect(ancestor.props.collapsable).toBe(false);
  });

  it('shows a hint after a tap, without asking for the microphone', async () => {
    const { device } = await renderComposer();
    const requestPermission = jest.spyOn(device, 'requestPermission');

    await touchVoiceButton('Grant');
    await touchVoiceButton('Release');
    await act(async () => device.clock.advance(1000));

    expect(screen.getByText('Hold to record, release to send')).toBeOnTheScreen();
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('stops a recorder that starts after the release', async () => {
    const { device } = await renderComposer();
    const recording = { stop: jest.fn().mockResolvedValue({ uri: 'file:///a' }) };
    let finishStart;
    device.startVoiceRecording = () => new Promise((resolve) => (finishStart = resolve));
    await touchVoiceButton('Grant');
    await act(async () => device.clock.advance(150));

    await touchVoiceButton('Release');
    await act(async () => finishStart(recording));

    expect(recording.stop).toHaveBeenCalledTimes(1);
  });

  it('erases the recording after a slide to the left', async () => {
    const { device, getCommands } = await startRecording();

    await touchVoiceButton('Move', { pageX: -100 });
    await touchVoiceButton('Release');

    expect(getCommands()).toEqual([]);
    expect(device.fileSystem.listPaths()).toEqual([]);
  });

  it('stops a locked recording at 5 minutes and keeps it', async () => {
    const { advanceClock, getCommands } = await startRecording();
    await touchVoiceButton('Move', { pageY: -70 });

    await advanceClock(310_000);
    await tapControl('Send voice message');

    expect(getCommands()).toMatchObject([{ attachment: { durationSec: 300 } }]);
  });

  it('keeps recording when the system cancels the touch', async () => {
    const { advanceClock } = await startRecording();

    await touchVoiceButton('Terminate');
    await advanceClock(1000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:03');
  });

  it.each([
    ['the app leaves the screen', ({ device }) => device.lifecycle.setForeground(false)],
    [
      'a call pauses the recorder',
      ({ recording }) => (recording.getStatus = () => ({ isRecording: false })),
    ],
  ])('stops and keeps the recording when %s', async (_, interruptRecording) => {
    const context = await startRecording();

    await act(async () => interruptRecording(context));
    await context.advanceClock(3000);
    await tapControl('Send voice message');

    expect(context.getCommands()).toMatchObject([{ attachment: { durationSec: 2 } }]);
  });
});

describe('the attachment sheet', () => {
  it('sends the first of two files as the reply', async () => {
    const { device, actions, getCommands } = await renderComposer();
    const quoted = buildMessage(1);
    act(() => actions.startReply(quoted));
    selectFile(device, new Uint8Array(1));
    selectFile(device, new Uint8Array(2));

    await tapAttachmentTile('File');

    expect(getCommands().map(({ replyTo }) => replyTo?.id)).toEqual([quoted.id, undefined]);
  });

  it('keeps the typed text when a file is sent as the reply', async () => {
    const { device, actions, getCommands } = await renderComposer();
    act(() => actions.startReply(buildMessage(1)));
    await typeText('Message', 'Here it is');
    selectFile(device, new Uint8Array(1));

    await tapAttachmentTile('File');

    expect(getCommands()).toMatchObject([{ type: 'sendAttachment' }]);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Here it is');
  });

  it('sends the readable photos and names the others', async () => {
    const { device, getCommands } = await renderComposer();
    device.nextSelection.push({ fileName: 'a.heic', error: new Error('the image did not load') });
    selectFile(device, new Uint8Array(1), { fileName: 'b.jpg' });

    await tapAttachmentTile('Photo');
    await tapControl('Choose photos');

    expect(await screen.findByText('Not sent: we couldn’t read “a.heic”.')).toBeOnTheScreen();
    expect(getCommands()).toMatchObject([{ attachment: { fileName: 'b.jpg' } }]);
  });

  it('blocks an oversized file whose provider declared no size', async () => {
    const { device, getCommands } = await renderComposer();
    selectFile(device, new Uint8Array(104_857_601), { sizeBytes: undefined });

    await tapAttachmentTile('File');

    expect(getCommands()).toEqual([]);
    expect(device.fileSystem.listPaths()).toEqual([]);
  });

  it.each([
    ['photos', 'Photo', 'Choose photos', 'Allow access to photos'],
    ['camera', 'Photo', 'Take a photo', 'Turn on the camera'],
    ['microphone', 'Video', 'Record a video', 'Turn on the microphone'],
  ])('explains a denied %s permission', async (permission, tile, item, expectedTitle) => {
    const { device } = await renderComposer();
    device.deniedPermissions.add(permission);

    await tapAttachmentTile(tile);
    await tapControl(item);

    expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });
});
