import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radius } from '@/design/radius';

import { useStyles } from './MessageListSkeleton.styles';

const bubbleShapes = [
  { side: 'incoming', width: '62%', height: 56 },
  { side: 'outgoing', width: '48%', height: 34 },
  { side: 'incoming', width: '74%', height: 78 },
  { side: 'outgoing', width: '68%', height: 56 },
  { side: 'incoming', width: '40%', height: 34 },
  { side: 'outgoing', width: '56%', height: 34 },
] as const;

export function MessageListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.group}>
      {bubbleShapes.map(({ side, ...size }) => (
        <Skeleton key={size.width} {...size} borderRadius={radius.card} style={styles[side]} />
      ))}
    </SkeletonGroup>
  );
}
