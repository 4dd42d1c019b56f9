import { buildStyles } from '@/design/buildStyles';

export const useStyles = buildStyles(({ colors }) => ({
  // The caret and the enclosing frame show the focus, so the input has no outline of its own.
  input: { minWidth: 0, padding: 0, color: colors.text, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { textAlignVertical: 'top' },
}));
