import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useHasLargeText } from '@/design/useScaledWindowSize';

import { useStyles } from './EmptyState.styles';
import type { IconComponent } from './Icon';
import { IconCircle } from './IconCircle';
import { Illustration, type IllustrationName } from './Illustration/Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  description?: string;
  /** Omitted with large text, which needs the height for the labels and the actions. */
  illustration?: IllustrationName;
  /** For denied and error states, in place of `illustration`. */
  icon?: IconComponent;
  /** The action buttons, in a centered column. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  description,
  illustration,
  icon,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {illustration && !hasLargeText && <Illustration name={illustration} />}
      {icon && <IconCircle icon={icon} size={104} />}
      <View style={styles.labels}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {description !== undefined && (
          <Text color="textSecondary" align="center">
            {description}
          </Text>
        )}
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </ScrollView>
  );
}
