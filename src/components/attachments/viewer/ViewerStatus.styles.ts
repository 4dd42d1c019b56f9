import { buildStyles } from '@/design/buildStyles';

export const useStyles = buildStyles(() => ({
  spinner: { flex: 1 },
}));
