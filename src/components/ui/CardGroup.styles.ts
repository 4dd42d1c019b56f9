import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';

export const useStyles = buildStyles(() => ({
  card: { padding: 0 },
  rows: { overflow: 'hidden', borderRadius: radius.card },
}));
