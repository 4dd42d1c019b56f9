import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import AtSign from 'lucide-react-native/icons/at-sign';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconComponent } from '@/components/ui/Icon';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import type { ColorName } from '@/design/palette';
import { useTheme } from '@/design/themes';
import type { FeedItem } from '@/services/api/generated';
import { getFeedEvent, type FeedEvent } from '@/utils/feed/feedLabels';

import { avatarSize, useStyles } from './ActorAvatar.styles';

const badges: Record<FeedEvent, { icon: IconComponent; color: ColorName }> = {
  task_assigned: { icon: Plus, color: 'primary' },
  watcher_added: { icon: Eye, color: 'info' },
  open: { icon: ArrowRightLeft, color: 'primary' },
  in_progress: { icon: Play, color: 'info' },
  completed: { icon: Check, color: 'success' },
  declined: { icon: X, color: 'danger' },
  canceled: { icon: Ban, color: 'textSecondary' },
  progress_changed: { icon: TrendingUp, color: 'info' },
  deadline_changed: { icon: Clock, color: 'primary' },
  rated: { icon: Star, color: 'primaryText' },
  mentioned: { icon: AtSign, color: 'mention' },
};

/** The avatar of a feed item's actor, with a badge for what happened. */
export function ActorAvatar({ feedItem }: { feedItem: FeedItem }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { icon, color } = badges[getFeedEvent(feedItem)];
  return (
    <View style={styles.avatar}>
      <MemberAvatar userId={feedItem.actorId} size={avatarSize} />
      <View style={[styles.badge, { backgroundColor: colors[color] }]}>
        <Icon icon={icon} size={11} color="onPrimary" strokeWidth={3} />
      </View>
    </View>
  );
}
