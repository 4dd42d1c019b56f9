import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

import { floatingButtonSize } from './FloatingButton.styles';

export const useStyles = buildStyles(() => ({
  rows: { paddingBottom: spacing.lg },
  cards: { paddingTop: spacing.xxs, paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
  withFloatingButton: { paddingBottom: floatingButtonSize + 2 * spacing.lg },
  cardSeparator: { height: spacing.sm },
  footer: { padding: spacing.lg, alignItems: 'center' },
}));
