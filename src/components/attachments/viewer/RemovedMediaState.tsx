import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';

export function RemovedMediaState({ noun }: { noun: 'photo' | 'video' }): ReactElement {
  return (
    <EmptyState
      icon={ImageOff}
      title={`This ${noun} is no longer available`}
      description="It was deleted, or you’re no longer in its chat."
    />
  );
}
