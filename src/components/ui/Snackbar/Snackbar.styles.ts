import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { minTouchTarget } from '@/design/sizes';
import { spacing } from '@/design/spacing';

export const snackbarMargin = spacing.sm;

export const useStyles = buildStyles(({ colors, elevation }) => ({
  container: {
    position: 'absolute',
    left: snackbarMargin,
    right: snackbarMargin,
    marginVertical: snackbarMargin,
  },
  snackbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.control,
    backgroundColor: colors.inverseSurface,
    boxShadow: elevation.raised,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  messageBesideAction: { flexBasis: '70%' },
  actions: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  action: {
    minWidth: minTouchTarget,
    minHeight: minTouchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}));
