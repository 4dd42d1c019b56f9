import { useUserServices } from '@/hooks/session/useUserServices';
import { useWriteMutation, type Mutation } from '@/hooks/session/useWriteMutation';
import type { Workspace } from '@/services/api/generated';
import { applyServerEvent } from '@/services/cache/applyServerEvent';
import { queryKeys } from '@/services/cache/queryKeys';
import { refreshQueries } from '@/services/cache/refreshQueries';
import { useDevice } from '@/services/device/DeviceContext';
import type { UserServices } from '@/services/session/userServices';

import { useWorkspaceId } from './useWorkspaceId';

export function openWorkspace({ preferences }: UserServices, workspaceId: string): void {
  preferences.setState({ workspaceId, formerWorkspaceName: undefined });
}

function addAndOpenWorkspace(services: UserServices, workspace: Workspace): void {
  applyServerEvent(services, { type: 'workspace:loaded', payload: workspace });
  openWorkspace(services, workspace.id);
}

/** Creates a workspace with the name in the variables, and opens it. */
export function useCreateWorkspace(): Mutation<string> {
  const services = useUserServices();
  return useWriteMutation(async (name, query) => {
    const { data } = await services.api.createWorkspace({ query, body: { name } });
    addAndOpenWorkspace(services, data);
  });
}

/** Joins the invitation's workspace, and opens it. */
export function useAcceptInvitation(invitationId: string): Mutation {
  const services = useUserServices();
  return useWriteMutation(async (_, query) => {
    const { data } = await services.api.acceptInvitation({ path: { invitationId }, query });
    addAndOpenWorkspace(services, data);
  });
}

export function useDeclineInvitation(invitationId: string): Mutation {
  const { api, queryClient } = useUserServices();
  return useWriteMutation(async (_, query) => {
    await api.deleteInvitation({ path: { invitationId }, query });
    await refreshQueries(queryClient, queryKeys.workspaces);
  });
}

export function useRenameWorkspace(): Mutation<string> {
  const services = useUserServices();
  const path = { workspaceId: useWorkspaceId() };
  return useWriteMutation(async (name, query) => {
    const { data } = await services.api.renameWorkspace({ path, query, body: { name } });
    applyServerEvent(services, { type: 'workspace:loaded', payload: data });
  });
}

/** Leaves the open workspace, after making `successorId` an admin if it is given. */
export function useLeaveWorkspace(): Mutation<{ successorId?: string }> {
  const services = useUserServices();
  const { api, userId } = services;
  const workspaceId = useWorkspaceId();
  const { createUuid } = useDevice();
  return useWriteMutation(async ({ successorId }, query) => {
    if (successorId) {
      const { data } = await api.updateMember({
        path: { workspaceId, userId: successorId },
        query: { clientId: createUuid() },
        body: { role: 'admin' },
      });
      applyServerEvent(services, { type: 'member:updated', payload: data });
    }
    await api.removeMember({ path: { workspaceId, userId }, query });
    applyServerEvent(services, { type: 'workspace:removed', payload: { workspaceId } });
  });
}
