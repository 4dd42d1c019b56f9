import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { TooFewMembersState } from '@/components/chats/TooFewMembersState';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { Avatar } from '@/components/ui/Avatar';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { KeyboardAvoidingScreen } from '@/components/ui/KeyboardAvoidingScreen';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { MemberSearchList } from '@/components/workspaces/MemberSearchList';
import { useEnsureDirectChat } from '@/hooks/chats/useEnsureDirectChat';
import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { ScreenProps } from '@/navigation/routes';

export function StartChatScreen({ navigation }: ScreenProps<'StartChat'>): ReactElement {
  const userId = useUserId();
  const { activeMembers } = useMembers();
  const ensureDirectChat = useEnsureDirectChat();
  return (
    <KeyboardAvoidingScreen
      background="surface"
      header={<ScreenHeader title="New chat" onBack={navigation.goBack} />}
    >
      <ConnectionBanner />
      {activeMembers.length === 1 ? (
        <TooFewMembersState title="It’s just you here" />
      ) : (
        <MemberSearchList
          rowRole="button"
          excludedIds={[userId]}
          header={
            <>
              <ListRow
                title="New group"
                subtitle="You and two or more teammates"
                leading={<Avatar tint="orange" icon={Users} />}
                trailing={<Icon icon={ChevronRight} color="textSecondary" />}
                onPress={() => navigation.navigate('CreateGroup')}
              />
              <Divider />
            </>
          }
          onPress={(partnerId) =>
            navigation.replace('Conversation', { conversationId: ensureDirectChat(partnerId) })
          }
        />
      )}
    </KeyboardAvoidingScreen>
  );
}
