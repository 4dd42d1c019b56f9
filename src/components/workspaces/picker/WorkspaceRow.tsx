import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useCurrentWorkspace } from '@/hooks/workspaces/useCurrentWorkspace';
import { openWorkspace } from '@/hooks/workspaces/useWorkspaceWrites';
import { useStackNavigation } from '@/navigation/routes';
import type { Workspace } from '@/services/api/generated';
import { formatCount } from '@/utils/text/formatCount';

import { workspaceAvatarSize } from './InvitationCard.styles';

export function WorkspaceRow({ workspace }: { workspace: Workspace }): ReactElement {
  const { id, name, role, memberCount, unreadCount } = workspace;
  const services = useUserServices();
  const navigation = useStackNavigation();
  const isOpen = useCurrentWorkspace()?.id === id;
  const members = formatCount(memberCount, 'member');
  const stateLabel = isOpen ? 'current' : unreadCount > 0 && `${unreadCount} new`;
  return (
    <ListRow
      title={name}
      aria-label={stateLabel ? `${name}, ${stateLabel}` : name}
      subtitle={role === 'admin' ? `${members} · Admin` : members}
      leading={<Avatar id={name} name={name} shape="square" size={workspaceAvatarSize} />}
      trailing={isOpen ? <Icon icon={Check} color="primaryText" /> : <Badge count={unreadCount} />}
      onPress={() => (isOpen ? navigation.goBack() : openWorkspace(services, id))}
    />
  );
}
