import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/Divider';
import { List } from '@/components/ui/List';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useScrollResetRef } from '@/components/ui/useScrollResetRef';
import { MemberRow } from '@/components/workspaces/MemberRow';
import { useChatMatches } from '@/hooks/chats/useChatMatches';
import { useMessageSearch } from '@/hooks/chats/useMessageSearch';
import { useOpenDirectChat } from '@/hooks/chats/useOpenDirectChat';
import { useStackNavigation } from '@/navigation/routes';
import { buildSearchRows, type SearchRow } from '@/utils/chats/buildSearchRows';
import { findMatchRanges } from '@/utils/text/search';

import { useStyles } from './ChatSearchResults.styles';
import { ConversationRow } from './ConversationRow';
import { MessageResultRow } from './MessageResultRow';
import { MessageSearchEmptyState, MessageSearchFooter } from './MessageSearchStates';

interface SearchRowViewProps {
  row: SearchRow;
  query: string;
  onExpand: (sectionTitle: string) => void;
}

function SearchRowView({ row, query, onExpand }: SearchRowViewProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const openDirectChat = useOpenDirectChat();
  switch (row.type) {
    case 'heading':
      return <SectionLabel style={styles.heading}>{row.title}</SectionLabel>;
    case 'conversation':
      return (
        <ConversationRow
          conversationId={row.conversationId}
          query={query}
          avatarSize={40}
          onPress={() => {
            Keyboard.dismiss();
            navigation.navigate('Conversation', { conversationId: row.conversationId });
          }}
        />
      );
    case 'member':
      return (
        <>
          <MemberRow
            userId={row.member.userId}
            titleRanges={findMatchRanges(row.member.displayName, query)}
            onPress={() => {
              Keyboard.dismiss();
              openDirectChat(row.member.userId);
            }}
          />
          <Divider />
        </>
      );
    case 'expander':
      return (
        <Button
          label={`Show ${row.hiddenCount} more`}
          variant="text"
          onPress={() => onExpand(row.title)}
        />
      );
    case 'message':
      return <MessageResultRow result={row.result} query={query} subject="conversation" />;
  }
}

/** The chats, people and messages of the workspace that match `query`. */
export function ChatSearchResults({ query }: { query: string }): ReactElement {
  const listRef = useScrollResetRef<SearchRow>(query);
  const search = useMessageSearch(query);
  const [expandedTitles, setExpandedTitles] = useState<string[]>([]);
  const rows = buildSearchRows(useChatMatches(query), search.items, expandedTitles);

  if (rows.length === 0) {
    return <MessageSearchEmptyState search={search} />;
  }
  return (
    <List
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => (
        <SearchRowView
          row={item}
          query={query}
          onExpand={(title) => setExpandedTitles([...expandedTitles, title])}
        />
      )}
      ListFooterComponent={<MessageSearchFooter search={search} />}
      paging={search}
    />
  );
}
