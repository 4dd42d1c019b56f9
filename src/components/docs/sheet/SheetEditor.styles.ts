import { buildStyles } from '@/design/buildStyles';

export const useStyles = buildStyles(({ colors }) => ({
  container: { flex: 1, backgroundColor: colors.surface },
}));
