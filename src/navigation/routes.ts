import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { DisplayedDoc } from '@/services/outbox/pending/pendingDocs';
import type { AttachmentMessage } from '@/utils/attachments/attachmentRules';

export type TabRoutes = {
  Feed: undefined;
  Tasks: undefined;
  Chats: undefined;
  Profile: undefined;
};

export interface DocRouteParams {
  conversationId: string;
  docId: string;
  /** The empty doc to start from, if `docId` does not exist yet. */
  draft?: DisplayedDoc;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Ratings: undefined;

  Workspaces: undefined;
  WorkspaceSettings: undefined;

  /** `messageId` is the message to scroll to and highlight. */
  Task: { taskId: string; messageId?: string };
  WatchedTasks: undefined;

  Conversation: { conversationId: string; messageId?: string };
  ConversationInfo: { conversationId: string };
  ConversationSearch: { conversationId: string };
  StartChat: undefined;
  CreateGroup: undefined;
  ChatArchive: undefined;
  SavedMessages: undefined;

  SharedItems: { conversationId: string };
  PhotoViewer: { messages: AttachmentMessage[]; initialIndex: number };
  VideoViewer: { message: AttachmentMessage };
  VideoRecorder: { conversationId: string };

  WhiteboardEditor: DocRouteParams;
  SheetEditor: DocRouteParams;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** Inside a sheet, only `navigate` and `goBack` are available. */
export function useStackNavigation(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
