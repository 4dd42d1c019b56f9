import { buildStyles } from '@/design/buildStyles';

export const useStyles = buildStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.border },
}));
