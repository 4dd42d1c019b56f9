import PenTool from 'lucide-react-native/icons/pen-tool';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ReadOnlyNotice } from '@/components/messages/ReadOnlyNotice';
import { IconCircle } from '@/components/ui/IconCircle';
import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { Text } from '@/components/ui/Text';
import type { StrokeHistory } from '@/hooks/docs/useStrokeHistory';
import type { Stroke } from '@/services/api/generated';
import { boardHeight, boardWidth } from '@/utils/docs/strokeGeometry';
import { fitsOnWhiteboard } from '@/utils/docs/strokeRules';

import { DrawingSurface } from './DrawingSurface';
import { useStyles } from './WhiteboardCanvas.styles';
import { defaultTool } from './WhiteboardTool';
import { WhiteboardToolbar } from './WhiteboardToolbar';

interface WhiteboardCanvasProps {
  history: StrokeHistory;
  isReadOnly: boolean;
}

/** The whole board, scaled to fit, above its toolbar. */
export function WhiteboardCanvas({ history, isReadOnly }: WhiteboardCanvasProps): ReactElement {
  const styles = useStyles();
  const { showSnackbar } = useSnackbar();
  const [scale, setScale] = useState(0);
  const [tool, setTool] = useState(defaultTool);
  const [arePenOptionsOpen, setArePenOptionsOpen] = useState(false);
  const [isUntouched, setIsUntouched] = useState(true);

  function commitStrokes(strokes: Stroke[]): void {
    if (fitsOnWhiteboard(strokes)) {
      history.commitStrokes(strokes);
    } else {
      showSnackbar({ message: 'This whiteboard is full. Erase something to keep drawing.' });
    }
  }

  return (
    <>
      <View
        testID="whiteboard-area"
        style={styles.area}
        onLayout={({ nativeEvent: { layout } }) =>
          setScale(Math.min(layout.width / boardWidth, layout.height / boardHeight))
        }
      >
        {scale > 0 && (
          <DrawingSurface
            strokes={history.strokes}
            tool={tool}
            isReadOnly={isReadOnly}
            scale={scale}
            onGestureStart={() => {
              setArePenOptionsOpen(false);
              setIsUntouched(false);
            }}
            onChange={commitStrokes}
          />
        )}
        {isUntouched && !isReadOnly && history.strokes.length === 0 && (
          <View style={styles.hint}>
            <IconCircle icon={PenTool} size={72} />
            <Text color="textSecondary" align="center" style={styles.hintText}>
              Draw with your finger, then save to share it in the chat.
            </Text>
          </View>
        )}
      </View>
      {isReadOnly ? (
        <ReadOnlyNotice subject="whiteboard" />
      ) : (
        <WhiteboardToolbar
          tool={tool}
          history={history}
          arePenOptionsOpen={arePenOptionsOpen}
          onToolChange={(newTool) => {
            setTool(newTool);
            setArePenOptionsOpen(!newTool.isEraser);
          }}
        />
      )}
    </>
  );
}
