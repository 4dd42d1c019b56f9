import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';

export const useStyles = buildStyles(({ colors }) => ({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  small: { minWidth: 16, minHeight: 16, paddingHorizontal: 4 },
  medium: { minWidth: 20, minHeight: 20, paddingHorizontal: 6 },
  primary: { backgroundColor: colors.primary },
  neutral: { backgroundColor: colors.textSecondary },
}));
