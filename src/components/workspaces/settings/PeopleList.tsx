import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardGroup } from '@/components/ui/CardGroup';
import { CardSegment } from '@/components/ui/CardSegment';
import { InlineError } from '@/components/ui/InlineError';
import { List } from '@/components/ui/List';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useSentInvitations } from '@/hooks/workspaces/useSentInvitations';
import { getErrorMessage } from '@/services/api/errorMessages';
import { refreshQueries } from '@/services/cache/refreshQueries';
import { getPeopleRows, type PeopleFilter, type PeopleRow } from '@/utils/workspaces/peopleRows';

import { InviteForm } from './InviteForm';
import { ManagedMemberRow } from './ManagedMemberRow';
import { PeopleFilterBar } from './PeopleFilterBar';
import { useStyles } from './PeopleList.styles';
import { SentInvitationRow } from './SentInvitationRow';

/** With more people than this, the list shows one section at a time, under a search field. */
const maxUnfilteredCount = 12;

/** The invite form above the members and the pending invitations. */
export function PeopleList(): ReactElement {
  const styles = useStyles();
  const { queryClient } = useUserServices();
  const { activeMembers, isLoading } = useMembers();
  const { data: invitations, error, refetch } = useSentInvitations();
  const [filter, setFilter] = useState<PeopleFilter>({ section: 'members', query: '' });
  const invitationCount = invitations?.length ?? 0;
  const isFiltered = activeMembers.length + invitationCount > maxUnfilteredCount;
  const rows = useMemo(
    () => getPeopleRows(activeMembers, invitations ?? [], isFiltered ? filter : undefined),
    [activeMembers, invitations, isFiltered, filter],
  );

  function renderRow({ item, index }: { item: PeopleRow; index: number }): ReactElement {
    if (item.kind === 'heading') {
      return <SectionLabel style={styles.heading}>{item.title}</SectionLabel>;
    }
    const isFirst = rows[index - 1]?.kind !== item.kind;
    const isLast = rows[index + 1]?.kind !== item.kind;
    return (
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {item.kind === 'member' ? (
          <ManagedMemberRow member={item.member} />
        ) : (
          <SentInvitationRow invitation={item.invitation} />
        )}
      </CardSegment>
    );
  }

  return (
    <List
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      keyboardDismissMode="on-drag"
      onRefresh={() => refreshQueries(queryClient)}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <InviteForm />
          {isFiltered && (
            <PeopleFilterBar
              filter={filter}
              onChange={setFilter}
              memberCount={activeMembers.length}
              invitationCount={invitationCount}
            />
          )}
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {isLoading && !error && (
            <CardGroup>
              <SkeletonList rowCount={4} avatarSize={40} />
            </CardGroup>
          )}
          {isFiltered && rows.length === 0 && (
            <Text color="textSecondary" align="center">
              {filter.query ? 'Nobody by that name or email' : 'No invitations are waiting'}
            </Text>
          )}
          {error && !invitations && (
            <>
              <InlineError message={`Invitations didn’t load. ${getErrorMessage(error)}`} />
              <Button label="Retry" variant="secondary" onPress={refetch} />
            </>
          )}
        </View>
      }
    />
  );
}
