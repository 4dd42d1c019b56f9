import { useState, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListStates } from '@/components/app/ListStates';
import { MediaGrid, MediaGridSkeleton } from '@/components/attachments/shared/MediaGrid';
import { SharedFileList } from '@/components/attachments/shared/SharedFileList';
import { SharedDocList } from '@/components/docs/SharedDocList';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useSharedItems } from '@/hooks/attachments/useSharedItems';
import type { PagedList } from '@/hooks/cache/usePagedQuery';
import type { ScreenProps } from '@/navigation/routes';
import type { Message, SharedItemCategory } from '@/services/api/generated';

import { useStyles } from './SharedItemsScreen.styles';

interface Section {
  category: SharedItemCategory;
  label: string;
  emptyTitle: string;
  skeleton: ReactElement;
  ItemList: ComponentType<{ list: PagedList<Message> }>;
}

const sections: [Section, ...Section[]] = [
  {
    category: 'media',
    label: 'Media',
    emptyTitle: 'No photos or videos yet',
    skeleton: <MediaGridSkeleton />,
    ItemList: MediaGrid,
  },
  {
    category: 'files',
    label: 'Files',
    emptyTitle: 'No files yet',
    skeleton: <SkeletonList rowCount={5} avatarSize={44} />,
    ItemList: SharedFileList,
  },
  {
    category: 'docs',
    label: 'Docs',
    emptyTitle: 'No whiteboards or sheets yet',
    skeleton: <SkeletonList rowCount={5} avatarSize={44} />,
    ItemList: SharedDocList,
  },
];

export function SharedItemsScreen({ navigation, route }: ScreenProps<'SharedItems'>): ReactElement {
  const styles = useStyles();
  const [section, setSection] = useState(sections[0]);
  const list = useSharedItems(route.params.conversationId, section.category);
  return (
    <Screen header={<ScreenHeader title="Media, files and docs" onBack={navigation.goBack} />}>
      <ConnectionBanner />
      <View role="radiogroup" aria-label="Show" style={styles.chips}>
        {sections.map((candidate) => (
          <Chip
            key={candidate.category}
            label={candidate.label}
            isSelected={candidate === section}
            onPress={() => setSection(candidate)}
          />
        ))}
      </View>
      <ListStates
        list={list}
        skeleton={section.skeleton}
        emptyState={
          <EmptyState
            illustration="files"
            title={section.emptyTitle}
            description="Tap the paperclip in the chat to share one."
          />
        }
      >
        <section.ItemList list={list} />
      </ListStates>
    </Screen>
  );
}
