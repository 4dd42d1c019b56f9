import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Defs, Pattern, Rect, Svg } from 'react-native-svg';

import { useTheme } from '@/design/themes';

/** Fills its parent with a whiteboard's background. */
export const DotGrid = memo(function DotGrid({ spacingDp }: { spacingDp: number }): ReactElement {
  const { colors } = useTheme();
  const patternId = useId();
  const center = spacingDp / 2;
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} width={spacingDp} height={spacingDp} patternUnits="userSpaceOnUse">
          <Circle cx={center} cy={center} r={spacingDp / 18} fill={colors.sheetHandle} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
});
