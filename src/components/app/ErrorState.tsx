import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { getErrorMessage } from '@/services/api/errorMessages';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon={CloudOff} title="This didn’t load" description={getErrorMessage(error)}>
      <Button label="Retry" variant="secondary" onPress={() => onRetry()} />
    </EmptyState>
  );
}
