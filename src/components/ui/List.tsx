import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useState, type ReactElement, type Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { useTheme } from '@/design/themes';

import { useStyles } from './List.styles';
import { useIsInsideSheet } from './Sheet/sheetStack';
import { Spinner } from './Spinner';

// With FlashList's default, a row that is added or moved to the top lands above the viewport.
const noScrollAnchoring = { disabled: true };

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  ref?: Ref<FlashListRef<Item>>;
  /** `cards` adds the screen margin and a gap between items. */
  variant?: 'rows' | 'cards';
  /** Enables pull to refresh. The indicator shows until the returned promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Shows a spinner in place of `ListFooterComponent`. */
  isLoadingMore?: boolean;
  hasFloatingButton?: boolean;
}

export function List<Item>({
  variant = 'rows',
  onRefresh,
  isLoadingMore = false,
  hasFloatingButton = false,
  contentContainerStyle,
  ListFooterComponent,
  ...listProps
}: ListProps<Item>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isInsideSheet = useIsInsideSheet();
  const renderSheetScrollView = useBottomSheetScrollableCreator();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshItems(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh?.().finally(() => setIsRefreshing(false));
  }

  return (
    <FlashList
      renderScrollComponent={isInsideSheet ? renderSheetScrollView : undefined}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={noScrollAnchoring}
      ItemSeparatorComponent={variant === 'cards' ? CardSeparator : undefined}
      ListFooterComponent={
        isLoadingMore ? (
          <Spinner aria-label="Loading more" style={styles.footer} />
        ) : (
          ListFooterComponent
        )
      }
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={() => void refreshItems()}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        )
      }
      contentContainerStyle={StyleSheet.flatten([
        styles[variant],
        hasFloatingButton && styles.withFloatingButton,
        contentContainerStyle,
      ])}
      {...listProps}
    />
  );
}

function CardSeparator(): ReactElement {
  const styles = useStyles();
  return <View style={styles.cardSeparator} />;
}
