import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { useStyles } from './SelectionMark.styles';

interface SelectionMarkProps {
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Only the visual part of a checkbox: the enclosing control has the role and `aria-checked`. */
export function SelectionMark({ isSelected, style }: SelectionMarkProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected, style]}>
      {isSelected && <Icon icon={Check} size="xs" color="onPrimary" strokeWidth={3} />}
    </View>
  );
}
