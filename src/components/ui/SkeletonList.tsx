import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { useStyles } from './SkeletonList.styles';

interface SkeletonListProps {
  variant?: 'rows' | 'cards';
  rowCount?: number;
  avatarSize?: number;
}

export function SkeletonList({
  variant = 'rows',
  rowCount = 6,
  avatarSize = 44,
}: SkeletonListProps): ReactElement {
  const styles = useStyles();
  const Row = variant === 'cards' ? Card : View;
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.row}>
          <Skeleton width={avatarSize} height={avatarSize} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '45%' : '60%'} height={14} />
            <Skeleton width={index % 2 === 0 ? '85%' : '70%'} />
          </View>
        </Row>
      ))}
    </SkeletonGroup>
  );
}
