import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/app/ErrorState';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import type { RequestState } from '@/hooks/cache/requestState';
import { useStackNavigation } from '@/navigation/routes';

/** The denied, error or loading state of a screen whose conversation is not cached. */
export function ConversationUnavailableState({ request }: { request: RequestState }): ReactElement {
  const navigation = useStackNavigation();
  if (request.isDenied) {
    return (
      <EmptyState
        icon={Lock}
        title="You’re not in this chat"
        description="Only its members can see it. One of them can add you."
      >
        <Button
          label="Go to chats"
          variant="secondary"
          onPress={() => navigation.popTo('Tabs', { screen: 'Chats' })}
        />
      </EmptyState>
    );
  }
  if (request.error) {
    return <ErrorState error={request.error} onRetry={request.retry} />;
  }
  return <SkeletonList />;
}
