import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './Divider.styles';

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.line} />;
}
