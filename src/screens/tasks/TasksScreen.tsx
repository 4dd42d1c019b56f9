import type { ReactElement } from 'react';

import { TabHeader } from '@/components/app/TabHeader';
import { Screen } from '@/components/ui/Screen';

export function TasksScreen(): ReactElement {
  return (
    <Screen edges={['top']}>
      <TabHeader title="Tasks" />
    </Screen>
  );
}
