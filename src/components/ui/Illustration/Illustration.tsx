import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useTheme } from '@/design/themes';
import { useScaledWindowSize } from '@/design/useScaledWindowSize';

import { IllustrationCard, type IllustrationCardContent } from './IllustrationCard';

const cardsByIllustration = {
  feed: [
    { glyph: 'check', tone: 'success' },
    { glyph: 'at', tone: 'info' },
  ],
  tasks: [
    { glyph: 'clock', tone: 'info', detail: 'progress' },
    { glyph: 'check', tone: 'success' },
  ],
  chats: [
    { glyph: 'person', tone: 'info', shape: 'incomingBubble' },
    { glyph: 'bubble', tone: 'primary', shape: 'outgoingBubble' },
  ],
  workspaces: [
    { glyph: 'globe', tone: 'mention' },
    { glyph: 'plus', tone: 'primary' },
  ],
  ratings: [
    { glyph: 'check', tone: 'success' },
    { glyph: 'person', tone: 'mention', detail: 'stars' },
  ],
  search: [
    { glyph: 'search', tone: 'primary' },
    { glyph: 'bubble', tone: 'neutral' },
  ],
  saved: [
    { glyph: 'bubble', tone: 'info', shape: 'incomingBubble' },
    { glyph: 'bookmark', tone: 'primary' },
  ],
  archive: [
    { glyph: 'bubble', tone: 'info' },
    { glyph: 'archive', tone: 'primary' },
  ],
  files: [
    { glyph: 'image', tone: 'mention' },
    { glyph: 'file', tone: 'info' },
  ],
} satisfies Record<string, [IllustrationCardContent, IllustrationCardContent]>;

export type IllustrationName = keyof typeof cardsByIllustration;

/** With less room, the full size would push an empty state's button off the screen. */
const minWindowHeightForFullSize = 680;

export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const { colors } = useTheme();
  const scale = useScaledWindowSize().height < minWindowHeightForFullSize ? 0.55 : 1;
  const [upperCard, lowerCard] = cardsByIllustration[name];
  return (
    <View aria-hidden>
      <Svg width={240 * scale} height={160 * scale} viewBox="0 0 240 160">
        <Circle cx={120} cy={80} r={80} fill={colors.primaryBackground} />
        <IllustrationCard x={10} y={28} {...upperCard} />
        <IllustrationCard x={38} y={86} {...lowerCard} />
      </Svg>
    </View>
  );
}
