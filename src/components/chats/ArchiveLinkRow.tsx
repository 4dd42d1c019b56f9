import Archive from 'lucide-react-native/icons/archive';
import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useChatList } from '@/hooks/chats/useChatList';
import { useStackNavigation } from '@/navigation/routes';

import { useStyles } from './ArchiveLinkRow.styles';

/** Opens the archive. A muted chat stays there after a mention, so the row reports mentions. */
export function ArchiveLinkRow({ archivedCount }: { archivedCount: number }): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const hasMention = useChatList('archived').items.some((summary) => summary.hasUnreadMention);
  return (
    <>
      <ListRow
        title="Archived"
        aria-label={`Archived, ${archivedCount}${hasMention ? ', mentions you' : ''}`}
        leading={
          <View style={styles.icon}>
            <Icon icon={Archive} color="textSecondary" />
          </View>
        }
        trailing={
          <View style={styles.trailing}>
            {hasMention && <Icon icon={AtSign} size="sm" color="primaryText" />}
            <Text variant="footnote" color="textSecondary">
              {archivedCount}
            </Text>
          </View>
        }
        onPress={() => navigation.navigate('ChatArchive')}
      />
      <Divider />
    </>
  );
}
