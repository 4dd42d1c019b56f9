import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radius } from '@/design/radius';

import { useStyles } from './TaskDetailSkeleton.styles';

export function TaskDetailSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <View style={styles.header}>
        <Skeleton width="60%" height={24} />
        <View style={styles.fields}>
          <Skeleton width="42%" height={32} />
          <Skeleton width="42%" height={32} />
        </View>
        <Skeleton height={6} />
        <Skeleton height={44} borderRadius={radius.control} />
      </View>
      <View style={styles.messages}>
        <Skeleton width="65%" height={56} borderRadius={radius.card} />
        <Skeleton width="50%" height={40} borderRadius={radius.card} style={styles.ownMessage} />
        <Skeleton width="40%" height={40} borderRadius={radius.card} />
      </View>
    </SkeletonGroup>
  );
}
