import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { maxFontScale } from '@/design/textStyles';
import { useHasLargeText } from '@/design/useScaledWindowSize';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useStyles } from './SearchField.styles';
import { TextInput, type TextInputProps } from './TextInput';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name, and the placeholder unless large text would clip it. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { value, onChangeText } = inputProps;
  return (
    <View style={[styles.field, style]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={hasLargeText ? 'Search' : label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={maxFontScale.compact}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          iconSize="md"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
