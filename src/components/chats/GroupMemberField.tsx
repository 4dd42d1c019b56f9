import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { MemberSearchList } from '@/components/workspaces/MemberSearchList';
import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { getFirstName } from '@/utils/text/names';
import { toggleItem } from '@/utils/toggleItem';

import { useStyles } from './GroupMemberField.styles';

interface GroupMemberFieldProps {
  selectedIds: string[];
  onChange: (userIds: string[]) => void;
  error?: string;
}

/** The selected members as chips, above the searchable list of all members. */
export function GroupMemberField({
  selectedIds,
  onChange,
  error,
}: GroupMemberFieldProps): ReactElement {
  const styles = useStyles();
  const currentUserId = useUserId();
  const { getDisplayName } = useMembers();
  const chipScrollRef = useRef<ScrollView>(null);
  useAnnouncement(error);

  function toggleMember(userId: string): void {
    onChange(toggleItem(selectedIds, userId));
  }

  return (
    <>
      <View style={styles.selection}>
        {selectedIds.length > 0 && (
          <ScrollView
            ref={chipScrollRef}
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={() => chipScrollRef.current?.scrollToEnd()}
            contentContainerStyle={styles.chips}
          >
            {selectedIds.map((userId) => (
              <Chip
                key={userId}
                variant="tonal"
                label={getFirstName(getDisplayName(userId))}
                aria-label={`Remove ${getDisplayName(userId)}`}
                icon={X}
                onPress={() => toggleMember(userId)}
                style={styles.chip}
              />
            ))}
          </ScrollView>
        )}
        {(error !== undefined || selectedIds.length === 0) && (
          <Text
            role={error ? 'alert' : undefined}
            variant="footnote"
            color={error ? 'danger' : 'textSecondary'}
            style={styles.message}
          >
            {error ?? 'Choose two or more people. You can add others later.'}
          </Text>
        )}
      </View>
      <MemberSearchList
        rowRole="checkbox"
        selectedIds={selectedIds}
        excludedIds={[currentUserId]}
        onPress={toggleMember}
      />
    </>
  );
}
