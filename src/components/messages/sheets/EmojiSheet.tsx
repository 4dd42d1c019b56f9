import type { ReactElement } from 'react';
import { EmojiKeyboard } from 'rn-emoji-keyboard';

import { Sheet } from '@/components/ui/Sheet/Sheet';
import { useTheme } from '@/design/themes';
import { useMessageCommands } from '@/hooks/messages/useMessageCommands';

import { getPickerAppearance } from './EmojiSheet.styles';
import type { MessageSheetProps } from './MessageSheetProps';

export function EmojiSheet({ message, isOpen, onClose }: MessageSheetProps): ReactElement {
  const theme = useTheme();
  const { toggleReaction } = useMessageCommands(message);
  return (
    <Sheet variant="panel" label="Choose a reaction" isOpen={isOpen} onClose={onClose}>
      <EmojiKeyboard
        enableSearchBar
        disableSafeArea
        onEmojiSelected={({ emoji }) => {
          onClose();
          toggleReaction(emoji);
        }}
        {...getPickerAppearance(theme)}
      />
    </Sheet>
  );
}
