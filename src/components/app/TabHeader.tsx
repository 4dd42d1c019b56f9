import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { getHitSlop } from '@/design/sizes';
import { maxFontScale, textStyles } from '@/design/textStyles';
import { useCurrentWorkspace } from '@/hooks/workspaces/useCurrentWorkspace';
import { useStackNavigation } from '@/navigation/routes';

import { useStyles } from './TabHeader.styles';

interface TabHeaderProps {
  title: string;
  action?: ReactNode;
}

export function TabHeader({ title, action }: TabHeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const workspaceName = useCurrentWorkspace()?.name;
  return (
    <>
      <View style={styles.header}>
        <Pressable
          aria-label={`${workspaceName}, switch workspace`}
          hitSlop={getHitSlop(textStyles.footnote.lineHeight)}
          onPress={() => navigation.navigate('Workspaces')}
          style={styles.workspace}
        >
          <Text
            variant="footnote"
            weight="semibold"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScale.compact}
            style={styles.shrinking}
          >
            {workspaceName}
          </Text>
          <Icon icon={ChevronDown} size="xs" color="textSecondary" />
        </Pressable>
        <View style={styles.titleRow}>
          <Text
            role="heading"
            variant="display"
            maxFontSizeMultiplier={maxFontScale.compact}
            style={styles.shrinking}
          >
            {title}
          </Text>
          {action}
        </View>
      </View>
      <ConnectionBanner style={styles.banner} />
    </>
  );
}
