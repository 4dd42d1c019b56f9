import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sendStateIconProps } from '@/components/messages/sendStateIconProps';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/design/useScaledWindowSize';
import type { ConversationPreview } from '@/hooks/chats/useConversationPreview';

import { useStyles } from './ConversationRow.styles';

/** Its icons have no label, because the row's accessible name includes the preview. */
export function ConversationPreviewLine({
  preview: { kind, sendState, prefix, icon, text },
}: {
  preview: ConversationPreview;
}): ReactElement {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const prefixColor = kind === 'draft' ? 'danger' : 'textSecondary';
  const canWrap = hasLargeText && prefix !== undefined;
  return (
    <View style={[styles.preview, canWrap && styles.wrappingPreview]}>
      {sendState && <Icon {...sendStateIconProps[sendState]} label={undefined} />}
      {prefix !== undefined && (
        <View style={[styles.previewPrefix, canWrap && styles.fullWidthPrefix]}>
          <Text variant="callout" color={prefixColor} numberOfLines={1} style={styles.previewText}>
            {prefix}
          </Text>
          <Text variant="callout" color={prefixColor}>
            :
          </Text>
        </View>
      )}
      {icon && <Icon icon={icon} size="xs" color="textSecondary" />}
      <Text
        variant="callout"
        color={kind === 'typing' ? 'primaryText' : 'textSecondary'}
        numberOfLines={1}
        style={styles.previewText}
      >
        {text}
      </Text>
    </View>
  );
}
