import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSnackbar } from '@/components/ui/Snackbar/SnackbarProvider';
import { useErrorSnackbar } from '@/hooks/session/useErrorSnackbar';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useWriteMutation, type Mutation } from '@/hooks/session/useWriteMutation';
import { fetchAllPages } from '@/services/api/fetchAllPages';
import type { Invitation, InvitationResult } from '@/services/api/generated';
import { queryKeys } from '@/services/cache/queryKeys';
import { refreshQueries } from '@/services/cache/refreshQueries';
import { formatRejectedEmails } from '@/utils/workspaces/invitationLabels';

import { useWorkspaceId } from './useWorkspaceId';

/** Loads every pending invitation of the open workspace, which only an admin may do. */
export function useSentInvitations(): UseQueryResult<Invitation[]> {
  const { api } = useUserServices();
  const workspaceId = useWorkspaceId();
  return useQuery({
    queryKey: queryKeys.invitations(workspaceId),
    queryFn: async ({ signal }) => {
      const pages = await fetchAllPages((query) =>
        api.listInvitations({ path: { workspaceId }, query, signal }),
      );
      return pages.flatMap((page) => page.invitations);
    },
  });
}

function useRefreshInvitations(): () => Promise<void> {
  const { queryClient } = useUserServices();
  const workspaceId = useWorkspaceId();
  return () => refreshQueries(queryClient, queryKeys.invitations(workspaceId));
}

/** Invites the addresses in the variables. */
export function useCreateInvitations(): Mutation<string[], InvitationResult> {
  const { api } = useUserServices();
  const path = { workspaceId: useWorkspaceId() };
  return useWriteMutation(
    async (emails: string[], query) =>
      (await api.createInvitations({ path, query, body: { emails } })).data,
    { onSuccess: useRefreshInvitations() },
  );
}

export function useResendInvitation(): Mutation<Invitation> {
  const { api } = useUserServices();
  const { showSnackbar } = useSnackbar();
  return useWriteMutation(
    async ({ id, email }: Invitation, query) => {
      const { data } = await api.resendInvitation({ path: { invitationId: id }, query });
      showSnackbar({
        message: data.isEmailRejected ? formatRejectedEmails([email]) : `Sent again to ${email}`,
      });
    },
    { onSuccess: useRefreshInvitations(), onError: useErrorSnackbar() },
  );
}

export function useRevokeInvitation(): Mutation<Invitation> {
  const { api } = useUserServices();
  const { showSnackbar } = useSnackbar();
  return useWriteMutation(
    async ({ id, email }: Invitation, query) => {
      await api.deleteInvitation({ path: { invitationId: id }, query });
      showSnackbar({ message: `Invitation to ${email} revoked` });
    },
    { onSuccess: useRefreshInvitations(), onError: useErrorSnackbar() },
  );
}
