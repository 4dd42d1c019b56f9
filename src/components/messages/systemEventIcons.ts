import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserMinus from 'lucide-react-native/icons/user-minus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

import type { IconComponent } from '@/components/ui/Icon';
import type { SystemEventType } from '@/services/api/generated';

export const systemEventIcons: Record<SystemEventType, IconComponent> = {
  task_card: SquareCheckBig,
  task_assigned: SquareCheckBig,
  task_accepted: Play,
  task_progress_changed: TrendingUp,
  task_completed: Check,
  task_declined: CircleX,
  task_canceled: Ban,
  task_reassigned: ArrowRightLeft,
  task_renamed: Pencil,
  task_description_changed: Pencil,
  task_deadline_changed: Clock,
  task_assignee_removed: UserMinus,
  watchers_added: Eye,
  watcher_removed: EyeOff,
  group_created: Users,
  group_renamed: Pencil,
  participants_added: UserPlus,
  participant_removed: UserMinus,
};
