import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';

import { useStyles } from './TaskListSkeleton.styles';

const titleWidths = ['55%', '40%', '62%', '48%', '58%'] as const;

export function TaskListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.list}>
      {titleWidths.map((titleWidth) => (
        <Card key={titleWidth} style={styles.card}>
          <View style={styles.line}>
            <Skeleton width={titleWidth} height={16} />
            <Skeleton width={64} height={22} />
          </View>
          <View style={styles.line}>
            <Skeleton width="38%" />
            <Skeleton width="30%" />
          </View>
          <Skeleton height={6} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
