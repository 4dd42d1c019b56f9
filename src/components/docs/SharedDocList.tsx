import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import type { PagedList } from '@/hooks/cache/usePagedQuery';
import { useSenderLabel } from '@/hooks/chats/useSenderLabel';
import { useDoc } from '@/hooks/docs/useDoc';
import { useDocNavigation } from '@/hooks/docs/useDocNavigation';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import type { Message } from '@/services/api/generated';
import { hasDoc, type DocMessage } from '@/utils/docs/docMessages';
import { formatDate } from '@/utils/time/formatDate';

import { docKinds } from './docKinds';

export function SharedDocList({ list }: { list: PagedList<Message> }): ReactElement {
  return (
    <List
      data={list.items.filter(hasDoc)}
      keyExtractor={(message) => message.id}
      renderItem={({ item }) => <SharedDocRow message={item} />}
      paging={list}
      onRefresh={list.refresh}
    />
  );
}

function SharedDocRow({ message }: { message: DocMessage }): ReactElement {
  const { label, icon, tint } = docKinds[message.kind];
  const { openDoc } = useDocNavigation();
  const { title } = useDoc(message.doc.id) ?? message.doc;
  const senderLabel = useSenderLabel()(message.senderId);
  const dateLabel = formatDate(message.createdAt, useTimeContext());
  return (
    <ListRow
      title={title}
      subtitle={`${label} · ${senderLabel} · ${dateLabel}`}
      leading={<Avatar icon={icon} tint={tint} shape="square" size={44} />}
      onPress={() => openDoc(message)}
    />
  );
}
