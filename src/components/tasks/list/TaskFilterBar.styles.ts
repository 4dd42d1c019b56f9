import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

const barPadding = 3;

export const useStyles = buildStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    padding: barPadding,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: minTouchTarget,
    paddingHorizontal: spacing.xxs,
    paddingTop: spacing.xs,
    paddingBottom: 6,
    borderRadius: radius.control - barPadding,
  },
  regularSegment: { minWidth: 52 },
  wrappedSegment: {
    minWidth: '30%',
    minHeight: minTouchTarget,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
  },
  selectedSegment: { backgroundColor: colors.primary },
  narrowLabel: { letterSpacing: -0.3 },
  regularLabel: { fontSize: 12, lineHeight: 16 },
}));
