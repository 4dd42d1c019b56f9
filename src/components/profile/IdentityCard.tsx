import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmEmailSheet } from '@/components/auth/ConfirmEmailSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/design/useScaledWindowSize';
import { useProfile } from '@/hooks/session/useProfile';

import { AvatarButton } from './AvatarButton';
import { useStyles } from './IdentityCard.styles';

export function IdentityCard(): ReactElement {
  const styles = useStyles();
  const { displayName, email, isEmailVerified } = useProfile();
  const hasLargeText = useHasLargeText();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={hasLargeText ? styles.stack : styles.identity}>
        <AvatarButton />
        <View style={hasLargeText ? styles.stackedLabels : styles.labels}>
          <Text variant="title">{displayName}</Text>
          <Text variant="callout" color="textSecondary">
            {email}
          </Text>
        </View>
      </View>
      {!isEmailVerified && (
        <Button
          label="Confirm your email"
          variant="tonal"
          icon={MailCheck}
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmEmailSheet isOpen={isConfirming} onClose={() => setIsConfirming(false)} />
    </Card>
  );
}
