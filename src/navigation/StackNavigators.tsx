import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { durationsMs } from '@/design/motion';
import { PhotoViewerScreen } from '@/screens/attachments/PhotoViewerScreen';
import { SharedItemsScreen } from '@/screens/attachments/SharedItemsScreen';
import { VideoRecorderScreen } from '@/screens/attachments/VideoRecorderScreen';
import { VideoViewerScreen } from '@/screens/attachments/VideoViewerScreen';
import { ChatArchiveScreen } from '@/screens/chats/ChatArchiveScreen';
import { ConversationInfoScreen } from '@/screens/chats/ConversationInfoScreen';
import { ConversationScreen } from '@/screens/chats/ConversationScreen';
import { ConversationSearchScreen } from '@/screens/chats/ConversationSearchScreen';
import { CreateGroupScreen } from '@/screens/chats/CreateGroupScreen';
import { SavedMessagesScreen } from '@/screens/chats/SavedMessagesScreen';
import { StartChatScreen } from '@/screens/chats/StartChatScreen';
import { SheetEditorScreen } from '@/screens/docs/SheetEditorScreen';
import { WhiteboardEditorScreen } from '@/screens/docs/WhiteboardEditorScreen';
import { RatingsScreen } from '@/screens/ratings/RatingsScreen';
import { TaskScreen } from '@/screens/tasks/TaskScreen';
import { WatchedTasksScreen } from '@/screens/tasks/WatchedTasksScreen';
import { WorkspacePickerScreen } from '@/screens/workspaces/WorkspacePickerScreen';
import { WorkspaceSettingsScreen } from '@/screens/workspaces/WorkspaceSettingsScreen';

import { preventRouteReordering } from './preventRouteReordering';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();
// From iOS 26 a swipe anywhere goes back by default, which would replace swipe to reply.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

/** The screens of a user who has no workspace open. */
export function PickerNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Workspaces" component={WorkspacePickerScreen} />
    </Stack.Navigator>
  );
}

export function WorkspaceNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions} UNSTABLE_router={preventRouteReordering}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Ratings" component={RatingsScreen} />

      <Stack.Screen name="Workspaces" component={WorkspacePickerScreen} />
      <Stack.Screen name="WorkspaceSettings" component={WorkspaceSettingsScreen} />

      <Stack.Screen name="Task" component={TaskScreen} getId={({ params }) => params.taskId} />
      <Stack.Screen name="WatchedTasks" component={WatchedTasksScreen} />

      <Stack.Screen
        name="Conversation"
        component={ConversationScreen}
        getId={({ params }) => params.conversationId}
      />
      <Stack.Screen name="ConversationInfo" component={ConversationInfoScreen} />
      <Stack.Screen name="ConversationSearch" component={ConversationSearchScreen} />
      <Stack.Screen name="StartChat" component={StartChatScreen} />
      <Stack.Screen name="CreateGroup" component={CreateGroupScreen} />
      <Stack.Screen name="ChatArchive" component={ChatArchiveScreen} />
      <Stack.Screen name="SavedMessages" component={SavedMessagesScreen} />

      <Stack.Screen name="SharedItems" component={SharedItemsScreen} />
      <Stack.Group screenOptions={{ animation: 'fade', animationDuration: durationsMs.normal }}>
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
        <Stack.Screen name="VideoViewer" component={VideoViewerScreen} />
        <Stack.Screen name="VideoRecorder" component={VideoRecorderScreen} />
      </Stack.Group>

      <Stack.Screen
        name="WhiteboardEditor"
        component={WhiteboardEditorScreen}
        getId={({ params }) => params.docId}
      />
      <Stack.Screen
        name="SheetEditor"
        component={SheetEditorScreen}
        getId={({ params }) => params.docId}
      />
    </Stack.Navigator>
  );
}
