import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';

import type { IconComponent } from '@/components/ui/Icon';
import type { MenuItem } from '@/components/ui/Sheet/MenuSheet';
import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import type { ConversationSettings } from '@/services/api/generated';

import { useConversationSummary } from './useConversation';
import { useUpdateConversationSettings } from './useUpdateConversationSettings';

export type ConversationMenuItem = MenuItem & { icon: IconComponent };

const settingActions = {
  isMuted: {
    enable: { label: 'Mute', icon: BellOff, message: 'Chat muted, except for mentions' },
    disable: { label: 'Unmute', icon: Bell, message: 'Chat unmuted' },
  },
  isArchived: {
    enable: { label: 'Archive', icon: Archive, message: 'Chat archived' },
    disable: { label: 'Unarchive', icon: ArchiveRestore, message: 'Chat unarchived' },
  },
};

/** Returns the actions that toggle mute and archive. Each shows a snackbar with Undo. */
export function useConversationMenuItems(
  conversationId: string,
): [mute: ConversationMenuItem, archive: ConversationMenuItem] {
  const summary = useConversationSummary(conversationId);
  const updateSettings = useUpdateConversationSettings(conversationId);
  const { showSnackbar } = useSnackbar();

  function createToggleItem(settingName: keyof ConversationSettings): ConversationMenuItem {
    const isEnabled = summary?.[settingName] ?? false;
    const { label, icon, message } = settingActions[settingName][isEnabled ? 'disable' : 'enable'];
    return {
      label,
      icon,
      onPress: () => {
        updateSettings({ [settingName]: !isEnabled });
        showSnackbar({
          message,
          actions: [{ label: 'Undo', onPress: () => updateSettings({ [settingName]: isEnabled }) }],
        });
      },
    };
  }

  return [createToggleItem('isMuted'), createToggleItem('isArchived')];
}
