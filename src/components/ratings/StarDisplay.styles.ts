import { buildStyles } from '@/design/buildStyles';

export const useStyles = buildStyles(() => ({
  stars: { flexDirection: 'row', gap: 1 },
  filledPart: { position: 'absolute', flexDirection: 'row', overflow: 'hidden' },
}));
