import { buildStyles } from '@/design/buildStyles';
import { radius } from '@/design/radius';

import { inputHeight } from './MessageComposer.styles';

const circleSize = 36;

export const useStyles = buildStyles(({ colors }) => ({
  target: {
    width: inputHeight,
    height: inputHeight,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: circleSize,
    height: circleSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.primaryBackground,
  },
  activeCircle: { backgroundColor: colors.primary },
}));
