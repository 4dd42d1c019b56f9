import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { formatInteger } from '@/utils/text/formatCount';
import type { PeopleFilter } from '@/utils/workspaces/peopleRows';

import { useStyles } from './PeopleList.styles';

interface PeopleFilterBarProps {
  filter: PeopleFilter;
  onChange: (filter: PeopleFilter) => void;
  memberCount: number;
  invitationCount: number;
}

export function PeopleFilterBar({
  filter,
  onChange,
  memberCount,
  invitationCount,
}: PeopleFilterBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.filter}>
      <SearchField
        label="Search name or email"
        value={filter.query}
        onChangeText={(query) => onChange({ ...filter, query })}
      />
      <View role="radiogroup" aria-label="People to show" style={styles.chips}>
        <Chip
          label={`Members · ${formatInteger(memberCount)}`}
          isSelected={filter.section === 'members'}
          onPress={() => onChange({ ...filter, section: 'members' })}
        />
        <Chip
          label={`Invited · ${formatInteger(invitationCount)}`}
          isSelected={filter.section === 'invited'}
          onPress={() => onChange({ ...filter, section: 'invited' })}
        />
      </View>
    </View>
  );
}
