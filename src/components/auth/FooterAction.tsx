import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

import { useStyles } from './FooterAction.styles';

interface FooterActionProps {
  text: string;
  label: string;
  onPress: () => void;
  isLoading?: boolean;
}

/** A centered line of text that ends in a text button. */
export function FooterAction({ text, ...buttonProps }: FooterActionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <Text variant="callout" color="textSecondary" align="center" style={styles.text}>
        {text}
      </Text>
      <Button variant="text" {...buttonProps} />
    </View>
  );
}
