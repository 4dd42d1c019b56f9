import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  link: { textDecorationLine: 'underline' },
  inlineTimestamp: { position: 'absolute', end: 0, bottom: 0 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, marginTop: spacing.xxs },
}));
