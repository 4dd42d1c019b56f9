import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ComponentProps } from 'react';

import type { Icon } from '@/components/ui/Icon';
import type { SendState } from '@/utils/messages/sendState';

export const sendStateIconProps: Record<SendState, ComponentProps<typeof Icon>> = {
  sending: { label: 'Sending', icon: Clock, color: 'textSecondary', size: 12 },
  failed: { label: 'Not sent', icon: CircleAlert, color: 'danger', size: 'xs' },
  sent: { label: 'Sent', icon: Check, color: 'textSecondary', size: 'xs' },
  read: { label: 'Read', icon: CheckCheck, color: 'info', size: 'sm' },
};
