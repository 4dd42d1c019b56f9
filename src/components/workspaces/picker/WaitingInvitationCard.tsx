import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmEmailSheet } from '@/components/auth/ConfirmEmailSheet';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/session/useProfile';

import { useStyles, workspaceAvatarSize } from './InvitationCard.styles';

/** Stands for the invitations that the server withholds until the user's address is verified. */
export function WaitingInvitationCard({ count }: { count: number }): ReactElement {
  const styles = useStyles();
  const { isEmailVerified } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Avatar tint="orange" icon={Mail} shape="square" size={workspaceAvatarSize} />
        <View style={styles.fill}>
          <Text weight="semibold">
            {count === 1 ? 'An invitation is waiting' : `${count} invitations are waiting`}
          </Text>
          <Text variant="footnote" color="textSecondary">
            Confirm your email to see who invited you.
          </Text>
        </View>
      </View>
      <Button
        label="Email me a code"
        isLoading={isEmailVerified}
        onPress={() => setIsSheetOpen(true)}
      />
      <ConfirmEmailSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </Card>
  );
}
