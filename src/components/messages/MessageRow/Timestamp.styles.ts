import { buildStyles } from '@/design/buildStyles';
import { iconSizes } from '@/design/sizes';
import { spacing } from '@/design/spacing';

/** Equal for every send state, so that a change of state never resizes a bubble. */
export const sendStateWidth = iconSizes.sm + spacing.xxs;

export const useStyles = buildStyles(() => ({
  timestamp: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    minHeight: iconSizes.sm,
    marginStart: 'auto',
  },
  sendState: { width: sendStateWidth, alignItems: 'flex-end' },
}));
