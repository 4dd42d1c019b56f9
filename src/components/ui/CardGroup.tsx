import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Card } from './Card';
import { useStyles } from './CardGroup.styles';
import { Divider } from './Divider';

interface CardGroupProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card of rows, with a divider between each two direct children. */
export function CardGroup({ children, style }: CardGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.rows}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}
