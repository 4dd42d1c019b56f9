import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function TaskScreen(): ReactElement {
  return (
    <Screen edges={['bottom']}>
      <ScreenHeader title="Task" />
    </Screen>
  );
}
