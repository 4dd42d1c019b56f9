import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '@/components/ui/Button';
import { useDocNavigation } from '@/hooks/docs/useDocNavigation';
import { SheetEditorScreen } from '@/screens/docs/SheetEditorScreen';
import { WhiteboardEditorScreen } from '@/screens/docs/WhiteboardEditorScreen';
import type { DocContent } from '@/services/api/generated';
import { applyServerEvent } from '@/services/cache/applyServerEvent';

import { createFakeConnectivity } from '../../dev/fakes/createFakeConnectivity';
import { buildDoc } from './docFactories';
import { conversationId, getTimestamp } from './entityFactories';
import { tapControl } from './interactions';
import { renderInWorkspace } from './renderInWorkspace';

const Stack = createNativeStackNavigator();

function StartScreen({ route }) {
  const { doc, isNew } = route.params;
  const { openDoc, openNewDoc } = useDocNavigation();
  const openEditor = () =>
    isNew ? openNewDoc(conversationId, doc.kind) : openDoc({ ...doc, doc });
  return <Button label="Open" onPress={openEditor} />;
}

/** Opens the editor of a cached doc of Ben's, or of a new one. The device is offline. */
export async function renderDocEditor(content: DocContent, { isNew = false, ...overrides } = {}) {
  const doc = buildDoc(content);
  const connectivity = createFakeConnectivity();
  connectivity.setOnline(false);
  const workspace = await renderInWorkspace(
    <GestureHandlerRootView>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Start" component={StartScreen} initialParams={{ doc, isNew }} />
        <Stack.Screen name="WhiteboardEditor" component={WhiteboardEditorScreen} />
        <Stack.Screen name="SheetEditor" component={SheetEditorScreen} />
      </Stack.Navigator>
    </GestureHandlerRootView>,
    { connectivity, ...overrides },
  );
  const { services } = workspace;
  for (const methodName of ['getConversation', 'listMessages']) {
    jest.spyOn(services.api, methodName).mockReturnValue(new Promise(jest.fn()));
  }
  applyServerEvent(services, { type: 'docs:loaded', payload: [doc] });
  await tapControl('Open');
  await screen.findByLabelText('More options');

  return {
    ...workspace,
    getCommands: () => services.outbox.store.getState().entries.map((entry) => entry.command),
    receiveContent: (newContent: DocContent) => {
      const payload = buildDoc(newContent, {
        editedAt: getTimestamp(2),
        updatedAt: getTimestamp(2),
      });
      return act(async () => applyServerEvent(services, { type: 'doc:updated', payload }));
    },
  };
}
