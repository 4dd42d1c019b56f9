import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconComponent } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import { useConversationTitle } from '@/hooks/chats/useConversationTitle';
import { useStackNavigation } from '@/navigation/routes';
import type { Conversation } from '@/services/api/generated';
import { isReadOnly } from '@/utils/chats/conversationRules';

import { ConversationAvatar } from '../ConversationAvatar';
import { useStyles } from './ConversationOverview.styles';

interface OverviewAction {
  label: string;
  icon: IconComponent;
  onPress: () => void;
}

interface ConversationOverviewProps {
  conversation: Conversation;
  subtitle: string;
  /** The button between Message and Search. */
  action?: OverviewAction;
  /** The cards under the buttons. */
  children: ReactNode;
}

export function ConversationOverview({
  conversation,
  subtitle,
  action,
  children,
}: ConversationOverviewProps): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const title = useConversationTitle()(conversation);
  const routeParams = { conversationId: conversation.id };
  const actions: OverviewAction[] = [
    {
      label: isReadOnly(conversation) ? 'Open chat' : 'Message',
      icon: MessageCircle,
      onPress: () => navigation.navigate('Conversation', routeParams, { pop: true }),
    },
    ...(action ? [action] : []),
    {
      label: 'Search',
      icon: Search,
      onPress: () => navigation.navigate('ConversationSearch', routeParams),
    },
  ];
  return (
    <View style={styles.overview}>
      <View style={styles.identity}>
        <View style={styles.avatar}>
          <ConversationAvatar conversation={conversation} size={88} />
        </View>
        <Text role="heading" variant="headline" align="center" style={styles.title}>
          {title}
        </Text>
        <Text variant="callout" color="textSecondary" align="center">
          {subtitle}
        </Text>
      </View>
      <View style={styles.actions}>
        {actions.map(({ label, icon, onPress }) => (
          <Card key={label} onPress={onPress} style={styles.action}>
            <Icon icon={icon} color="primaryText" />
            <Text
              variant="footnote"
              weight="semibold"
              align="center"
              maxFontSizeMultiplier={maxFontScale.compact}
            >
              {label}
            </Text>
          </Card>
        ))}
      </View>
      {children}
    </View>
  );
}
