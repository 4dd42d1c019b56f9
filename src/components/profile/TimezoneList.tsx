import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { useScrollResetRef } from '@/components/ui/useScrollResetRef';
import type { TimezoneSetting } from '@/hooks/profile/useProfileWrites';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useDevice } from '@/services/device/DeviceContext';
import { findMatchRanges } from '@/utils/text/search';
import { formatTime } from '@/utils/time/formatTime';
import { formatUtcOffset } from '@/utils/time/formatUtcOffset';
import { getTimezoneCity } from '@/utils/time/getTimezoneCity';
import { searchTimezones, type TimezoneOption } from '@/utils/time/searchTimezones';
import { toTimestamp } from '@/utils/time/wallClock';

import { useStyles } from './TimezoneList.styles';

interface TimezoneListProps {
  setting: TimezoneSetting;
  onSelect: (setting: TimezoneSetting) => void;
}

/** "Automatic", then every city, under a search field. The selected city comes first. */
export function TimezoneList({ setting, onSelect }: TimezoneListProps): ReactElement {
  const styles = useStyles();
  const deviceTimezone = useDevice().localization.getTimezone();
  const [query, setQuery] = useState('');
  const listRef = useScrollResetRef<TimezoneOption>(query);
  const selectedTimezone = setting.isTimezoneAutomatic ? undefined : setting.timezone;
  const matches = searchTimezones(query);
  const options = [
    ...matches.filter(({ timezone }) => timezone === selectedTimezone),
    ...matches.filter(({ timezone }) => timezone !== selectedTimezone),
  ];

  const automaticRow = (
    <>
      <ListRow
        role="radio"
        title="Automatic"
        subtitle={`Follows this phone · ${getTimezoneCity(deviceTimezone)}`}
        trailing={<CurrentTime timezone={deviceTimezone} />}
        isSelected={setting.isTimezoneAutomatic}
        onPress={() => onSelect({ timezone: deviceTimezone, isTimezoneAutomatic: true })}
      />
      <Divider />
    </>
  );

  return (
    <>
      <SearchField
        label="Search city or country"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {options.length === 0 ? (
        <EmptyState
          illustration="search"
          title="No city by that name"
          description="Try the nearest large city, or the country."
        />
      ) : (
        <List
          ref={listRef}
          data={options}
          keyExtractor={({ timezone }) => timezone}
          ListHeaderComponent={query === '' ? automaticRow : undefined}
          renderItem={({ item: { timezone, city, description } }) => (
            <ListRow
              role="radio"
              title={city}
              titleRanges={findMatchRanges(city, query)}
              subtitle={description}
              subtitleRanges={findMatchRanges(description, query)}
              trailing={<CurrentTime timezone={timezone} />}
              isSelected={timezone === selectedTimezone}
              onPress={() => onSelect({ timezone, isTimezoneAutomatic: false })}
            />
          )}
        />
      )}
    </>
  );
}

function CurrentTime({ timezone }: { timezone: string }): ReactElement {
  const styles = useStyles();
  const { now, uses24HourClock } = useTimeContext();
  return (
    <View style={styles.time}>
      <Text variant="callout" weight="medium">
        {formatTime(toTimestamp(now), { timezone, uses24HourClock })}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatUtcOffset(timezone, now)}
      </Text>
    </View>
  );
}
