import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CardGroup } from '@/components/ui/CardGroup';
import { SettingRow } from '@/components/ui/SettingRow';
import { useCounts } from '@/hooks/workspaces/useCounts';
import { useStackNavigation } from '@/navigation/routes';

import { useStyles } from './WatchingRow.styles';

/** Leads to the unfinished tasks that the user watches, which belong to none of the filters. */
export function WatchingRow(): ReactElement | null {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const taskCount = useCounts()?.watching ?? 0;
  if (taskCount === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <CardGroup>
        <SettingRow
          label="Watching"
          icon={Eye}
          value={String(taskCount)}
          onPress={() => navigation.navigate('WatchedTasks')}
        />
      </CardGroup>
    </View>
  );
}
