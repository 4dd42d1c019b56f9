import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function WorkspacePickerScreen(): ReactElement {
  return (
    <Screen edges={['bottom']}>
      <ScreenHeader title="Workspaces" />
    </Screen>
  );
}
