import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet, type MenuItem } from '@/components/ui/Sheet/MenuSheet';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';

import { useStyles } from './PeopleList.styles';

interface RowMenuProps {
  title: string;
  subtitle?: string;
  items: MenuItem[];
  /** Replaces the button with a spinner. */
  isPending: boolean;
}

export function RowMenu({ title, subtitle, items, isPending }: RowMenuProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  if (isPending) {
    return <Spinner style={styles.spinner} />;
  }
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        iconSize="md"
        color="textSecondary"
        label={`Options for ${title}`}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        title={title}
        header={
          subtitle && (
            <Text variant="callout" color="textSecondary" style={styles.menuSubtitle}>
              {subtitle}
            </Text>
          )
        }
        items={items}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
