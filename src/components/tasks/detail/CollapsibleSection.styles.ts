import { buildStyles } from '@/design/buildStyles';

export const useStyles = buildStyles(() => ({
  viewport: { overflow: 'hidden' },
}));
