import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';

import { useStyles } from './TaskPartyLine.styles';

interface TaskPartyLineProps {
  userId: string;
  label: string;
  /** The deadline. It moves to a line of its own when both do not fit. */
  children: ReactNode;
}

export function TaskPartyLine({ userId, label, children }: TaskPartyLineProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.party}>
        <MemberAvatar userId={userId} size={22} />
        <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.name}>
          {label}
        </Text>
      </View>
      {children}
    </View>
  );
}
