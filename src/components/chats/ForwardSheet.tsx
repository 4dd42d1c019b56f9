import Forward from 'lucide-react-native/icons/forward';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MessageQuoteView } from '@/components/messages/MessageQuoteView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { Text } from '@/components/ui/Text';
import { useScrollResetRef } from '@/components/ui/useScrollResetRef';
import { MemberRow } from '@/components/workspaces/MemberRow';
import { maxFontScale } from '@/design/textStyles';
import { useChatMatches } from '@/hooks/chats/useChatMatches';
import { useForwardMessage } from '@/hooks/chats/useForwardMessage';
import { useUserId } from '@/hooks/session/useUserServices';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useStackNavigation } from '@/navigation/routes';
import type { Message } from '@/services/api/generated';
import { getForwardTargets, type ForwardTarget } from '@/utils/chats/getForwardTargets';
import { formatCount } from '@/utils/text/formatCount';
import { formatNameList } from '@/utils/text/names';
import { toggleItem } from '@/utils/toggleItem';

import { ConversationAvatar } from './ConversationAvatar';
import { useStyles } from './ForwardSheet.styles';

interface ForwardTargetRowProps {
  target: ForwardTarget;
  isSelected: boolean;
  onPress: () => void;
}

function ForwardTargetRow({ target, ...rowProps }: ForwardTargetRowProps): ReactElement {
  if (target.kind === 'member') {
    return <MemberRow userId={target.id} role="checkbox" {...rowProps} />;
  }
  const { conversation } = target;
  return (
    <ListRow
      role="checkbox"
      title={conversation.name ?? ''}
      subtitle={formatCount(conversation.participants.length, 'member')}
      leading={<ConversationAvatar conversation={conversation} />}
      {...rowProps}
    />
  );
}

interface ForwardFormProps {
  message: Message;
  onClose: () => void;
}

function ForwardForm({ message, onClose }: ForwardFormProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { getDisplayName } = useMembers();
  const { showSnackbar } = useSnackbar();
  const forwardMessage = useForwardMessage();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [query, setQuery] = useState('');
  const listRef = useScrollResetRef<ForwardTarget>(query);
  const [selectedTargets, setSelectedTargets] = useState<ForwardTarget[]>([]);
  const targets = getForwardTargets(useChatMatches(query), useUserId());
  const selectedIds = new Set(selectedTargets.map((target) => target.id));
  const recipientNames = formatNameList(
    selectedTargets.map((target) =>
      target.kind === 'group' ? (target.conversation.name ?? '') : getDisplayName(target.id),
    ),
  );

  function toggleTarget(target: ForwardTarget): void {
    setSelectedTargets(toggleItem(selectedTargets, target, ({ id }) => id));
  }

  function submitForm(): void {
    const conversationIds = forwardMessage(message, selectedTargets);
    const openActions = conversationIds.map((conversationId) => ({
      label: 'Open',
      onPress: () => navigation.navigate('Conversation', { conversationId }, { pop: true }),
    }));
    onClose();
    showSnackbar({
      message: `Forwarded to ${recipientNames}`,
      actions: openActions.length === 1 ? openActions : [],
    });
  }

  return (
    <>
      <View style={styles.header}>
        {!isKeyboardVisible && <MessageQuoteView message={message} />}
        <SearchField label="Search chats and people" value={query} onChangeText={setQuery} />
      </View>
      {targets.length > 0 ? (
        <List
          ref={listRef}
          data={targets}
          keyExtractor={(target) => target.id}
          getItemType={(target) => target.kind}
          renderItem={({ item }) => (
            <ForwardTargetRow
              target={item}
              isSelected={selectedIds.has(item.id)}
              onPress={() => toggleTarget(item)}
            />
          )}
        />
      ) : (
        <EmptyState
          illustration="search"
          title="No chats or people found"
          description="Try the name of a group or a teammate."
        />
      )}
      <View style={styles.footer}>
        <Text
          variant="callout"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.recipients}
        >
          {recipientNames || 'Choose one or more'}
        </Text>
        <Button
          label="Forward"
          icon={Forward}
          isDisabled={selectedTargets.length === 0}
          onPress={submitForm}
        />
      </View>
    </>
  );
}

/** Sends copies of `message` to the chats and members that the user selects. */
export function ForwardSheet({
  isOpen,
  ...formProps
}: SheetVisibilityProps & ForwardFormProps): ReactElement {
  return (
    <Sheet variant="list" title="Forward to" isOpen={isOpen} onClose={formProps.onClose}>
      <ForwardForm {...formProps} />
    </Sheet>
  );
}
