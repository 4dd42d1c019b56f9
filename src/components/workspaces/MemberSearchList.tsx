import { useState, type ReactElement } from 'react';

import { ErrorState } from '@/components/app/ErrorState';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { SearchField } from '@/components/ui/SearchField';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useScrollResetRef } from '@/components/ui/useScrollResetRef';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { Member } from '@/services/api/generated';
import { matchesMember } from '@/utils/chats/findChatMatches';
import { findMatchRanges } from '@/utils/text/search';

import { MemberRow } from './MemberRow';
import { useStyles } from './MemberSearchList.styles';

interface MemberSearchListProps {
  /** `radio` and `checkbox` mark the rows in `selectedIds`. */
  rowRole: 'button' | 'radio' | 'checkbox';
  selectedIds?: string[];
  excludedIds?: string[];
  /** Shown above the members while the search field is empty. */
  header?: ReactElement;
  onPress: (userId: string) => void;
}

/** The workspace's members under a search field. It fills a screen or a list sheet. */
export function MemberSearchList({
  rowRole,
  selectedIds,
  excludedIds,
  header,
  onPress,
}: MemberSearchListProps): ReactElement {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const listRef = useScrollResetRef<Member>(query);
  const { activeMembers, isLoading, error, retry } = useMembers();
  const candidates = activeMembers.filter(({ userId }) => !excludedIds?.includes(userId));
  const matches = candidates.filter((member) => matchesMember(member, query));

  return (
    <>
      <SearchField
        label="Search people"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {error && <ErrorState error={error} onRetry={retry} />}
      {isLoading && !error && <SkeletonList avatarSize={40} />}
      {matches.length > 0 && (
        <List
          ref={listRef}
          data={matches}
          keyExtractor={({ userId }) => userId}
          renderItem={({ item: { userId, displayName } }) => (
            <MemberRow
              userId={userId}
              titleRanges={findMatchRanges(displayName, query)}
              role={rowRole}
              isSelected={selectedIds?.includes(userId)}
              onPress={() => onPress(userId)}
            />
          )}
          ListHeaderComponent={query === '' ? header : undefined}
        />
      )}
      {!isLoading && matches.length === 0 && (
        <EmptyState
          illustration="search"
          title={candidates.length > 0 ? 'Nobody by that name' : 'Nobody else to choose'}
          description="An admin can invite more people in Workspace settings."
        />
      )}
    </>
  );
}
