import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '@/design/palette';
import { maxFontScale } from '@/design/textStyles';

import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { useStyles } from './ScreenHeader.styles';
import { Text } from './Text';

interface HeaderTitleProps {
  title?: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  /** A non-interactive element before the title, such as an avatar. */
  leading?: ReactNode;
  /** Makes `leading`, the title and the subtitle one button. */
  onTitlePress?: () => void;
}

interface ScreenHeaderProps extends HeaderTitleProps {
  /** Adds the Back button. */
  onBack?: () => void;
  trailing?: ReactNode;
  /** Replaces the title, for example with a search field. */
  children?: ReactNode;
  hasDivider?: boolean;
}

/** Applies the top inset itself: pass it as the `header` of a `Screen`. */
export function ScreenHeader({
  onBack,
  trailing,
  children,
  hasDivider = true,
  ...titleProps
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const insetStyle = { paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <View style={[styles.header, hasDivider && styles.divider, insetStyle]}>
      <View style={styles.bar}>
        {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        <View style={[styles.center, !onBack && styles.withoutBack]}>
          {children ?? <HeaderTitle {...titleProps} />}
        </View>
        {trailing}
      </View>
    </View>
  );
}

function HeaderTitle({
  title,
  subtitle,
  subtitleColor = 'textSecondary',
  leading,
  onTitlePress,
}: HeaderTitleProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        {Boolean(title) && (
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text
            variant="footnote"
            color={subtitleColor}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale.compact}
          >
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
  if (!onTitlePress) {
    return <View style={styles.title}>{content}</View>;
  }
  return (
    <Pressable
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => onTitlePress()}
      style={styles.title}
    >
      {content}
    </Pressable>
  );
}
