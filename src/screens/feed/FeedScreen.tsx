import type { ReactElement } from 'react';

import { TabHeader } from '@/components/app/TabHeader';
import { Screen } from '@/components/ui/Screen';

export function FeedScreen(): ReactElement {
  return (
    <Screen edges={['top']}>
      <TabHeader title="Feed" />
    </Screen>
  );
}
