import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Spinner } from '@/components/ui/Spinner';

import { useStyles } from './ViewerStatus.styles';

interface ViewerStatusProps {
  noun: 'photo' | 'video';
  hasFailed: boolean;
  onRetry: () => void;
}

/** What a viewer shows until its content is loaded. */
export function ViewerStatus({ noun, hasFailed, onRetry }: ViewerStatusProps): ReactElement {
  const styles = useStyles();
  return hasFailed ? (
    <EmptyState
      icon={CloudOff}
      title={`This ${noun} didn’t load`}
      description="You may be offline, or it may have been deleted."
    >
      <Button label="Retry" variant="secondary" onPress={() => onRetry()} />
    </EmptyState>
  ) : (
    <Spinner size="large" style={styles.spinner} />
  );
}
