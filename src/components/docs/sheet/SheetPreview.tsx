import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { maxFontScale } from '@/design/textStyles';
import type { Cells } from '@/services/api/generated';
import { getUsedRows, listIndexes } from '@/utils/docs/cells';

import { CellText } from './CellText';
import { useStyles } from './SheetPreview.styles';

const previewIndexes = listIndexes(3);

/** Fills its parent with the first three rows and columns that are in use. */
export function SheetPreview({ cells }: { cells: Cells }): ReactElement {
  const styles = useStyles();
  const rows = useMemo(() => getUsedRows(cells), [cells]);
  return (
    <View style={styles.table}>
      {previewIndexes.map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {previewIndexes.map((columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              <CellText
                text={rows[rowIndex]?.[columnIndex] ?? ''}
                variant="footnote"
                maxFontSizeMultiplier={maxFontScale.compact}
              />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
