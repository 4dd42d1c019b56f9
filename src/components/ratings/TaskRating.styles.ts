import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

import { starSizes } from './StarInput.styles';

/** In a narrower window a row's hint would wrap, and the row's height would change with a tap. */
export const minWidthForRowHint = 360;

const smallStarMargin = (starSizes.small.targetWidth - starSizes.small.iconSize) / 2;

export const useStyles = buildStyles(({ colors }) => ({
  panel: { borderRadius: radius.control, backgroundColor: colors.primaryBackground },
  editablePanel: { paddingTop: spacing.md, paddingBottom: spacing.sm, gap: spacing.xxs },
  finalPanel: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  finalContent: { flex: 1, gap: spacing.xs },
  card: { borderTopWidth: 1, borderTopColor: colors.border, paddingTop: spacing.xs },
  cardScore: { paddingTop: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    // The final score is as tall as the stars, so that no row moves under the next tap.
    minHeight: minTouchTarget - spacing.md,
  },
  // The touch targets extend into the margins, which aligns the first star with the text above.
  rowStars: { marginHorizontal: -smallStarMargin, marginVertical: -spacing.md / 2 },
}));
