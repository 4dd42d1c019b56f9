import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Images from 'lucide-react-native/icons/images';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import { MenuSheet } from '@/components/ui/Sheet/MenuSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { useConversationMenuItems } from '@/hooks/chats/useConversationMenuItems';
import { useUserId } from '@/hooks/session/useUserServices';
import { useRefusedCreation } from '@/hooks/tasks/useTask';
import { useTaskComposer } from '@/hooks/tasks/useTaskComposer';
import { useCopyText } from '@/hooks/useCopyText';
import { useStackNavigation } from '@/navigation/routes';
import { canEdit, canPerformAction, canRate } from '@/utils/tasks/taskRules';

import type { TaskSectionProps } from './TaskSectionProps';

export function TaskMenuSheet({
  task,
  onOpenSheet,
  ...visibilityProps
}: TaskSectionProps & SheetVisibilityProps): ReactElement {
  const { conversationId } = task;
  const navigation = useStackNavigation();
  const userId = useUserId();
  const copyLink = useCopyText('Link copied. Only people involved can open it.');
  const { openTaskComposer, openTaskEditor } = useTaskComposer();
  const [muteItem] = useConversationMenuItems(conversationId);
  const isRefused = useRefusedCreation(task.id) !== undefined;

  const editItem = { label: 'Edit', icon: Pencil, onPress: () => openTaskEditor(task) };
  const items = [
    canRate(task, userId) && {
      label: 'Rate',
      icon: Star,
      isPrimary: true,
      onPress: () => onOpenSheet('rate'),
    },
    task.rating !== undefined && {
      label: 'View rating',
      icon: Star,
      onPress: () => onOpenSheet('rate'),
    },
    canEdit(task, userId) && editItem,
    canPerformAction(task, 'reassign', userId) && {
      label: 'Reassign',
      icon: ArrowRightLeft,
      onPress: () => onOpenSheet('reassign'),
    },
    { label: 'Watchers', icon: Eye, onPress: () => onOpenSheet('watchers') },
    { label: 'Copy link', icon: Link, onPress: () => copyLink(`baton://tasks/${task.id}`) },
    {
      label: 'Search in chat',
      icon: Search,
      onPress: () => navigation.navigate('ConversationSearch', { conversationId }),
    },
    {
      label: 'Media, files and docs',
      icon: Images,
      onPress: () => navigation.navigate('SharedItems', { conversationId }),
    },
    muteItem,
    {
      label: 'Make task',
      icon: SquareCheckBig,
      onPress: () => openTaskComposer({ sourceConversationId: conversationId }),
    },
    canPerformAction(task, 'cancel', userId) && {
      label: 'Cancel task',
      icon: Ban,
      isDestructive: true,
      onPress: () => onOpenSheet('cancel'),
    },
    task.watcherIds.includes(userId) && {
      label: 'Stop watching',
      icon: EyeOff,
      isDestructive: true,
      onPress: () => onOpenSheet('leave'),
    },
  ];

  return <MenuSheet items={isRefused ? [editItem] : items} {...visibilityProps} />;
}
