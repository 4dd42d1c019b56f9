import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';

import { CardGroup } from '@/components/ui/CardGroup';
import { SettingRow } from '@/components/ui/SettingRow';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useCopyText } from '@/hooks/useCopyText';
import type { Member } from '@/services/api/generated';
import { formatLocalTime } from '@/utils/time/formatTime';
import { formatTimeDifference } from '@/utils/time/formatTimeDifference';

export function ContactDetailsCard({ member }: { member: Member }): ReactElement {
  const { timezone, email } = member;
  const timeContext = useTimeContext();
  const copyText = useCopyText();
  return (
    <CardGroup>
      <SettingRow
        label={formatLocalTime(timezone, timeContext)}
        description={formatTimeDifference(timezone, timeContext)}
        icon={Clock}
      />
      {email !== undefined && (
        <SettingRow
          // The zero-width space lets a long address wrap before its domain.
          label={email.replace('@', '\u200B@')}
          description="Tap to copy"
          icon={Mail}
          hasChevron={false}
          onPress={() => copyText(email)}
        />
      )}
    </CardGroup>
  );
}
