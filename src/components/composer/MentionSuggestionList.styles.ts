import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';
import { maxFontScale, textStyles } from '@/design/textStyles';

const rowPadding = 6;
const labelsHeight = textStyles.callout.lineHeight + textStyles.footnote.lineHeight;
const targetHeights = { regular: 180, compact: 130 };
const partialRowRatio = 0.6;

/** A height near the target that ends inside a row, which shows that the list scrolls. */
export function getMaxListHeight(isCompact: boolean, fontScale: number): number {
  const rowHeight = labelsHeight * Math.min(fontScale, maxFontScale.default) + 2 * rowPadding;
  const targetHeight = isCompact ? targetHeights.compact : targetHeights.regular;
  const fullRowCount = Math.round(targetHeight / rowHeight - partialRowRatio);
  return (fullRowCount + partialRowRatio) * rowHeight;
}

export const useStyles = buildStyles(({ colors, elevation }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface, boxShadow: elevation.raised },
  list: { borderRadius: radius.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: rowPadding,
  },
  labels: { flex: 1 },
}));
