import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';

import { buildMessage } from '../../../../test/support/entityFactories';
import { tapControl } from '../../../../test/support/interactions';
import { createDeferred } from '../../../../test/support/promises';
import { renderConversation } from '../../../../test/support/renderConversation';
import { renderInWorkspace } from '../../../../test/support/renderInWorkspace';
import { SharedFileList } from '../shared/SharedFileList';

/** A browser displays such a string, but React Native reports it as an error. */
function listStringsOutsideText() {
  return screen.root
    .findAll((node) => node.type === 'View')
    .flatMap((view) => listOwnStrings(view));
}

/** Descends through components, but not into other native views. */
function listOwnStrings(node) {
  return node.children.flatMap((child) => {
    if (typeof child === 'string') {
      return [child];
    }
    return typeof child.type === 'string' ? [] : listOwnStrings(child);
  });
}

it.each([
  ['video', 'video/mp4', 'Play video'],
  ['voice', 'audio/mp4', 'Play voice message'],
  ['file', 'image/jpeg', 'View photo'],
  ['file', 'application/pdf', 'Open Report'],
])('renders no string outside <Text> for kind=%s mime=%s', async (kind, mime, label) => {
  const attachment = { id: 'attachment', fileName: 'Report', mime, sizeBytes: 20_000_000 };
  await renderConversation({ messages: [buildMessage(1, { kind, body: undefined, attachment })] });
  await screen.findByLabelText(label);

  expect(listStringsOutsideText()).toEqual([]);
});

describe('a tapped file', () => {
  const Stack = createNativeStackNavigator();
  const attachment = {
    id: 'attachment',
    fileName: 'Report',
    mime: 'application/pdf',
    sizeBytes: 1,
  };

  function FilesScreen({ navigation }) {
    return (
      <>
        <SharedFileList list={{ items: [buildMessage(1, { kind: 'file', attachment })] }} />
        <Button label="Leave" onPress={() => navigation.replace('Files')} />
      </>
    );
  }

  it.each([
    ['opens if the user stays', () => undefined, 1],
    ['stays closed if the user leaves the screen', () => tapControl('Leave'), 0],
    [
      'stays closed if the user leaves the app',
      ({ lifecycle }) => act(async () => lifecycle.setForeground(false)),
      0,
    ],
  ])('%s during its download', async (_, actDuringDownload, expectedOpenCount) => {
    const { device, services } = await renderInWorkspace(
      <Stack.Navigator>
        <Stack.Screen name="Files" component={FilesScreen} />
      </Stack.Navigator>,
    );
    const download = createDeferred();
    jest.spyOn(services.transfers, 'fetchFile').mockReturnValue(download.promise);
    await tapControl(/^Report/);

    await actDuringDownload(device);
    await act(async () => download.resolve('file:///Report'));

    expect(device.exportedFiles).toHaveLength(expectedOpenCount);
  });
});
