import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';
import { spacing } from '@/design/spacing';

export const useStyles = buildStyles(({ colors }) => ({
  camera: { flex: 1, alignItems: 'center' },
  timer: {
    marginTop: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.mediaScrim,
  },
  controls: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.lg },
  side: { flex: 1, alignItems: 'center' },
  shutter: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.onMedia,
    borderRadius: radius.round,
  },
  startMark: {
    width: 60,
    height: 60,
    borderRadius: radius.round,
    backgroundColor: colors.recording,
  },
  stopMark: {
    width: 30,
    height: 30,
    borderRadius: radius.inset,
    backgroundColor: colors.recording,
  },
}));
