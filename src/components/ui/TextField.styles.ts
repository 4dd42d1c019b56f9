import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { cardPadding, spacing } from '@/design/spacing';

/** With the border, a single-line field is as high as a large button. */
const inputHeight = 48;

export const useStyles = buildStyles(({ colors }) => ({
  field: { gap: 6 },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: cardPadding,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  multilineFrame: { flexDirection: 'column', alignItems: 'stretch', paddingBottom: spacing.md },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  inputRow: { flexDirection: 'row', gap: spacing.md },
  singleLineRow: { flex: 1, alignItems: 'center' },
  icon: { height: inputHeight, justifyContent: 'center' },
  input: { flex: 1, minHeight: inputHeight },
  multilineInput: { minHeight: 80, maxHeight: 168, paddingTop: 13 },
  revealButton: { marginRight: -spacing.md },
}));
