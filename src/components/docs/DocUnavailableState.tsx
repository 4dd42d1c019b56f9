import Lock from 'lucide-react-native/icons/lock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ErrorState } from '@/components/app/ErrorState';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radius } from '@/design/radius';
import type { RequestState } from '@/hooks/cache/requestState';
import { useStackNavigation } from '@/navigation/routes';
import type { DocKind } from '@/services/api/generated';
import { getFailure } from '@/services/api/requestFailure';
import { listIndexes } from '@/utils/docs/cells';

import { docKinds } from './docKinds';
import { useStyles } from './DocUnavailableState.styles';

const skeletonRowCounts: Record<DocKind, number> = { whiteboard: 1, sheet: 14 };

interface DocUnavailableStateProps {
  kind: DocKind;
  request: RequestState;
}

/** The whole screen of an editor whose doc is loading, failed to load, or is gone. */
export function DocUnavailableState({ kind, request }: DocUnavailableStateProps): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Screen header={<ScreenHeader title={docKinds[kind].label} onBack={navigation.goBack} />}>
      <ConnectionBanner />
      <StateContent kind={kind} request={request} />
    </Screen>
  );
}

function StateContent({ kind, request }: DocUnavailableStateProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  if (request.isDenied) {
    const explanation =
      getFailure(request.error).code === 'not_found'
        ? {
            icon: Trash,
            title: `This ${kind} was deleted`,
            description: 'The person who shared it removed it from the chat.',
          }
        : {
            icon: Lock,
            title: `You don’t have access to this ${kind}`,
            description: 'Only the people in its chat can open it.',
          };
    return (
      <EmptyState {...explanation}>
        <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }
  if (request.error) {
    return <ErrorState error={request.error} onRetry={request.retry} />;
  }
  return (
    <SkeletonGroup style={styles.skeleton}>
      {listIndexes(skeletonRowCounts[kind]).map((index) => (
        <Skeleton key={index} borderRadius={radius.inset} style={styles.skeletonRow} />
      ))}
    </SkeletonGroup>
  );
}
