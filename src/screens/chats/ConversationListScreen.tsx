import type { ReactElement } from 'react';

import { TabHeader } from '@/components/app/TabHeader';
import { Screen } from '@/components/ui/Screen';

export function ConversationListScreen(): ReactElement {
  return (
    <Screen edges={['top']}>
      <TabHeader title="Chats" />
    </Screen>
  );
}
