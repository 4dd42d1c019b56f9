import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const avatarSize = 28;

export const useStyles = buildStyles(({ colors }) => ({
  row: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
  groupStart: { marginTop: spacing.xs },
  highlight: { position: 'absolute', inset: 0, backgroundColor: colors.messageHighlight },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  outgoingLine: { justifyContent: 'flex-end' },
  avatar: { width: avatarSize + spacing.sm },
}));
