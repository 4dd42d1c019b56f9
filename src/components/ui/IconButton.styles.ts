import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';

export const useStyles = buildStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  plain: {},
  primary: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.primaryBackground },
  muted: { backgroundColor: colors.surfaceMuted },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
