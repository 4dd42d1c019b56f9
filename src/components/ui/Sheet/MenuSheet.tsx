import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/design/palette';

import { Divider } from '../Divider';
import { Icon, type IconComponent } from '../Icon';
import { Pressable } from '../Pressable';
import { Text } from '../Text';
import { useStyles } from './MenuSheet.styles';
import { Sheet, type SheetVisibilityProps } from './Sheet';

export interface MenuItem {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  isDestructive?: boolean;
  isPrimary?: boolean;
  /** When set, to either value, the item has the `radio` role. Otherwise it is a `button`. */
  isSelected?: boolean;
}

interface MenuSheetProps extends SheetVisibilityProps {
  /** `false` entries are skipped, so an item can be written as `condition && { … }`. */
  items: readonly (MenuItem | false)[];
  title?: string;
  header?: ReactNode;
}

/** Pressing an item calls `onClose`, then the item's `onPress`. */
export function MenuSheet({ isOpen, onClose, items, title, header }: MenuSheetProps): ReactElement {
  const styles = useStyles();
  const visibleItems = items.filter((item) => item !== false);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title} isPadded={false}>
      {Boolean(header) && <View style={styles.header}>{header}</View>}
      {visibleItems.map((item, index) => (
        <Fragment key={item.label}>
          {index > 0 && <Divider />}
          <MenuRow
            {...item}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        </Fragment>
      ))}
    </Sheet>
  );
}

function getEmphasisColor({ isDestructive, isPrimary }: MenuItem): ColorName | undefined {
  if (isDestructive) {
    return 'danger';
  }
  return isPrimary ? 'primaryText' : undefined;
}

function MenuRow(item: MenuItem): ReactElement {
  const styles = useStyles();
  const { label, onPress, icon, isPrimary, isSelected } = item;
  const color = getEmphasisColor(item);
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon icon={icon} color={color ?? 'textSecondary'} />}
      <Text color={color} weight={isPrimary ? 'semibold' : 'regular'} style={styles.label}>
        {label}
      </Text>
      {isSelected && <Icon icon={Check} color="primaryText" />}
    </Pressable>
  );
}
