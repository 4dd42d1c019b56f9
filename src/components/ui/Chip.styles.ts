import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

/** The height inside the border. */
export const chipHeight = 32;

export const useStyles = buildStyles(({ colors }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: radius.round,
  },
  outlined: { backgroundColor: colors.surface, borderColor: colors.border },
  tonal: { backgroundColor: colors.primaryBackground, borderColor: colors.primaryBackground },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: chipHeight,
    paddingHorizontal: spacing.md,
    borderRadius: radius.round,
  },
  compact: { paddingHorizontal: spacing.xs },
  withLeading: { paddingLeft: spacing.xs },
  withDismiss: { paddingRight: 0 },
  label: { flexShrink: 1 },
}));
