import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/app/ErrorState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { MessageSearch } from '@/hooks/chats/useMessageSearch';
import { getErrorMessage } from '@/services/api/errorMessages';

import { ListNotice } from './ListNotice';

const offlineText = 'Searching messages needs a connection.';

/** Fills the screen while a search has no results. */
export function MessageSearchEmptyState({ search }: { search: MessageSearch }): ReactElement {
  if (search.isOffline) {
    return (
      <EmptyState
        icon={WifiOff}
        title="You’re offline"
        description={`${offlineText} Results appear as soon as you’re back.`}
      />
    );
  }
  if (search.isLoading) {
    return <SkeletonList avatarSize={40} />;
  }
  if (search.error) {
    return <ErrorState error={search.error} onRetry={search.refresh} />;
  }
  return (
    <EmptyState
      illustration="search"
      title="No results"
      description="Check the spelling, or try fewer words."
    />
  );
}

/** Follows the chats and people that match, while the messages are missing. */
export function MessageSearchFooter({ search }: { search: MessageSearch }): ReactElement | null {
  if (search.isOffline) {
    return <ListNotice icon={WifiOff} text={offlineText} />;
  }
  if (search.error) {
    return (
      <ListNotice
        icon={CircleAlert}
        text={`Messages weren’t searched. ${getErrorMessage(search.error)}`}
        action={<Button label="Retry" variant="text" onPress={search.refresh} />}
      />
    );
  }
  const isWaiting = search.isLoading && search.items.length === 0;
  return isWaiting ? <SkeletonList rowCount={2} avatarSize={40} /> : null;
}
