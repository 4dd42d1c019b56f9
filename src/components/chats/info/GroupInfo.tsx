import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { CardSegment } from '@/components/ui/CardSegment';
import { IconButton } from '@/components/ui/IconButton';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingRow } from '@/components/ui/SettingRow';
import { Tag } from '@/components/ui/Tag';
import { MemberRow } from '@/components/workspaces/MemberRow';
import { useGroupMembers } from '@/hooks/chats/useGroupMembers';
import { useUserId } from '@/hooks/session/useUserServices';
import type { Conversation, Member } from '@/services/api/generated';
import { formatCount } from '@/utils/text/formatCount';

import { ConversationOverview } from './ConversationOverview';
import { ConversationSettingsCard } from './ConversationSettingsCard';
import { useStyles } from './GroupInfo.styles';
import { GroupSheets, type GroupSheetName } from './GroupSheets';
import { ParticipantSheets } from './ParticipantSheets';

const minMemberCountForSearch = 10;

function ParticipantTag({
  group,
  member,
}: {
  group: Conversation;
  member: Member;
}): ReactElement | null {
  if (member.userId === group.createdBy) {
    return <Tag label="Creator" tone="primary" />;
  }
  return member.role === 'admin' ? <Tag label="Admin" tone="neutral" /> : null;
}

export function GroupInfo({ group }: { group: Conversation }): ReactElement {
  const styles = useStyles();
  const userId = useUserId();
  const members = useGroupMembers(group);
  const [openSheet, setOpenSheet] = useState<GroupSheetName>();
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const memberCount = group.participants.length;

  const header = (
    <>
      <ConversationOverview
        conversation={group}
        subtitle={`Group · ${formatCount(memberCount, 'member')}`}
        action={{ label: 'Rename', icon: Pencil, onPress: () => setOpenSheet('rename') }}
      >
        <ConversationSettingsCard conversationId={group.id}>
          <SettingRow
            label="Leave group"
            icon={LogOut}
            isDestructive
            onPress={() => setOpenSheet('leave')}
          />
        </ConversationSettingsCard>
        <View style={styles.sectionHeader}>
          <SectionLabel>{`Members · ${memberCount}`}</SectionLabel>
          {memberCount >= minMemberCountForSearch && (
            <IconButton
              icon={Search}
              label="Find a member"
              iconSize="md"
              color="textSecondary"
              onPress={() => setOpenSheet('search')}
              style={styles.searchButton}
            />
          )}
        </View>
      </ConversationOverview>
      <CardSegment isFirst>
        <ListRow
          title="Add members"
          leading={<Avatar tint="orange" icon={UserPlus} />}
          onPress={() => setOpenSheet('add')}
        />
      </CardSegment>
    </>
  );

  return (
    <>
      <List
        data={members}
        keyExtractor={(member) => member.userId}
        renderItem={({ item: member, index }) => (
          <CardSegment isLast={index === members.length - 1}>
            <MemberRow
              userId={member.userId}
              trailing={<ParticipantTag group={group} member={member} />}
              onPress={
                member.userId === userId ? undefined : () => setSelectedUserId(member.userId)
              }
            />
          </CardSegment>
        )}
        ListHeaderComponent={header}
        contentContainerStyle={styles.content}
      />
      <GroupSheets
        group={group}
        openSheet={openSheet}
        onClose={() => setOpenSheet(undefined)}
        onSelectParticipant={setSelectedUserId}
      />
      <ParticipantSheets
        group={group}
        selectedUserId={selectedUserId}
        onClose={() => setSelectedUserId(undefined)}
      />
    </>
  );
}
