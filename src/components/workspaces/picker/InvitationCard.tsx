import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InlineError } from '@/components/ui/InlineError';
import { Text } from '@/components/ui/Text';
import { useAcceptInvitation, useDeclineInvitation } from '@/hooks/workspaces/useWorkspaceWrites';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { ReceivedInvitation } from '@/services/api/generated';

import { useStyles, workspaceAvatarSize } from './InvitationCard.styles';

export function InvitationCard({ invitation }: { invitation: ReceivedInvitation }): ReactElement {
  const styles = useStyles();
  const { id, workspaceName, inviterName } = invitation;
  const acceptMutation = useAcceptInvitation(id);
  const declineMutation = useDeclineInvitation(id);
  const { error } =
    acceptMutation.submittedAt > declineMutation.submittedAt ? acceptMutation : declineMutation;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Avatar id={workspaceName} name={workspaceName} shape="square" size={workspaceAvatarSize} />
        <View style={styles.fill}>
          <Text weight="semibold">{workspaceName}</Text>
          <Text variant="footnote" color="textSecondary">
            {`Invited by ${inviterName || 'a former admin'}`}
          </Text>
        </View>
      </View>
      <InlineError message={error && getErrorMessage(error)} />
      <View style={styles.actions}>
        <Button
          label="Decline"
          aria-label={`Decline ${workspaceName}`}
          variant="secondary"
          isLoading={declineMutation.isPending}
          isDisabled={acceptMutation.isPending}
          onPress={declineMutation.mutate}
          style={styles.action}
        />
        <Button
          label="Join"
          aria-label={`Join ${workspaceName}`}
          isLoading={acceptMutation.isPending}
          isDisabled={declineMutation.isPending}
          onPress={acceptMutation.mutate}
          style={styles.action}
        />
      </View>
    </Card>
  );
}
