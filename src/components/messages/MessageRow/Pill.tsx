import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useMessagePreview } from '@/hooks/messages/useMessagePreview';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import type { Message } from '@/services/api/generated';
import { formatDayLabel } from '@/utils/time/formatDate';

import { useStyles } from './Pill.styles';

export function DayPill({ timestamp }: { timestamp: string }): ReactElement {
  const styles = useStyles();
  const timeContext = useTimeContext();
  return (
    <View style={[styles.pill, styles.day]}>
      <Text role="heading" variant="footnote" weight="medium" color="textSecondary">
        {formatDayLabel(timestamp, timeContext)}
      </Text>
    </View>
  );
}

export function NoticePill({ message }: { message: Message }): ReactElement {
  const styles = useStyles();
  const { text, icon } = useMessagePreview()(message);
  return (
    <View style={[styles.pill, styles.notice]}>
      {icon && <Icon icon={icon} size="xs" color="textSecondary" />}
      <Text variant="footnote" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}
