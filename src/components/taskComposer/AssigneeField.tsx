import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from '@/components/ui/FieldError';
import { IconCircle } from '@/components/ui/IconCircle';
import { Pressable } from '@/components/ui/Pressable';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { MemberPickerSheet } from '@/components/workspaces/MemberPickerSheet';
import { maxFontScale } from '@/design/textStyles';
import { useScaledWindowSize } from '@/design/useScaledWindowSize';
import { useRecentAssigneeIds } from '@/hooks/composer/useRecentAssigneeIds';
import { useShortName } from '@/hooks/composer/useShortName';
import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';

import { avatarSize, useStyles } from './AssigneeField.styles';

const minWidthForSixColumns = 360;
/** "Me" and "All". */
const fixedColumnCount = 2;

interface AssigneeFieldProps {
  assigneeId: string | null;
  error: string | undefined;
  onSelect: (userId: string) => void;
}

/** One row of recent assignees, with every member behind its last button. */
export function AssigneeField({ assigneeId, error, onSelect }: AssigneeFieldProps): ReactElement {
  const styles = useStyles();
  const currentUserId = useUserId();
  const { getDisplayName } = useMembers();
  const getShortName = useShortName();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const columnCount = useScaledWindowSize().width < minWidthForSixColumns ? 5 : 6;
  const recentIds = useRecentAssigneeIds(columnCount - fixedColumnCount, assigneeId);
  const optionStyle = [styles.option, { width: `${100 / columnCount}%` as const }];

  return (
    <View style={styles.field}>
      <SectionLabel>Responsible</SectionLabel>
      <View style={styles.row}>
        {[...recentIds, currentUserId].map((userId) => (
          <Pressable
            key={userId}
            role="radio"
            aria-label={userId === currentUserId ? 'Me' : getDisplayName(userId)}
            aria-checked={userId === assigneeId}
            onPress={() => onSelect(userId)}
            style={optionStyle}
          >
            <OptionContent label={getShortName(userId)} isSelected={userId === assigneeId}>
              <MemberAvatar userId={userId} size={avatarSize} />
            </OptionContent>
          </Pressable>
        ))}
        <Pressable
          aria-label="All people"
          onPress={() => setIsPickerOpen(true)}
          style={optionStyle}
        >
          <OptionContent label="All" isSelected={false}>
            <IconCircle icon={Search} size={avatarSize} tone="neutral" />
          </OptionContent>
        </Pressable>
      </View>
      <FieldError message={error} />
      <MemberPickerSheet
        title="Responsible"
        selectedId={assigneeId ?? undefined}
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={onSelect}
      />
    </View>
  );
}

interface OptionContentProps {
  label: string;
  isSelected: boolean;
  children: ReactNode;
}

function OptionContent({ label, isSelected, children }: OptionContentProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        {children}
        {isSelected && <SelectionMark isSelected style={styles.mark} />}
      </View>
      <Text
        variant="footnote"
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'text' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.compact}
      >
        {label}
      </Text>
    </>
  );
}
