import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactElement, type Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { useTheme } from '@/design/themes';

import { Chip } from './Chip';
import { useStyles } from './List.styles';
import { useIsInsideSheet } from './Sheet/sheetStack';
import { Spinner } from './Spinner';

// With FlashList's default, a row that is added or moved to the top is outside the viewport.
const noScrollAnchoring = { disabled: true };

export interface ListPaging {
  isLoadingMore: boolean;
  loadMore: () => void;
  /** Set while the next page has failed to load. */
  retryLoadMore?: () => void;
}

export interface ListProps<Item> extends Omit<FlashListProps<Item>, 'onRefresh' | 'refreshing'> {
  ref?: Ref<FlashListRef<Item>>;
  /** `cards` adds the screen margin and a gap between items. */
  variant?: 'rows' | 'cards';
  /** Enables pull to refresh. The indicator shows until the returned promise settles. */
  onRefresh?: () => Promise<unknown>;
  /** Loads the next page at the end. Its spinner or Retry replaces `ListFooterComponent`. */
  paging?: ListPaging;
  hasFloatingButton?: boolean;
}

export function List<Item>({
  variant = 'rows',
  onRefresh,
  paging,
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
      onEndReached={paging?.loadMore}
      ListFooterComponent={
        paging?.isLoadingMore || paging?.retryLoadMore ? (
          <PagingFooter onRetry={paging.retryLoadMore} />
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

function PagingFooter({ onRetry }: { onRetry?: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      {onRetry ? (
        <Chip label="Couldn’t load more · Retry" icon={RotateCw} onPress={onRetry} />
      ) : (
        <Spinner aria-label="Loading more" />
      )}
    </View>
  );
}

function CardSeparator(): ReactElement {
  const styles = useStyles();
  return <View style={styles.cardSeparator} />;
}
