import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { TextRange } from '@/utils/text/TextRange';

import { HighlightedText } from './HighlightedText';
import { useStyles } from './ListRow.styles';
import { Pressable } from './Pressable';
import { SelectionMark } from './SelectionMark';

interface ListRowProps {
  title: string;
  /** The parts of `title` that match a search. */
  titleRanges?: TextRange[];
  subtitle?: string;
  subtitleRanges?: TextRange[];
  leading?: ReactNode;
  /** A non-interactive element at the end of the row, such as a tag or a badge. */
  trailing?: ReactNode;
  /** Moves `trailing` under the labels, which leaves them the row's width. */
  isStacked?: boolean;
  /** A control at the end of the row, rendered outside the row's own touch target. */
  action?: ReactNode;
  onPress?: () => void;
  /** A `checkbox` or `radio` row ends with a mark that shows `isSelected`. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  title,
  titleRanges = [],
  subtitle,
  subtitleRanges = [],
  leading,
  trailing,
  isStacked = false,
  action,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled,
  'aria-label': accessibleName = title,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const isSelectable = role !== 'button';
  const contentStyle = [styles.content, Boolean(action) && styles.withAction];
  const content = (
    <>
      {leading}
      <View style={styles.labels}>
        <HighlightedText text={title} ranges={titleRanges} weight="semibold" numberOfLines={3} />
        {subtitle !== undefined && (
          <HighlightedText
            text={subtitle}
            ranges={subtitleRanges}
            variant="footnote"
            color="textSecondary"
            numberOfLines={2}
          />
        )}
        {isStacked && Boolean(trailing) && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isStacked && trailing}
      {isSelectable && <SelectionMark isSelected={isSelected} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role={role}
          aria-label={accessibleName}
          aria-checked={isSelectable ? isSelected : undefined}
          accessibilityHint={subtitle}
          feedback="highlight"
          isDisabled={isDisabled}
          onPress={() => onPress()}
          style={contentStyle}
        >
          {content}
        </Pressable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}
