import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

import { useStyles } from './HintedScrollView.styles';
import { Icon } from './Icon';

/** Layout rounds both heights to physical pixels. */
const overflowToleranceDp = 1;

interface HintedScrollViewProps extends Pick<
  ScrollViewProps,
  'children' | 'contentContainerStyle' | 'style'
> {
  ref?: Ref<ScrollView>;
}

/**
 * A scroll view for a part of a screen, where nothing else shows that the content continues.
 * While its content overflows, it ends in a line, with a chevron until the user scrolls.
 * The chevron is drawn below the view's bounds, where the caller must leave a gap.
 */
export function HintedScrollView({ style, ...contentProps }: HintedScrollViewProps): ReactElement {
  const styles = useStyles();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={[styles.frame, style]}>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        {...contentProps}
      />
      {contentHeight > viewportHeight + overflowToleranceDp && (
        <View testID="overflow-hint" style={styles.line}>
          {!isScrolled && (
            <View style={styles.chevron}>
              <Icon icon={ChevronDown} size="xs" color="textSecondary" />
            </View>
          )}
        </View>
      )}
    </View>
  );
}
