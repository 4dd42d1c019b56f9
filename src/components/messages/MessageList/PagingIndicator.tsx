import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Spinner } from '@/components/ui/Spinner';
import type { HistoryPaging } from '@/hooks/messages/useMessages';

import { useStyles } from './PagingIndicator.styles';

interface PagingIndicatorProps {
  paging: HistoryPaging;
  label: string;
}

export function PagingIndicator({ paging, label }: PagingIndicatorProps): ReactElement {
  const { hasMore, isLoading, error, loadMore } = paging;
  const styles = useStyles();
  return (
    <View style={styles.indicator}>
      {isLoading && <Spinner aria-label={`Loading ${label}`} style={styles.spinner} />}
      {hasMore && !isLoading && (
        <Chip
          label={error ? 'Couldn’t load more · Retry' : `Load ${label}`}
          icon={RotateCw}
          onPress={loadMore}
        />
      )}
    </View>
  );
}
