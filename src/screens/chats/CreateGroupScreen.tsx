import { joiResolver } from '@hookform/resolvers/joi';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { GroupMemberField } from '@/components/chats/GroupMemberField';
import { TooFewMembersState } from '@/components/chats/TooFewMembersState';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { Button } from '@/components/ui/Button';
import { KeyboardAvoidingScreen } from '@/components/ui/KeyboardAvoidingScreen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ConfirmationSheet } from '@/components/ui/Sheet/ConfirmationSheet';
import { TextField } from '@/components/ui/TextField';
import { maxFontScale } from '@/design/textStyles';
import { useCreateGroup } from '@/hooks/chats/useCreateGroup';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMembers } from '@/hooks/workspaces/useMembers';
import type { ScreenProps } from '@/navigation/routes';
import { groupSchema, type GroupFields } from '@/utils/chats/groupRules';
import { formatCount } from '@/utils/text/formatCount';
import { LIMITS } from '@/utils/text/limits';

import { useStyles } from './CreateGroupScreen.styles';

export function CreateGroupScreen({ navigation }: ScreenProps<'CreateGroup'>): ReactElement {
  const styles = useStyles();
  const createGroup = useCreateGroup();
  const { activeMembers, isLoading } = useMembers();
  const [conversationId, setConversationId] = useState<string>();
  const { control, handleSubmit, formState } = useForm<GroupFields>({
    resolver: joiResolver(groupSchema),
    defaultValues: { name: '', userIds: [] },
  });
  const { field: nameField } = useController({ control, name: 'name' });
  const { field: userIdsField } = useController({ control, name: 'userIds' });
  const { errors, isDirty, isSubmitting } = formState;
  const isCreated = conversationId !== undefined;
  const hasEnoughMembers = isLoading || activeMembers.length >= LIMITS.minGroupSize;
  const selectedCount = userIdsField.value.length;

  const { isLeavePending, cancelLeave, leaveScreen } = useLeaveGuard(isDirty && !isCreated);

  // Navigation waits for the render in which the guard is off.
  useEffect(() => {
    if (conversationId) {
      navigation.popToTop();
      navigation.navigate('Conversation', { conversationId });
    }
  }, [navigation, conversationId]);

  return (
    <KeyboardAvoidingScreen
      background="surface"
      header={
        <ScreenHeader
          title="New group"
          subtitle={
            selectedCount > 0 ? `You and ${formatCount(selectedCount, 'other')}` : undefined
          }
          onBack={navigation.goBack}
          trailing={
            hasEnoughMembers && (
              <Button
                label="Create"
                aria-label="Create group"
                maxFontSizeMultiplier={maxFontScale.compact}
                size="small"
                isDisabled={isSubmitting || isCreated}
                onPress={handleSubmit((fields) => setConversationId(createGroup(fields)))}
                style={styles.submitButton}
              />
            )
          }
        />
      }
    >
      <ConnectionBanner />
      {hasEnoughMembers ? (
        <>
          <TextField
            label="Group name"
            icon={Users}
            enterKeyHint="done"
            value={nameField.value}
            onChangeText={nameField.onChange}
            error={errors.name?.message}
            style={styles.nameField}
          />
          <GroupMemberField
            selectedIds={userIdsField.value}
            onChange={userIdsField.onChange}
            error={errors.userIds?.message}
          />
        </>
      ) : (
        <TooFewMembersState title="A group needs three people" />
      )}
      {isLeavePending && (
        <ConfirmationSheet
          isOpen
          onClose={cancelLeave}
          icon={Trash}
          title="Discard this group?"
          description="The name and the people that you chose won’t be kept."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={leaveScreen}
        />
      )}
    </KeyboardAvoidingScreen>
  );
}
