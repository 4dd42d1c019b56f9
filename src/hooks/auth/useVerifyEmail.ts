import { useUserServices } from '@/hooks/session/useUserServices';
import { useWriteMutation, type Mutation } from '@/hooks/session/useWriteMutation';
import type { EmailVerification } from '@/services/api/generated';
import { applyServerEvent } from '@/services/cache/applyServerEvent';
import { queryKeys } from '@/services/cache/queryKeys';
import { refreshQueries } from '@/services/cache/refreshQueries';

/** Confirms the signed-in user's address, which reveals their invitations. */
export function useVerifyEmail(): Mutation<EmailVerification> {
  const services = useUserServices();
  return useWriteMutation(async (body, query) => {
    const { data } = await services.api.verifyEmail({ query, body });
    applyServerEvent(services, { type: 'profile:updated', payload: data });
    await refreshQueries(services.queryClient, queryKeys.workspaces);
  });
}
