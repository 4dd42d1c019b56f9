import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/design/themes';
import { tones, type Tone } from '@/design/tones';

import { glyphPaths, type GlyphName } from '../glyphPaths';

const outlinePaths = {
  card: 'M16 0h160a16 16 0 0 1 16 16v16a16 16 0 0 1-16 16H16A16 16 0 0 1 0 32V16A16 16 0 0 1 16 0z',
  incomingBubble:
    'M4 0h168a20 20 0 0 1 20 20v8a20 20 0 0 1-20 20H20A20 20 0 0 1 0 28V4a4 4 0 0 1 4-4z',
  outgoingBubble:
    'M20 0h168a4 4 0 0 1 4 4v24a20 20 0 0 1-20 20H20A20 20 0 0 1 0 28v-8A20 20 0 0 1 20 0z',
};

/** Overlapping translucent strokes approximate a blurred shadow without an SVG filter. */
const shadowStrokeWidths = [14, 11, 8, 5, 2];
const starOffsets = [0, 16, 32, 48, 64];

export interface IllustrationCardContent {
  glyph: GlyphName;
  tone: Tone;
  shape?: keyof typeof outlinePaths;
  /** What the card shows under its first line. */
  detail?: 'text' | 'progress' | 'stars';
}

interface IllustrationCardProps extends IllustrationCardContent {
  x: number;
  y: number;
}

export function IllustrationCard({
  x,
  y,
  glyph,
  tone,
  shape = 'card',
  detail = 'text',
}: IllustrationCardProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <G transform={`translate(${x} ${y})`}>
      <G transform="translate(0 3)" fill="none" stroke={colors.shadow} strokeOpacity={0.012}>
        {shadowStrokeWidths.map((strokeWidth) => (
          <Path key={strokeWidth} d={outlinePaths[shape]} strokeWidth={strokeWidth} />
        ))}
      </G>
      <Path d={outlinePaths[shape]} fill={colors.surface} stroke={colors.border} />
      <Circle cx={24} cy={24} r={14} fill={colors[background]} />
      <Path
        d={glyphPaths[glyph]}
        transform="translate(24 24) scale(0.68) translate(-12 -12)"
        fill="none"
        stroke={colors[foreground]}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={46} y={14} width={110} height={6} rx={3} fill={colors.border} />
      {detail === 'text' && (
        <Rect x={46} y={27} width={70} height={6} rx={3} fill={colors.surfaceMuted} />
      )}
      {detail === 'progress' && (
        <>
          <Rect x={46} y={27} width={130} height={6} rx={3} fill={colors.surfaceMuted} />
          <Rect x={46} y={27} width={72} height={6} rx={3} fill={colors.accent} />
        </>
      )}
      {detail === 'stars' &&
        starOffsets.map((offset) => (
          <Path
            key={offset}
            d={glyphPaths.star}
            transform={`translate(${45 + offset} 23) scale(0.64)`}
            fill={colors.star}
          />
        ))}
    </G>
  );
}
