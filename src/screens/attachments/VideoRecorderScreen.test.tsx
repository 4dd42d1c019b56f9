import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';

import { createFakeConnectivity } from '../../../dev/fakes/createFakeConnectivity';
import { selectFile } from '../../../test/support/attachmentInteractions';
import { conversationId } from '../../../test/support/entityFactories';
import { tapControl } from '../../../test/support/interactions';
import { renderInWorkspace } from '../../../test/support/renderInWorkspace';
import { VideoRecorderScreen } from './VideoRecorderScreen';

const Stack = createNativeStackNavigator();

function StartScreen({ navigation }) {
  return (
    <Button label="Open" onPress={() => navigation.navigate('VideoRecorder', { conversationId })} />
  );
}

/** Records for one second and stops at the review. The device is offline. */
async function recordVideo() {
  const connectivity = createFakeConnectivity();
  connectivity.setOnline(false);
  const { device, services, advanceClock } = await renderInWorkspace(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Start" component={StartScreen} />
      <Stack.Screen name="VideoRecorder" component={VideoRecorderScreen} />
    </Stack.Navigator>,
    { connectivity },
  );
  selectFile(device, new Uint8Array(1), { mime: 'video/mp4', durationSec: 1 });
  await tapControl('Open');
  await tapControl('Start recording');
  for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 250) {
    await advanceClock(250);
  }
  await tapControl('Stop recording');
  return { device, services };
}

it('queues the reviewed video and closes without a question', async () => {
  const { services } = await recordVideo();

  await tapControl('Send video');

  expect(services.outbox.store.getState().entries).toMatchObject([{ command: { kind: 'video' } }]);
  expect(screen.queryByText('Video message')).not.toBeOnTheScreen();
});

it('erases the video and closes after Back and Discard', async () => {
  const { device } = await recordVideo();

  await tapControl('Back');
  await tapControl('Discard');

  expect(device.fileSystem.listPaths()).toEqual([]);
  expect(screen.queryByText('Video message')).not.toBeOnTheScreen();
});
