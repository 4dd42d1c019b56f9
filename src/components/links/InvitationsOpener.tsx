import { useEffect } from 'react';

import { useWorkspaceDirectory } from '@/hooks/workspaces/useWorkspaceDirectory';
import { useStackNavigation } from '@/navigation/routes';

export function InvitationsOpener({ onDone }: { onDone: () => void }): null {
  const navigation = useStackNavigation();
  const { refetch } = useWorkspaceDirectory();

  useEffect(() => {
    navigation.navigate('Workspaces', undefined, { pop: true });
    void refetch();
    onDone();
  }, [navigation, refetch, onDone]);

  return null;
}
