import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import type { SheetStore } from '@/services/docs/sheetStore';
import { formatColumnName, listIndexes, type CellPosition } from '@/utils/docs/cells';

import { useStyles } from './GridHeaders.styles';
import { columnAxis, rowAxis } from './sheetLayout';

interface GridHeadersProps {
  store: SheetStore;
  indexName: keyof CellPosition;
}

/** The row numbers or the column letters. The selected cell's is highlighted. */
export const GridHeaders = memo(function GridHeaders(props: GridHeadersProps): ReactElement[] {
  const { cellCount } = props.indexName === 'rowIndex' ? rowAxis : columnAxis;
  return listIndexes(cellCount).map((index) => <HeaderCell key={index} {...props} index={index} />);
});

function HeaderCell(props: GridHeadersProps & { index: number }): ReactElement {
  const { store, indexName, index } = props;
  const styles = useStyles();
  const isSelected = useStore(store, ({ selection }) => selection[indexName] === index);
  const isRow = indexName === 'rowIndex';
  return (
    <View style={[styles.cell, isRow ? styles.row : styles.column, isSelected && styles.selected]}>
      <Text
        variant="footnote"
        weight="semibold"
        color={isSelected ? 'primaryText' : 'textSecondary'}
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {isRow ? index + 1 : formatColumnName(index)}
      </Text>
    </View>
  );
}
