import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Svg } from 'react-native-svg';

import type { Stroke } from '@/services/api/generated';

import { StrokePath } from './StrokePath';

// Strokes have no ids. With indexes as keys, erasing one would render every later one again.
const keysByStroke = new WeakMap<Stroke, number>();
let nextKey = 0;

function getRenderKey(stroke: Stroke): number {
  const key = keysByStroke.get(stroke) ?? nextKey++;
  keysByStroke.set(stroke, key);
  return key;
}

interface StrokeLayerProps {
  strokes: Stroke[];
  viewBox: string;
}

/** Fills its parent with finished strokes. */
export const StrokeLayer = memo(function StrokeLayer(props: StrokeLayerProps): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={props.viewBox} style={StyleSheet.absoluteFill}>
      {props.strokes.map((stroke) => (
        <StrokePath key={getRenderKey(stroke)} {...stroke} />
      ))}
    </Svg>
  );
});
