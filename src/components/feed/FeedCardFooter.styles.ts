import { buttonHeights } from '@/components/ui/Button.styles';
import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

import { avatarSize } from './ActorAvatar.styles';

export const useStyles = buildStyles(() => ({
  footer: { marginTop: spacing.xs, marginLeft: avatarSize + spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  // The status tag that replaces Accept keeps the card's height.
  action: { minHeight: buttonHeights.small, justifyContent: 'center', marginLeft: 'auto' },
}));
