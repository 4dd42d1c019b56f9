import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { ErrorState } from '@/components/app/ErrorState';
import { Notice } from '@/components/app/Notice';
import { FooterAction } from '@/components/auth/FooterAction';
import { ConnectionBanner } from '@/components/outbox/ConnectionBanner';
import { DeleteAccountSheet } from '@/components/session/DeleteAccountSheet';
import { SignOutSheet } from '@/components/session/SignOutSheet';
import { CardGroup } from '@/components/ui/CardGroup';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { MenuSheet } from '@/components/ui/Sheet/MenuSheet';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { Text } from '@/components/ui/Text';
import { DirectorySections } from '@/components/workspaces/picker/DirectorySections';
import { WorkspaceNameSheet } from '@/components/workspaces/WorkspaceNameSheet';
import { maxFontScale } from '@/design/textStyles';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useCurrentWorkspace } from '@/hooks/workspaces/useCurrentWorkspace';
import { useWorkspaceDirectory } from '@/hooks/workspaces/useWorkspaceDirectory';
import { useCreateWorkspace } from '@/hooks/workspaces/useWorkspaceWrites';
import type { ScreenProps } from '@/navigation/routes';

import { useStyles } from './WorkspacePickerScreen.styles';

export function WorkspacePickerScreen({ navigation }: ScreenProps<'Workspaces'>): ReactElement {
  const styles = useStyles();
  const { preferences, initialProfile } = useUserServices();
  const formerWorkspaceName = useStore(preferences, (state) => state.formerWorkspaceName);
  const { data: directory, error, refetch } = useWorkspaceDirectory();
  const hasOpenWorkspace = useCurrentWorkspace() !== undefined;
  const creation = useCreateWorkspace();
  const [openSheet, setOpenSheet] = useState<'create' | 'menu' | 'signOut' | 'delete'>();

  // No socket event reports the unread and member counts of a workspace.
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  function renderSections(): ReactElement {
    if (directory) {
      return <DirectorySections directory={directory} onCreate={() => setOpenSheet('create')} />;
    }
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <CardGroup>
        <SkeletonList rowCount={2} avatarSize={48} />
      </CardGroup>
    );
  }

  return (
    <Screen>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="display"
          maxFontSizeMultiplier={maxFontScale.compact}
          style={styles.title}
        >
          Workspaces
        </Text>
        {hasOpenWorkspace ? (
          <IconButton icon={X} label="Close" onPress={navigation.goBack} />
        ) : (
          <IconButton
            icon={EllipsisVertical}
            label="Account options"
            onPress={() => setOpenSheet('menu')}
          />
        )}
      </View>
      <ConnectionBanner style={styles.banner} />
      <ScrollView contentContainerStyle={styles.content}>
        {formerWorkspaceName !== undefined && (
          <Notice
            message={`You’re no longer a member of ${formerWorkspaceName}. Its chats, tasks and anything unsent were removed from this phone.`}
            onDismiss={() => preferences.setState({ formerWorkspaceName: undefined })}
          />
        )}
        <View style={styles.sections}>{renderSections()}</View>
        <FooterAction
          text={initialProfile.email}
          label="Sign out"
          onPress={() => setOpenSheet('signOut')}
        />
      </ScrollView>

      <WorkspaceNameSheet
        title="New workspace"
        description="Name it after your team or company. You’ll be its admin."
        submitLabel="Create"
        mutation={creation}
        isOpen={openSheet === 'create'}
        onClose={closeSheet}
      />
      <MenuSheet
        title="Account"
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
        items={[
          { label: 'Sign out', icon: LogOut, onPress: () => setOpenSheet('signOut') },
          {
            label: 'Delete account',
            icon: Trash,
            isDestructive: true,
            onPress: () => setOpenSheet('delete'),
          },
        ]}
      />
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
