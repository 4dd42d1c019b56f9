import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { useOpenMedia } from '@/hooks/attachments/useOpenMedia';

import { buildMessage, conversationId } from '../../../test/support/entityFactories';
import { tapControl } from '../../../test/support/interactions';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import { PhotoViewerScreen } from './PhotoViewerScreen';
import { VideoViewerScreen } from './VideoViewerScreen';

const Stack = createNativeStackNavigator();

function buildMediaMessage(index, kind, mime) {
  const attachment = { id: `attachment-${index}`, fileName: `File ${index}`, mime, sizeBytes: 1 };
  return buildMessage(index, { kind, attachment });
}

function StartScreen({ route: { params } }) {
  const openMedia = useOpenMedia();
  return <Button label="Open" onPress={() => openMedia(params.messages[0], params.messages)} />;
}

/** Opens the first of `messages`, and returns the function that emits a purge. */
async function openViewer(messages) {
  const { services } = await renderInWorkspace(
    <GestureHandlerRootView>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Start" component={StartScreen} initialParams={{ messages }} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="VideoViewer" component={VideoViewerScreen} />
      </Stack.Navigator>
    </GestureHandlerRootView>,
  );
  jest.spyOn(services.files, 'findUri').mockReturnValue('file:///download');
  await tapControl('Open');
  return (purge) => act(async () => services.purges.emit({ conversationId, ...purge }));
}

describe('the photo viewer', () => {
  const photos = [1, 2].map((index) => buildMediaMessage(index, 'file', 'image/jpeg'));
  let emitPurge;

  beforeEach(async () => {
    emitPurge = await openViewer(photos);
    const layout = { width: 390, height: 700 };
    fireEvent(screen.getByTestId('photo-viewport'), 'layout', { nativeEvent: { layout } });
    await screen.findByLabelText('File 1');
  });

  it('replaces a deleted photo and its Share button', async () => {
    await emitPurge({ type: 'messageDeleted', message: photos[0] });

    expect(screen.getByText('This photo is no longer available')).toBeOnTheScreen();
    expect(screen.queryByLabelText('File 1')).toBeNull();
    expect(screen.queryByLabelText('Share')).toBeNull();
  });

  it.each([
    { type: 'messageDeleted', message: photos[1] },
    { type: 'historyReplaced', keptMessages: [] },
  ])('keeps a photo that still exists after $type', async (purge) => {
    await emitPurge(purge);

    expect(screen.getByLabelText('File 1')).toBeOnTheScreen();
  });
});

it.each(['messageDeleted', 'accessLost'])('stops a video after %s', async (type) => {
  const message = buildMediaMessage(1, 'video', 'video/mp4');
  const emitPurge = await openViewer([message]);
  await screen.findByLabelText('Video player');

  await emitPurge({ type, message });

  expect(screen.getByText('This video is no longer available')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Video player')).toBeNull();
});
