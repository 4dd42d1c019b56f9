import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import { Circle, Svg } from 'react-native-svg';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useTheme } from '@/design/themes';
import type { Stroke } from '@/services/api/generated';
import {
  appendPoint,
  boardHeight,
  boardViewBox,
  boardWidth,
  eraserRadius,
  eraseStrokes,
  toBoardPoint,
  type BoardPoint,
} from '@/utils/docs/strokeGeometry';
import { formatCount } from '@/utils/text/formatCount';

import { DotGrid } from './DotGrid';
import { StrokeLayer } from './StrokeLayer';
import { StrokePath } from './StrokePath';
import type { WhiteboardTool } from './WhiteboardTool';

const dotSpacing = 50;

/** The gesture in progress. */
interface GestureState {
  points: BoardPoint[];
  /** The strokes that the eraser has left. */
  keptStrokes: Stroke[] | undefined;
}

const idleState: GestureState = { points: [], keptStrokes: undefined };

export interface DrawingSurfaceProps {
  strokes: Stroke[];
  tool: WhiteboardTool;
  isReadOnly: boolean;
  /** The size of a board unit in dp. */
  scale: number;
  onGestureStart: () => void;
  /** Called once for each gesture that changed something. */
  onChange: (strokes: Stroke[]) => void;
}

export function DrawingSurface(props: DrawingSurfaceProps): ReactElement {
  const { strokes, tool, isReadOnly, scale, onGestureStart, onChange } = props;
  const [store] = useState(() => createStore(() => idleState));
  const visibleStrokes = useStore(store, (state) => state.keptStrokes ?? strokes);

  function extendGesture(position: { x: number; y: number }): void {
    const point = toBoardPoint(position, scale);
    store.setState(({ points, keptStrokes = strokes }) =>
      tool.isEraser
        ? { points: [point], keptStrokes: eraseStrokes(keptStrokes, points[0] ?? point, point) }
        : { points: appendPoint(points, point) },
    );
  }

  function finishGesture(finalState: State): void {
    const { points, keptStrokes } = store.getState();
    store.setState(idleState);
    // A tap draws a dot, but a touch that a system gesture takes over does not.
    const minPointCount = finalState === State.CANCELLED ? 2 : 1;
    if (keptStrokes && keptStrokes !== strokes) {
      onChange(keptStrokes);
    } else if (!tool.isEraser && points.length >= minPointCount) {
      onChange([...strokes, { color: tool.color, width: tool.width, points }]);
    }
  }

  const gesture = Gesture.Pan()
    .withTestId('drawing')
    .enabled(!isReadOnly)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      onGestureStart();
      extendGesture(event);
    })
    .onUpdate((event) => extendGesture(event))
    .onFinalize((event) => finishGesture(event.state));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Whiteboard with ${formatCount(strokes.length, 'stroke')}`}
        style={{ width: boardWidth * scale, height: boardHeight * scale }}
      >
        <DotGrid spacingDp={dotSpacing * scale} />
        <StrokeLayer strokes={visibleStrokes} viewBox={boardViewBox} />
        <GestureLayer store={store} tool={tool} />
      </View>
    </GestureDetector>
  );
}

interface GestureLayerProps {
  store: StoreApi<GestureState>;
  tool: WhiteboardTool;
}

/** Has its own `Svg`, because any change redraws a whole `Svg` natively. */
function GestureLayer({ store, tool }: GestureLayerProps): ReactElement {
  const { colors } = useTheme();
  const points = useStore(store, (state) => state.points);
  const lastPoint = points.at(-1);
  return (
    <Svg width="100%" height="100%" viewBox={boardViewBox} style={StyleSheet.absoluteFill}>
      {lastPoint &&
        (tool.isEraser ? (
          <Circle
            cx={lastPoint[0]}
            cy={lastPoint[1]}
            r={eraserRadius}
            fill={colors.pressed}
            stroke={colors.outline}
            strokeWidth={3}
          />
        ) : (
          <StrokePath color={tool.color} width={tool.width} points={points} />
        ))}
    </Svg>
  );
}
