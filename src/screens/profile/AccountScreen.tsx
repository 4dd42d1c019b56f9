import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Building2 from 'lucide-react-native/icons/building-2';
import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { TabHeader } from '@/components/app/TabHeader';
import { AppearanceRow } from '@/components/profile/AppearanceRow';
import { IdentityCard } from '@/components/profile/IdentityCard';
import { NameForm } from '@/components/profile/NameForm';
import { NotificationSwitches } from '@/components/profile/NotificationSwitches';
import { PasswordRow } from '@/components/profile/PasswordRow';
import { TimezoneRow } from '@/components/profile/TimezoneRow';
import { RatingSummaryCard } from '@/components/ratings/RatingSummaryCard';
import { DeleteAccountSheet } from '@/components/session/DeleteAccountSheet';
import { SignOutSheet } from '@/components/session/SignOutSheet';
import { Button } from '@/components/ui/Button';
import { CardGroup } from '@/components/ui/CardGroup';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet/Sheet';
import { LeaveWorkspaceSheet } from '@/components/workspaces/LeaveWorkspaceSheet';
import { useProfile } from '@/hooks/session/useProfile';
import { useCurrentWorkspace } from '@/hooks/workspaces/useCurrentWorkspace';
import { useStackNavigation } from '@/navigation/routes';

import { useStyles } from './AccountScreen.styles';

export function AccountScreen(): ReactElement {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { displayName } = useProfile();
  const workspace = useCurrentWorkspace();
  const [openSheet, setOpenSheet] = useState<'name' | 'leave' | 'signOut' | 'delete'>();

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  return (
    <Screen edges={['top']}>
      <TabHeader
        title="Profile"
        action={
          <Button
            label="Edit"
            aria-label="Edit profile"
            variant="text"
            onPress={() => setOpenSheet('name')}
            style={styles.editButton}
          />
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        <IdentityCard />
        <RatingSummaryCard />
        <CardGroup>
          <TimezoneRow />
          <AppearanceRow />
          {workspace?.role === 'admin' && (
            <SettingRow
              icon={Building2}
              label="Workspace settings"
              value={workspace.name}
              onPress={() => navigation.navigate('WorkspaceSettings')}
            />
          )}
        </CardGroup>

        <SectionLabel>Notifications</SectionLabel>
        <NotificationSwitches />

        <SectionLabel>Workspace</SectionLabel>
        <CardGroup>
          <SettingRow
            icon={ArrowLeftRight}
            label="Switch workspace"
            onPress={() => navigation.navigate('Workspaces')}
          />
          <SettingRow
            isDestructive
            icon={DoorOpen}
            label="Leave workspace"
            onPress={() => setOpenSheet('leave')}
          />
        </CardGroup>

        <SectionLabel>Account</SectionLabel>
        <CardGroup>
          <PasswordRow />
          <SettingRow
            icon={LogOut}
            label="Sign out"
            hasChevron={false}
            onPress={() => setOpenSheet('signOut')}
          />
          <SettingRow
            isDestructive
            icon={Trash}
            label="Delete account"
            onPress={() => setOpenSheet('delete')}
          />
        </CardGroup>
      </ScrollView>

      <Sheet title="Your name" isOpen={openSheet === 'name'} onClose={closeSheet}>
        <NameForm initialName={displayName} submitLabel="Save" onSaved={closeSheet} />
      </Sheet>
      {openSheet === 'leave' && workspace && (
        <LeaveWorkspaceSheet workspace={workspace} onClose={closeSheet} />
      )}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
