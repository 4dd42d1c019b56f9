import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';
import { textStyles } from '@/design/textStyles';

/** The height of the pill with one line of text, and the diameter of the button beside it. */
export const pillHeight = 48;

const borderWidth = 2;

export const inputHeight = pillHeight - 2 * borderWidth;
/** Half of a seventh line shows that the text scrolls. */
export const maxInputHeight = Math.round(inputHeight + 5.5 * textStyles.body.lineHeight);

/** The vertical padding that makes one line of text as high as the buttons beside it. */
export function getInputPadding(fontScale: number): number {
  return Math.max(0, (inputHeight - textStyles.body.lineHeight * fontScale) / 2);
}

export const useStyles = buildStyles(({ colors, elevation }) => ({
  composer: { gap: 6, padding: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  pill: {
    flex: 1,
    borderWidth,
    borderColor: colors.surface,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: elevation.card,
  },
  taskPill: { borderColor: colors.accent },
  error: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end' },
  input: { flex: 1, alignSelf: 'center', marginLeft: spacing.xs, marginRight: spacing.md },
  actionButton: { boxShadow: elevation.card },
}));
