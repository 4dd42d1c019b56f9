import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { MessageQuoteView } from '@/components/messages/MessageQuoteView';
import { IconButton } from '@/components/ui/IconButton';
import { useCurrentQuote } from '@/hooks/composer/useCurrentQuote';
import type { MessageQuote } from '@/services/api/generated';

import { enteringAnimation } from './enteringAnimation';
import { useStyles } from './QuoteBar.styles';

interface QuoteBarProps {
  conversationId: string;
  quote: MessageQuote;
  isEditing: boolean;
  onCancel: () => void;
}

/** The message that is being replied to or edited, above the input. */
export function QuoteBar({
  conversationId,
  quote,
  isEditing,
  onCancel,
}: QuoteBarProps): ReactElement {
  const styles = useStyles();
  const message = useCurrentQuote(conversationId, quote);
  return (
    <Animated.View entering={enteringAnimation} style={styles.bar}>
      <View style={styles.quote}>
        <MessageQuoteView message={message} title={isEditing ? 'Editing message' : undefined} />
      </View>
      <IconButton
        icon={X}
        label={isEditing ? 'Cancel editing' : 'Cancel reply'}
        iconSize="md"
        color="textSecondary"
        onPress={onCancel}
      />
    </Animated.View>
  );
}
