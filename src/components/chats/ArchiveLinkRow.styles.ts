import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

import { conversationAvatarSize } from './ConversationRow.styles';

export const useStyles = buildStyles(() => ({
  icon: { width: conversationAvatarSize, alignItems: 'center' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
