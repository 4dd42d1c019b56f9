import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';

import { logoColors } from '@/design/logoColors';

export function Logo({ size = 84 }: { size?: number }): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={logoColors.gradientStart} />
            <Stop offset="1" stopColor={logoColors.gradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width={96} height={96} rx={24} fill={`url(#${gradientId})`} />
        <Path
          d="M34 22h28a14 14 0 0 1 14 14v18a14 14 0 0 1-14 14H40L24 79c-2 1-4 0-4-2V36a14 14 0 0 1 14-14z"
          fill={logoColors.bubble}
        />
        <Path
          d="m35 46 9 9 18-19"
          fill="none"
          stroke={logoColors.check}
          strokeWidth={7}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
