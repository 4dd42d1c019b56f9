import Pencil from 'lucide-react-native/icons/pencil';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import type { ComposerMode } from '@/hooks/composer/useConversationDraft';

import { useStyles } from './ModeButton.styles';

interface ModeButtonProps {
  mode: ComposerMode;
  onToggle: () => void;
}

/** Turns task mode on and off. During an edit it only indicates that mode. */
export function ModeButton({ mode, onToggle }: ModeButtonProps): ReactElement {
  const styles = useStyles();
  if (mode === 'edit') {
    return (
      <View style={styles.target}>
        <Icon icon={Pencil} color="primaryText" />
      </View>
    );
  }
  const isTaskMode = mode === 'task';
  return (
    <Pressable
      aria-label="Task mode"
      aria-expanded={isTaskMode}
      onPress={() => onToggle()}
      style={styles.target}
    >
      <View style={[styles.circle, isTaskMode && styles.activeCircle]}>
        <Icon icon={SquareCheckBig} color={isTaskMode ? 'onPrimary' : 'primaryText'} />
      </View>
    </Pressable>
  );
}
