import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sendStateIconProps } from '@/components/messages/sendStateIconProps';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ConversationPreview } from '@/hooks/chats/useConversationPreview';

import { useStyles } from './ConversationRow.styles';

/** Its icons have no label, because the row's accessible name includes the preview. */
export function ConversationPreviewLine({
  preview: { kind, sendState, prefix, icon, text },
}: {
  preview: ConversationPreview;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.preview}>
      {sendState && <Icon {...sendStateIconProps[sendState]} label={undefined} />}
      {prefix !== undefined && (
        <Text
          variant="callout"
          color={kind === 'draft' ? 'danger' : 'textSecondary'}
          numberOfLines={1}
          style={styles.previewPrefix}
        >
          {`${prefix}:`}
        </Text>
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
