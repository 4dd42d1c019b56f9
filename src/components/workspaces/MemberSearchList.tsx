import { useState, type ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { matchesSearchQuery } from '@/utils/text/search';

import { MemberRow } from './MemberRow';
import { useStyles } from './MemberSearchList.styles';

interface MemberSearchListProps {
  /** `radio` and `checkbox` mark the rows in `selectedIds`. */
  rowRole: 'button' | 'radio' | 'checkbox';
  selectedIds?: string[];
  excludedIds?: string[];
  onPress: (userId: string) => void;
}

/** The workspace's members under a search field. It fills a screen or a list sheet. */
export function MemberSearchList({
  rowRole,
  selectedIds,
  excludedIds,
  onPress,
}: MemberSearchListProps): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const candidates = useMembers().activeMembers.filter(
    ({ userId }) => !excludedIds?.includes(userId),
  );
  const matches = candidates.filter(({ displayName, email }) =>
    matchesSearchQuery(`${displayName} ${email}`, query),
  );

  return (
    <>
      <SearchField
        label="Search people"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {matches.length > 0 ? (
        <List
          data={matches}
          keyExtractor={({ userId }) => userId}
          renderItem={({ item: { userId } }) => (
            <MemberRow
              userId={userId}
              role={rowRole}
              isSelected={selectedIds?.includes(userId)}
              onPress={() => onPress(userId)}
            />
          )}
        />
      ) : (
        <EmptyState
          illustration="search"
          title={candidates.length > 0 ? 'Nobody by that name' : 'Nobody else to choose'}
          description="An admin can invite more people in Workspace settings."
        />
      )}
    </>
  );
}
