import { buildStyles } from '@/design/buildStyles';

export const useStyles = buildStyles(() => ({
  page: { overflow: 'hidden' },
  fill: { flex: 1 },
}));
