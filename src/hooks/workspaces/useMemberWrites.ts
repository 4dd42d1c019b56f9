import { useErrorSnackbar } from '@/hooks/session/useErrorSnackbar';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useWriteMutation, type Mutation } from '@/hooks/session/useWriteMutation';
import type { Member } from '@/services/api/generated';
import { applyServerEvent } from '@/services/cache/applyServerEvent';

/** Saves the `role` of the member in the variables. */
export function useSetMemberRole(): Mutation<Member> {
  const services = useUserServices();
  return useWriteMutation(
    async ({ workspaceId, userId, role }: Member, query) => {
      const path = { workspaceId, userId };
      const { data } = await services.api.updateMember({ path, query, body: { role } });
      applyServerEvent(services, { type: 'member:updated', payload: data });
    },
    { onError: useErrorSnackbar() },
  );
}

export function useRemoveMember(member: Member): Mutation {
  const services = useUserServices();
  const { workspaceId, userId } = member;
  return useWriteMutation(async (_, query) => {
    await services.api.removeMember({ path: { workspaceId, userId }, query });
    applyServerEvent(services, { type: 'member:updated', payload: { ...member, isActive: false } });
  });
}
