import type { ReactElement } from 'react';

import { TabHeader } from '@/components/app/TabHeader';
import { Screen } from '@/components/ui/Screen';

export function AccountScreen(): ReactElement {
  return (
    <Screen edges={['top']}>
      <TabHeader title="Profile" />
    </Screen>
  );
}
