import { buildStyles } from '@/design/buildStyles';

export const useStyles = buildStyles(() => ({
  list: { flex: 1 },
}));
