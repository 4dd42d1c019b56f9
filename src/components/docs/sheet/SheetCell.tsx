import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Pressable } from '@/components/ui/Pressable';
import { durationsMs } from '@/design/motion';
import { maxFontScale } from '@/design/textStyles';
import { selectCellText, type SheetStore } from '@/services/docs/sheetStore';
import { formatCellName, getCellKey, type CellPosition } from '@/utils/docs/cells';

import { CellText } from './CellText';
import { useStyles } from './SheetCell.styles';
import { columnAxis, rowAxis } from './sheetLayout';

interface SheetCellProps extends CellPosition {
  store: SheetStore;
  onSelect: (position: CellPosition) => void;
}

export const SheetCell = memo(function SheetCell(props: SheetCellProps): ReactElement {
  const { store, onSelect, ...position } = props;
  const styles = useStyles();
  const key = getCellKey(position);
  const text = useStore(store, (state) => selectCellText(state, key));
  const isSelected = useStore(store, ({ selection }) => getCellKey(selection) === key);
  const offsetStyle = {
    top: position.rowIndex * rowAxis.cellSizeDp,
    left: position.columnIndex * columnAxis.cellSizeDp,
  };
  return (
    <Pressable
      aria-label={`${formatCellName(position)}, ${text || 'empty'}`}
      feedback="highlight"
      unstable_pressDelay={durationsMs.fast}
      onPress={() => onSelect(position)}
      style={[styles.cell, offsetStyle]}
    >
      {text !== '' && (
        <CellText text={text} variant="callout" maxFontSizeMultiplier={maxFontScale.compact} />
      )}
      {isSelected && <View style={styles.selection} />}
    </Pressable>
  );
});
