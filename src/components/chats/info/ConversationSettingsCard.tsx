import Archive from 'lucide-react-native/icons/archive';
import BellOff from 'lucide-react-native/icons/bell-off';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement, ReactNode } from 'react';

import { CardGroup } from '@/components/ui/CardGroup';
import { SettingRow } from '@/components/ui/SettingRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useConversationSummary } from '@/hooks/chats/useConversation';
import { useUpdateConversationSettings } from '@/hooks/chats/useUpdateConversationSettings';
import { useStackNavigation } from '@/navigation/routes';

interface ConversationSettingsCardProps {
  conversationId: string;
  /** Further rows. */
  children?: ReactNode;
}

export function ConversationSettingsCard({
  conversationId,
  children,
}: ConversationSettingsCardProps): ReactElement {
  const { isMuted = false, isArchived = false } = useConversationSummary(conversationId) ?? {};
  const updateSettings = useUpdateConversationSettings(conversationId);
  const navigation = useStackNavigation();
  return (
    <CardGroup>
      <SettingRow
        label="Media, files and docs"
        icon={Images}
        onPress={() => navigation.navigate('SharedItems', { conversationId })}
      />
      <SwitchRow
        label="Mute"
        description="Mentions still reach you"
        icon={BellOff}
        value={isMuted}
        onValueChange={(value) => updateSettings({ isMuted: value })}
      />
      <SwitchRow
        label="Archive"
        description={isMuted ? 'Stays archived while muted' : 'Until the next message'}
        icon={Archive}
        value={isArchived}
        onValueChange={(value) => updateSettings({ isArchived: value })}
      />
      {children}
    </CardGroup>
  );
}
