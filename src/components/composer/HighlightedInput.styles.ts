import { buildStyles } from '@/design/buildStyles';

export const useStyles = buildStyles(({ colors }) => ({
  frame: { overflow: 'hidden' },
  input: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%' },
  highlight: { color: colors.primaryText, backgroundColor: colors.primaryBackground },
  hiddenCopy: { opacity: 0 },
  hiddenText: { color: colors.transparentText },
}));
