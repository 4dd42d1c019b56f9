import { buildStyles } from '@/design/buildStyles';

export const useStyles = buildStyles(() => ({
  fill: { flex: 1 },
}));
