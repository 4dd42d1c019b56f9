import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { resampleLevels } from '@/utils/attachments/resampleLevels';
import { formatDuration } from '@/utils/time/formatDuration';

import { LevelBars } from '../LevelBars';
import { useStyles } from './SeekBar.styles';

const barCount = 24;
/** Less than the offset at which the row's swipe to reply activates. */
const dragActivationDp = 4;
const accessibilityStepSec = 5;

interface SeekBarProps {
  levels: number[];
  positionSec: number;
  durationSec: number;
  /** Otherwise a drag is left to the row, and only a tap seeks. */
  isDraggable: boolean;
  onSeek: (positionSec: number) => void;
}

export function SeekBar(props: SeekBarProps): ReactElement {
  const { levels, positionSec, durationSec, isDraggable, onSeek } = props;
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [draggedFraction, setDraggedFraction] = useState<number>();
  const fraction = draggedFraction ?? positionSec / Math.max(1, durationSec);

  function seekTo(targetSec: number): void {
    onSeek(Math.min(durationSec, Math.max(0, targetSec)));
  }

  function handleGestureEnd({ x }: { x: number }, isCompleted: boolean): void {
    if (isCompleted) {
      seekTo((x / width) * durationSec);
    }
    setDraggedFraction(undefined);
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .enabled(isDraggable)
      .activeOffsetX([-dragActivationDp, dragActivationDp])
      .onUpdate(({ x }) => setDraggedFraction(x / width))
      .onEnd(handleGestureEnd),
    // A longer or moving touch is the bubble's long press or the list's scroll.
    Gesture.Tap().runOnJS(true).maxDuration(300).maxDistance(10).onEnd(handleGestureEnd),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={`${formatDuration(positionSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          seekTo(positionSec + (actionName === 'increment' ? 1 : -1) * accessibilityStepSec)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.bar}
      >
        <LevelBars
          levels={resampleLevels(levels, barCount)}
          activeCount={Math.ceil(fraction * barCount)}
        />
      </View>
    </GestureDetector>
  );
}
