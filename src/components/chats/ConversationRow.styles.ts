import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const conversationAvatarSize = 52;

export const useStyles = buildStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  labels: { flex: 1, gap: spacing.xxs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  preview: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wrappingPreview: { flexWrap: 'wrap', rowGap: 0 },
  previewPrefix: { flexDirection: 'row', maxWidth: '42%' },
  fullWidthPrefix: { maxWidth: '100%' },
  previewText: { flexShrink: 1 },
}));
