import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { emojisByCategory, en as categoryLabels } from 'rn-emoji-keyboard';

import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Pressable } from '@/components/ui/Pressable';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { useMessageCommands } from '@/hooks/messages/useMessageCommands';
import { findEmojis } from '@/utils/messages/findEmojis';

import { emojiCellSize, gridPadding, useStyles } from './EmojiSheet.styles';
import type { MessageSheetProps } from './MessageSheetProps';

export function EmojiSheet({ message, isOpen, onClose }: MessageSheetProps): ReactElement {
  const { toggleReaction } = useMessageCommands(message);
  return (
    <Sheet variant="list" title="Choose a reaction" isOpen={isOpen} onClose={onClose}>
      <EmojiCatalog
        onSelect={(emoji) => {
          onClose();
          toggleReaction(emoji);
        }}
      />
    </Sheet>
  );
}

/**
 * Takes only the data of rn-emoji-keyboard. The component of version 1.7 fills its grid through
 * the deprecated InteractionManager, and its category buttons have 28 dp and no accessible name.
 */
function EmojiCatalog({ onSelect }: { onSelect: (emoji: string) => void }): ReactElement {
  const styles = useStyles();
  const columnCount = Math.floor((useWindowDimensions().width - 2 * gridPadding) / emojiCellSize);
  const [query, setQuery] = useState('');
  const [selectedCategory, setSelectedCategory] = useState(emojisByCategory[0]);
  const isSearching = query.trim() !== '';
  const emojis = isSearching ? findEmojis(query) : (selectedCategory?.data ?? []);

  return (
    <>
      <SearchField
        label="Search emoji"
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {!isSearching && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.categoryBar}
          contentContainerStyle={styles.categories}
        >
          {emojisByCategory.map((category) => (
            <Chip
              key={category.title}
              label={categoryLabels[category.title]}
              isSelected={category === selectedCategory}
              onPress={() => setSelectedCategory(category)}
            />
          ))}
        </ScrollView>
      )}
      {emojis.length > 0 ? (
        <List
          key={isSearching ? query : selectedCategory?.title}
          data={emojis}
          numColumns={columnCount}
          keyExtractor={({ name }) => name}
          contentContainerStyle={styles.grid}
          renderItem={({ item: { emoji, name } }) => (
            <Pressable
              aria-label={name}
              feedback="highlight"
              onPress={() => onSelect(emoji)}
              style={styles.cell}
            >
              <Text allowFontScaling={false} style={styles.emoji}>
                {emoji}
              </Text>
            </Pressable>
          )}
        />
      ) : (
        <EmptyState illustration="search" title="No emoji found" description="Try another word." />
      )}
    </>
  );
}
