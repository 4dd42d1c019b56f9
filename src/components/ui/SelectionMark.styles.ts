import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';

export const useStyles = buildStyles(({ colors }) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.round,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
