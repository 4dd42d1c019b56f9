import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { useSnackbarOffset } from '@/components/ui/Snackbar/useSnackbarOffset';
import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import { useCounts } from '@/hooks/workspaces/useCounts';
import type { Counts } from '@/services/api/generated';

import type { TabRoutes } from './routes';
import { tabBarHeight, useStyles } from './TabBar.styles';

interface TabDefinition {
  name: keyof TabRoutes;
  icon: IconComponent;
  countName?: keyof Counts;
}

const tabs: TabDefinition[] = [
  { name: 'Feed', icon: Bell, countName: 'unreadFeedItems' },
  { name: 'Tasks', icon: SquareCheckBig, countName: 'received' },
  { name: 'Chats', icon: MessageCircle, countName: 'unreadChats' },
  { name: 'Profile', icon: User },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const counts = useCounts();
  useSnackbarOffset(tabBarHeight);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, icon, countName }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const count = countName && counts ? counts[countName] : 0;
        const color = isSelected ? 'primaryText' : 'textSecondary';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={count > 0 ? `${name}, ${count} new` : name}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <View>
              <Icon icon={icon} size="lg" color={color} />
              <Badge count={count} size="small" style={styles.badge} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {name}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
