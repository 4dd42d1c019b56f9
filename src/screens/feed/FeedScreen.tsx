import type { ReactElement } from 'react';

import { ListStates } from '@/components/app/ListStates';
import { TabHeader } from '@/components/app/TabHeader';
import { EmptyFeed } from '@/components/feed/EmptyFeed';
import { FeedList } from '@/components/feed/FeedList';
import { MarkAllReadButton } from '@/components/feed/MarkAllReadButton';
import { Screen } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { usePrefetchConversations } from '@/hooks/chats/usePrefetchConversations';
import { useFeed } from '@/hooks/feed/useFeed';

export function FeedScreen(): ReactElement {
  const feed = useFeed();
  usePrefetchConversations(feed.items);
  return (
    <Screen edges={['top']}>
      <TabHeader title="Feed" action={<MarkAllReadButton feedItems={feed.items} />} />
      <ListStates
        list={feed}
        skeleton={<SkeletonList variant="cards" />}
        emptyState={<EmptyFeed />}
      >
        <FeedList feed={feed} />
      </ListStates>
    </Screen>
  );
}
