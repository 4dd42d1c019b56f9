import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { BubbleContentProps } from '@/components/messages/MessageRow/BubbleContentProps';
import { Timestamp } from '@/components/messages/MessageRow/Timestamp';
import { useCardWidth } from '@/components/messages/MessageRow/useCardWidth';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { maxFontScale } from '@/design/textStyles';
import { useDoc, useDocRequest } from '@/hooks/docs/useDoc';
import { useDocNavigation } from '@/hooks/docs/useDocNavigation';
import { useEditorName } from '@/hooks/docs/useEditorName';
import type { Doc } from '@/services/api/generated';
import type { DocMessage } from '@/utils/docs/docMessages';

import { useStyles } from './DocCard.styles';
import { docKinds } from './docKinds';
import { SheetPreview } from './sheet/SheetPreview';
import { WhiteboardThumbnail } from './whiteboard/WhiteboardThumbnail';

/** The content of a whiteboard's or sheet's bubble. It follows every edit. */
export function DocCard(props: BubbleContentProps & { message: DocMessage }): ReactElement {
  const { message, onLongPress } = props;
  const styles = useStyles();
  const width = useCardWidth();
  const { openDoc } = useDocNavigation();
  const getEditorName = useEditorName();
  const doc = useDoc(message.doc.id);
  const request = useDocRequest(message.doc.id, !doc);
  const { title } = doc ?? message.doc;
  const editorLabel = doc && `Edited by ${getEditorName(doc)}`;
  // Until the server has made the copy, a forwarded message refers to the original.
  const isCopyPending = message.isForwarded && message.pending !== undefined;

  return (
    <View style={{ width }}>
      <Pressable
        aria-label={`Open ${message.kind} ${title}`}
        accessibilityHint={editorLabel}
        isDisabled={isCopyPending}
        onPress={() => openDoc(message)}
        onLongPress={onLongPress}
      >
        <View aria-hidden style={[styles.preview, styles[message.kind]]}>
          <DocPreview doc={doc} hasError={request.error !== null} />
        </View>
        <View style={styles.caption}>
          <Icon icon={docKinds[message.kind].icon} size="sm" />
          <Text variant="callout" weight="semibold" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
        </View>
      </Pressable>
      <View style={styles.footer}>
        <Text variant="footnote" color="textSecondary" numberOfLines={1} style={styles.title}>
          {editorLabel ?? docKinds[message.kind].label}
        </Text>
        <Timestamp {...props} />
      </View>
    </View>
  );
}

function DocPreview({ doc, hasError }: { doc: Doc | undefined; hasError: boolean }): ReactElement {
  const styles = useStyles();
  if (doc) {
    const { strokes = [], cells = {} } = doc.content;
    return doc.kind === 'sheet' ? (
      <SheetPreview cells={cells} />
    ) : (
      <WhiteboardThumbnail strokes={strokes} />
    );
  }
  if (hasError) {
    return (
      <View style={styles.placeholder}>
        <Text
          variant="footnote"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={maxFontScale.compact}
        >
          The preview didn’t load
        </Text>
      </View>
    );
  }
  return (
    <SkeletonGroup style={styles.fill}>
      <View style={styles.placeholder} />
    </SkeletonGroup>
  );
}
