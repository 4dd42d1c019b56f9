import { memo, type ReactElement } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useGridAxis } from '@/hooks/docs/useGridAxis';
import type { SheetStore } from '@/services/docs/sheetStore';
import { getCellKey, type CellPosition } from '@/utils/docs/cells';

import { GridHeaders } from './GridHeaders';
import { SheetCell } from './SheetCell';
import { useStyles } from './SheetGrid.styles';
import { columnAxis, rowAxis } from './sheetLayout';

// Overscroll would move the cells away from their headers.
const scrollProps: ScrollViewProps = {
  bounces: false,
  overScrollMode: 'never',
  keyboardShouldPersistTaps: 'always',
  scrollEventThrottle: 16,
};

interface SheetGridProps {
  store: SheetStore;
  /** Must keep its identity, or every cell renders again. */
  onSelect: (position: CellPosition) => void;
}

/** Renders only the cells near the viewport. The headers stay in position and follow the scroll. */
export const SheetGrid = memo(function SheetGrid({
  store,
  onSelect,
}: SheetGridProps): ReactElement {
  const styles = useStyles();
  const {
    scrollRef: verticalRef,
    scrollOffset: offsetY,
    ...rows
  } = useGridAxis(store, 'rowIndex', rowAxis);
  const {
    scrollRef: horizontalRef,
    scrollOffset: offsetX,
    ...columns
  } = useGridAxis(store, 'columnIndex', columnAxis);
  const rowHeaderStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -offsetY.get() }] }));
  const columnHeaderStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -offsetX.get() }],
  }));

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.columnHeaders}>
        <Animated.View style={[styles.columnHeaderTrack, columnHeaderStyle]}>
          <GridHeaders store={store} indexName="columnIndex" />
        </Animated.View>
      </View>
      <View style={styles.body}>
        <View aria-hidden style={styles.rowHeaders}>
          <Animated.View style={[styles.rowHeaderTrack, rowHeaderStyle]}>
            <GridHeaders store={store} indexName="rowIndex" />
          </Animated.View>
        </View>
        <Animated.ScrollView
          {...scrollProps}
          ref={verticalRef}
          testID="sheet-grid"
          keyboardDismissMode="interactive"
          onScrollBeginDrag={rows.releaseSelection}
          style={styles.viewport}
          onLayout={({ nativeEvent: { layout } }) => {
            rows.setSize(layout.height);
            columns.setSize(layout.width);
          }}
          onScroll={({ nativeEvent }) => rows.setOffset(nativeEvent.contentOffset.y)}
        >
          <Animated.ScrollView
            {...scrollProps}
            horizontal
            ref={horizontalRef}
            onScrollBeginDrag={columns.releaseSelection}
            showsHorizontalScrollIndicator={false}
            onScroll={({ nativeEvent }) => columns.setOffset(nativeEvent.contentOffset.x)}
          >
            <View style={styles.cells}>
              {rows.indexes.flatMap((rowIndex) =>
                columns.indexes.map((columnIndex) => (
                  <SheetCell
                    key={getCellKey({ rowIndex, columnIndex })}
                    store={store}
                    rowIndex={rowIndex}
                    columnIndex={columnIndex}
                    onSelect={onSelect}
                  />
                )),
              )}
            </View>
          </Animated.ScrollView>
        </Animated.ScrollView>
      </View>
    </View>
  );
});
