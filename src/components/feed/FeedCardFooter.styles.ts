import { buttonHeights } from '@/components/ui/Button.styles';
import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

import { avatarSize } from './ActorAvatar.styles';

/** In a narrower window, the stars and their hint share a line only at the card's full width. */
export const minWidthForIndentedStars = 384;

export const useStyles = buildStyles(() => ({
  footer: { marginTop: spacing.xs, marginLeft: avatarSize + spacing.md },
  unindented: { marginTop: spacing.sm, marginLeft: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  // The status tag that replaces Accept keeps the card's height.
  action: { minHeight: buttonHeights.small, justifyContent: 'center', marginLeft: 'auto' },
}));
