import { useRecyclingState } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/Pressable';
import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { Text } from '@/components/ui/Text';
import { getHitSlop } from '@/design/sizes';
import { textStyles } from '@/design/textStyles';
import { useHoldScrollPosition } from '@/hooks/messages/useHoldScrollPosition';
import { useMessageInteractions } from '@/hooks/messages/useMessageInteractions';
import { useMembers } from '@/hooks/workspaces/useMembers';
import { useDevice } from '@/services/device/DeviceContext';
import { parseBodySegments, type BodySegment } from '@/utils/mentions/parseBodySegments';
import { collapseSegments } from '@/utils/messages/collapseSegments';

import type { BubbleContentProps } from './BubbleContentProps';
import { useStyles } from './TextContent.styles';
import { Timestamp, TimestampSpacer } from './Timestamp';

const rightToLeftCharacter = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export function TextContent(props: BubbleContentProps): ReactElement {
  const { message, accessibilityProps, onLongPress } = props;
  const { body = '' } = message;
  const styles = useStyles();
  const { getDisplayName } = useMembers();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [message.id]);
  const segments = useMemo(() => parseBodySegments(body, getDisplayName), [body, getDisplayName]);
  const collapsedSegments = isExpanded ? undefined : collapseSegments(segments);
  // A right-to-left line ends on the left, so its text would lie under an inline timestamp.
  const isTimestampInline =
    !collapsedSegments && !segments.some(({ text }) => rightToLeftCharacter.test(text));

  return (
    <View>
      <Text textBreakStrategy="simple" {...accessibilityProps}>
        {(collapsedSegments ?? segments).map((segment, index) => (
          <Segment key={index} segment={segment} onLongPress={onLongPress} />
        ))}
        {isTimestampInline && <TimestampSpacer {...props} />}
      </Text>
      {isTimestampInline ? (
        <Timestamp {...props} style={styles.inlineTimestamp} />
      ) : (
        <View style={styles.footer}>
          {collapsedSegments && <ReadMoreButton onPress={() => setIsExpanded(true)} />}
          <Timestamp {...props} />
        </View>
      )}
    </View>
  );
}

function ReadMoreButton({ onPress }: { onPress: () => void }): ReactElement {
  const holdScrollPosition = useHoldScrollPosition();
  return (
    <Pressable
      hitSlop={getHitSlop(textStyles.callout.lineHeight)}
      onPress={() => {
        holdScrollPosition();
        onPress();
      }}
    >
      <Text variant="callout" weight="semibold" color="primaryText">
        Read more
      </Text>
    </Pressable>
  );
}

interface SegmentProps {
  segment: BodySegment;
  onLongPress: () => void;
}

function Segment({ segment, onLongPress }: SegmentProps): ReactNode {
  const styles = useStyles();
  const { links } = useDevice();
  const { showSnackbar } = useSnackbar();
  const { openMember } = useMessageInteractions();

  function openLink(url: string): void {
    links.openUrl(url).catch(() => showSnackbar({ message: 'No app can open this link.' }));
  }

  switch (segment.kind) {
    case 'text':
      return segment.text;
    case 'mention':
      return (
        <Text
          role="link"
          weight="semibold"
          color="primaryText"
          onPress={() => openMember(segment.userId)}
          onLongPress={onLongPress}
        >
          {segment.text}
        </Text>
      );
    case 'link':
      return (
        <Text
          role="link"
          color="primaryText"
          onPress={() => openLink(segment.url)}
          onLongPress={onLongPress}
          style={styles.link}
        >
          {segment.text}
        </Text>
      );
  }
}
