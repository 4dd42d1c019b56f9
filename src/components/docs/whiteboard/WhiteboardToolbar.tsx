import Eraser from 'lucide-react-native/icons/eraser';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useSnackbarOffset } from '@/components/ui/Snackbar/useSnackbarOffset';
import { penColors } from '@/design/penColors';
import type { StrokeHistory } from '@/hooks/docs/useStrokeHistory';
import type { PenColor } from '@/services/api/generated';

import { ToolButton } from './ToolButton';
import { penWidths, type WhiteboardTool } from './WhiteboardTool';
import { toolbarHeight, useStyles } from './WhiteboardToolbar.styles';

/** Below this width, eight full touch targets do not fit, and the colors move to the pen's options. */
const minWidthForColorsDp = 375;

const colorOptions: { color: PenColor; label: string }[] = [
  { color: 'ink', label: 'Ink pen' },
  { color: 'orange', label: 'Orange pen' },
  { color: 'red', label: 'Red pen' },
  { color: 'blue', label: 'Blue pen' },
  { color: 'green', label: 'Green pen' },
];

const widthOptions = [
  { width: penWidths.thin, label: 'Thin line', dotSize: 5 },
  { width: penWidths.medium, label: 'Medium line', dotSize: 10 },
  { width: penWidths.thick, label: 'Thick line', dotSize: 18 },
];

interface WhiteboardToolbarProps {
  tool: WhiteboardTool;
  history: StrokeHistory;
  arePenOptionsOpen: boolean;
  onToolChange: (tool: WhiteboardTool) => void;
}

export function WhiteboardToolbar(props: WhiteboardToolbarProps): ReactElement {
  const { tool, history, arePenOptionsOpen, onToolChange } = props;
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < minWidthForColorsDp;
  useSnackbarOffset(toolbarHeight);

  const colorButtons = colorOptions.map(({ color, label }) => (
    <ToolButton
      key={color}
      label={label}
      color={penColors[color]}
      isSelected={!tool.isEraser && tool.color === color}
      onPress={() => onToolChange({ ...tool, color, isEraser: false })}
    />
  ));

  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.pill}>
          <View role="radiogroup" aria-label="Tool" style={styles.tools}>
            {isNarrow ? (
              <ToolButton
                label="Pen"
                color={penColors[tool.color]}
                isSelected={!tool.isEraser}
                onPress={() => onToolChange({ ...tool, isEraser: false })}
              />
            ) : (
              colorButtons
            )}
            <View style={styles.divider} />
            <ToolButton
              label="Eraser"
              color="accent"
              isSelected={tool.isEraser}
              onPress={() => onToolChange({ ...tool, isEraser: true })}
            >
              <Icon icon={Eraser} size={22} color={tool.isEraser ? 'primaryText' : 'text'} />
            </ToolButton>
          </View>
          <IconButton
            icon={Undo2}
            label="Undo"
            isDisabled={!history.hasChanges}
            onPress={history.undoChange}
          />
          <IconButton
            icon={Redo2}
            label="Redo"
            isDisabled={!history.canRedo}
            onPress={history.redoChange}
          />
        </View>
      </View>
      {arePenOptionsOpen && (
        <View style={styles.penOptions}>
          <View role="radiogroup" aria-label="Line width" style={styles.pill}>
            {widthOptions.map(({ width, label, dotSize }) => (
              <ToolButton
                key={width}
                label={label}
                color={penColors[tool.color]}
                dotSize={dotSize}
                isSelected={tool.width === width}
                onPress={() => onToolChange({ ...tool, width })}
              />
            ))}
          </View>
          {isNarrow && (
            <View role="radiogroup" aria-label="Color" style={styles.pill}>
              {colorButtons}
            </View>
          )}
        </View>
      )}
    </>
  );
}
