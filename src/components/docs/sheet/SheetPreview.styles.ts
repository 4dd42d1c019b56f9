import { buildStyles } from '@/design/buildStyles';

export const useStyles = buildStyles(({ colors }) => ({
  // The background shows through the gaps as grid lines.
  table: { flex: 1, gap: 1, backgroundColor: colors.border },
  row: { flex: 1, flexDirection: 'row', gap: 1 },
  cell: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    backgroundColor: colors.surface,
  },
}));
