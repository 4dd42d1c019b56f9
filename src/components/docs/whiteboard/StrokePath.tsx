import { memo, type ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { penColors } from '@/design/penColors';
import { useTheme } from '@/design/themes';
import type { Stroke } from '@/services/api/generated';
import { buildPathData } from '@/utils/docs/strokeGeometry';

export const StrokePath = memo(function StrokePath({ color, width, points }: Stroke): ReactElement {
  const { colors } = useTheme();
  return (
    <Path
      d={buildPathData(points)}
      fill="none"
      stroke={colors[penColors[color]]}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
