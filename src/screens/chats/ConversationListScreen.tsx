import Archive from 'lucide-react-native/icons/archive';
import Bookmark from 'lucide-react-native/icons/bookmark';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import MessageCirclePlus from 'lucide-react-native/icons/message-circle-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TabHeader } from '@/components/app/TabHeader';
import { ArchiveLinkRow } from '@/components/chats/ArchiveLinkRow';
import { ChatFilterChips, type ChatFilter } from '@/components/chats/ChatFilterChips';
import { ChatListEmptyState } from '@/components/chats/ChatListEmptyState';
import { ChatSearchResults } from '@/components/chats/ChatSearchResults';
import { ConversationList } from '@/components/chats/ConversationList';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { IconButton } from '@/components/ui/IconButton';
import { KeyboardAvoidingScreen } from '@/components/ui/KeyboardAvoidingScreen';
import { ScreenBackHandler } from '@/components/ui/ScreenBackHandler';
import { SearchField } from '@/components/ui/SearchField';
import { MenuSheet } from '@/components/ui/Sheet/MenuSheet';
import { useChatList } from '@/hooks/chats/useChatList';
import { useCounts } from '@/hooks/workspaces/useCounts';
import { useStackNavigation } from '@/navigation/routes';

import { useStyles } from './ConversationListScreen.styles';

const menuLinks = [
  { label: 'New group', icon: Users, routeName: 'CreateGroup' },
  { label: 'Saved messages', icon: Bookmark, routeName: 'SavedMessages' },
  { label: 'Archived chats', icon: Archive, routeName: 'ChatArchive' },
] as const;

export function ConversationListScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const counts = useCounts();
  const [filter, setFilter] = useState<ChatFilter>('all');
  const [query, setQuery] = useState('');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // Every filter keeps its first page loaded, so that a chip switches at once and offline.
  const lists = {
    all: useChatList('all'),
    unread: useChatList('unread'),
    groups: useChatList('groups'),
  };
  const list = lists[filter];
  const isEmpty = list.items.length === 0 && !list.isLoading && !list.error;
  const archivedCount = counts?.archivedChats ?? 0;
  const hasArchiveLink = filter === 'all' && archivedCount > 0;
  const isSearching = query.trim() !== '';

  return (
    <KeyboardAvoidingScreen edges={['top']}>
      <TabHeader
        title="Chats"
        action={
          <IconButton
            icon={EllipsisVertical}
            label="Chats menu"
            onPress={() => setIsMenuOpen(true)}
            style={styles.menuButton}
          />
        }
      />
      <View style={styles.controls}>
        <SearchField label="Search chats and messages" value={query} onChangeText={setQuery} />
        {!isSearching && (
          <ChatFilterChips selectedFilter={filter} counts={counts} onSelect={setFilter} />
        )}
      </View>
      <View style={styles.content}>
        {isSearching ? (
          <ChatSearchResults query={query} />
        ) : (
          <ConversationList
            key={filter}
            list={list}
            header={hasArchiveLink ? <ArchiveLinkRow archivedCount={archivedCount} /> : undefined}
            hasFloatingButton
            emptyState={
              <ChatListEmptyState
                filter={filter}
                archivedCount={archivedCount}
                onShowAll={() => setFilter('all')}
              />
            }
          />
        )}
      </View>
      {!isSearching && !isEmpty && (
        <FloatingButton
          icon={MessageCirclePlus}
          label="New chat"
          onPress={() => navigation.navigate('StartChat')}
        />
      )}
      {isSearching && <ScreenBackHandler onBack={() => setQuery('')} />}
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={menuLinks.map(({ routeName, ...item }) => ({
          ...item,
          onPress: () => navigation.navigate(routeName),
        }))}
      />
    </KeyboardAvoidingScreen>
  );
}
