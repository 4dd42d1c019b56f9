import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { getHitSlop } from '@/design/sizes';
import { maxFontScale } from '@/design/textStyles';
import { useUnsentEntries } from '@/hooks/outbox/useUnsentEntries';
import { useIsOffline } from '@/hooks/session/useIsOffline';
import { isRefusal } from '@/services/api/requestFailure';
import type { OutboxEntry } from '@/services/outbox/commands';
import { formatCount } from '@/utils/text/formatCount';

import { getCommandLabel, messageLabel } from './commandLabels';
import { bannerHeight, useStyles } from './ConnectionBanner.styles';
import { FailedEntrySheet } from './FailedEntrySheet';

/** Below this window width in dp, the offline text fits one line only at caption size. */
const minWidthForFootnote = 360;

interface BannerProps {
  entries: OutboxEntry[];
  style?: StyleProp<ViewStyle>;
}

function formatOfflineText(entries: OutboxEntry[]): string {
  if (entries.length === 0) {
    return 'Offline';
  }
  const areMessages = entries.every(({ command }) => getCommandLabel(command) === messageLabel);
  return `Offline · ${formatCount(entries.length, areMessages ? 'message' : 'change')} will send when you’re back`;
}

function OfflineBanner({ entries, style }: BannerProps): ReactElement {
  const styles = useStyles();
  const textVariant = useWindowDimensions().width < minWidthForFootnote ? 'caption' : 'footnote';
  return (
    <View accessible role="status" style={[styles.banner, styles.offline, style]}>
      <Icon icon={WifiOff} size="xs" color="inverseText" />
      <Text
        variant={textVariant}
        weight="semibold"
        color="inverseText"
        maxFontSizeMultiplier={maxFontScale.compact}
        style={styles.text}
      >
        {formatOfflineText(entries)}
      </Text>
    </View>
  );
}

function FailureBanner({ entries, style }: BannerProps): ReactElement {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Pressable
        hitSlop={getHitSlop(bannerHeight)}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.banner, styles.failure, style]}
      >
        <Icon icon={CircleAlert} size="xs" color="danger" />
        <Text
          variant="footnote"
          weight="semibold"
          color="danger"
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.text}
        >
          {`${formatCount(entries.length, 'item')} not sent · Review`}
        </Text>
      </Pressable>
      <FailedEntrySheet
        entries={entries}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

/** The slim banner under a header: the app is offline, or something was not sent. */
export function ConnectionBanner({ style }: Pick<BannerProps, 'style'>): ReactElement | null {
  const isOffline = useIsOffline();
  const entries = useUnsentEntries();
  if (isOffline) {
    const sendableEntries = entries.filter((entry) => !isRefusal(entry.failure));
    return <OfflineBanner entries={sendableEntries} style={style} />;
  }
  const failedEntries = entries.filter((entry) => entry.failure);
  return failedEntries.length > 0 ? <FailureBanner entries={failedEntries} style={style} /> : null;
}
