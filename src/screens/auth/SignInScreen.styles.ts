import { buildStyles } from '@/design/buildStyles';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(() => ({
  content: { paddingHorizontal: spacing.xxl, paddingBottom: 0 },
  form: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  brand: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.xxl },
  name: { marginTop: spacing.sm, fontSize: 34, lineHeight: 40 },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
}));
