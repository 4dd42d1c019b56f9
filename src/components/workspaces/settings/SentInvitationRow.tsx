import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { useTimeContext } from '@/hooks/time/useTimeContext';
import { useResendInvitation, useRevokeInvitation } from '@/hooks/workspaces/useSentInvitations';
import type { Invitation } from '@/services/api/generated';
import { formatSentDay } from '@/utils/workspaces/invitationLabels';

import { RowMenu } from './RowMenu';

export function SentInvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const timeContext = useTimeContext();
  return (
    <ListRow
      title={invitation.email}
      subtitle={
        invitation.isEmailRejected
          ? 'Not sent. Check the address.'
          : formatSentDay(invitation.sentAt, timeContext)
      }
      leading={<IconCircle icon={Mail} size={40} tone="neutral" />}
      // The key keeps a recycled row from inheriting another invitation's sheet or request.
      action={<InvitationMenu key={invitation.id} invitation={invitation} />}
    />
  );
}

function InvitationMenu({ invitation }: { invitation: Invitation }): ReactElement {
  const resending = useResendInvitation();
  const revocation = useRevokeInvitation();
  return (
    <RowMenu
      title={invitation.email}
      isPending={resending.isPending || revocation.isPending}
      items={[
        { label: 'Send again', icon: Send, onPress: () => resending.mutate(invitation) },
        {
          label: 'Revoke invitation',
          icon: MailX,
          isDestructive: true,
          onPress: () => revocation.mutate(invitation),
        },
      ]}
    />
  );
}
