import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ elevation }) => ({
  container: { position: 'absolute', end: spacing.sm + spacing.xxs, bottom: spacing.sm },
  button: { boxShadow: elevation.raised },
  badge: { position: 'absolute', top: -spacing.md, alignSelf: 'center', pointerEvents: 'none' },
}));
