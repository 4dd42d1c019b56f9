import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import type { IconComponent } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Sheet, type SheetVisibilityProps } from '@/components/ui/Sheet/Sheet';
import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import type { TintName } from '@/design/tints';

import { useStyles } from './AttachmentTypePicker.styles';

export interface AttachmentTile {
  label: string;
  icon: IconComponent;
  tint: TintName;
  onPress: () => void;
}

/** Pressing a tile calls `onClose`, then the tile's `onPress`. */
export function AttachmentTypePicker({
  tiles,
  isOpen,
  onClose,
}: SheetVisibilityProps & { tiles: AttachmentTile[] }): ReactElement {
  const styles = useStyles();
  return (
    <Sheet title="Share" isOpen={isOpen} onClose={onClose}>
      <View style={styles.grid}>
        {tiles.map(({ label, icon, tint, onPress }) => (
          <Pressable
            key={label}
            onPress={() => {
              onClose();
              onPress();
            }}
            style={styles.tile}
          >
            <Avatar icon={icon} tint={tint} shape="square" size={60} />
            <Text variant="callout" align="center" maxFontSizeMultiplier={maxFontScale.compact}>
              {label}
            </Text>
          </Pressable>
        ))}
      </View>
    </Sheet>
  );
}
