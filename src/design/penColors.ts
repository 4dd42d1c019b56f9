import type { PenColor } from '@/services/api/generated';

import type { ColorName } from './palette';

/** A stroke stores the pen's name, so that it is readable in both themes. */
export const penColors: Record<PenColor, ColorName> = {
  ink: 'text',
  orange: 'accent',
  red: 'danger',
  blue: 'info',
  green: 'success',
};
