import { buildStyles } from '@/design/buildStyles';

export const useStyles = buildStyles(({ colors }) => ({
  match: { backgroundColor: colors.highlight },
}));
