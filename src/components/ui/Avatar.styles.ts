import { buildStyles } from '@/design/buildStyles';

export const useStyles = buildStyles(() => ({
  avatar: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
}));
