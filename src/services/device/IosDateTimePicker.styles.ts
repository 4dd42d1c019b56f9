import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.overlay },
  dismissArea: { flex: 1 },
  panel: {
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.sm },
  picker: { alignSelf: 'center' },
}));
