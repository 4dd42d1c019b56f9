import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AtSign from 'lucide-react-native/icons/at-sign';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/CardGroup';
import type { IconComponent } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useNotificationSetting } from '@/hooks/profile/useProfileWrites';
import type { NotificationSettings } from '@/services/api/generated';

export function NotificationSwitches(): ReactElement {
  return (
    <CardGroup>
      <NotificationSwitch name="taskUpdates" label="Task updates" icon={SquareCheckBig} />
      <NotificationSwitch name="deadlineReminders" label="Deadline reminders" icon={AlarmClock} />
      <NotificationSwitch name="mentions" label="Mentions" icon={AtSign} />
      <NotificationSwitch name="messages" label="Messages" icon={MessageCircle} />
    </CardGroup>
  );
}

interface NotificationSwitchProps {
  name: keyof NotificationSettings;
  label: string;
  icon: IconComponent;
}

function NotificationSwitch({ name, ...labelProps }: NotificationSwitchProps): ReactElement {
  const [isEnabled, setIsEnabled] = useNotificationSetting(name);
  return <SwitchRow {...labelProps} value={isEnabled} onValueChange={setIsEnabled} />;
}
