import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Pressable } from '@/components/ui/Pressable';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { durationsMs } from '@/design/motion';
import { useOpenTarget } from '@/hooks/links/useOpenTarget';
import { useBannerNotification } from '@/hooks/notifications/useBannerNotification';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';
import { useCurrentWorkspace } from '@/hooks/workspaces/useCurrentWorkspace';
import { useWorkspaceDirectory } from '@/hooks/workspaces/useWorkspaceDirectory';
import type { Notification, Workspace } from '@/services/api/generated';

import { useStyles } from './NotificationBanner.styles';
import { SwipeUpToDismiss } from './SwipeUpToDismiss';

const enteringAnimation = FadeInUp.duration(durationsMs.slow);
const exitingAnimation = FadeOutUp.duration(durationsMs.fast);

/** Shows the newest notification over the top of the screen. */
export function NotificationBanner(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { notification, dismissNotification } = useBannerNotification();
  usePushRegistration();

  if (!notification) {
    return null;
  }
  return (
    <Animated.View
      entering={enteringAnimation}
      exiting={exitingAnimation}
      style={[styles.container, { top: insets.top }]}
    >
      <SwipeUpToDismiss onDismiss={dismissNotification}>
        <BannerContent notification={notification} onDismiss={dismissNotification} />
      </SwipeUpToDismiss>
    </Animated.View>
  );
}

interface BannerContentProps {
  notification: Notification;
  onDismiss: () => void;
}

function BannerContent({ notification, onDismiss }: BannerContentProps): ReactElement {
  const { title, body, data: target } = notification;
  const styles = useStyles();
  const openTarget = useOpenTarget();
  const openWorkspaceId = useCurrentWorkspace()?.id;
  const otherWorkspace = useWorkspaceDirectory().data?.workspaces.find(
    ({ id }) => id === target.workspaceId && id !== openWorkspaceId,
  );
  const source = otherWorkspace ? `Notification from ${otherWorkspace.name}` : 'Notification';
  const accessibleName = `${source}: ${title}. ${body}`;
  useAnnouncement(accessibleName);

  return (
    <View style={styles.banner}>
      <Pressable
        aria-label={accessibleName}
        onPress={() => {
          onDismiss();
          openTarget(target);
        }}
        style={styles.content}
      >
        <SourceAvatar actorId={openWorkspaceId && target.actorId} otherWorkspace={otherWorkspace} />
        <View style={styles.labels}>
          {otherWorkspace && (
            <Text variant="caption" weight="semibold" color="primaryText" numberOfLines={1}>
              {otherWorkspace.name}
            </Text>
          )}
          <Text variant="callout" weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="callout" color="textSecondary" numberOfLines={3}>
            {body}
          </Text>
        </View>
      </Pressable>
      <IconButton
        icon={X}
        label="Close notification"
        iconSize="sm"
        color="textSecondary"
        onPress={onDismiss}
      />
    </View>
  );
}

interface SourceAvatarProps {
  /** Absent for a deadline reminder, and while no workspace is open. */
  actorId: string | undefined;
  /** Only the members of the open workspace are loaded, so another one shows its own avatar. */
  otherWorkspace: Workspace | undefined;
}

function SourceAvatar({ actorId, otherWorkspace }: SourceAvatarProps): ReactElement {
  if (otherWorkspace) {
    return <Avatar id={otherWorkspace.id} name={otherWorkspace.name} shape="square" />;
  }
  return actorId ? <MemberAvatar userId={actorId} /> : <IconCircle icon={AlarmClock} size={40} />;
}
