import { useErrorSnackbar } from '@/hooks/session/useErrorSnackbar';
import { useProfile } from '@/hooks/session/useProfile';
import { useSessionManager } from '@/hooks/session/useSessionManager';
import { useUserServices } from '@/hooks/session/useUserServices';
import { useWriteMutation, type Mutation } from '@/hooks/session/useWriteMutation';
import type {
  NotificationSettings,
  PasswordUpdate,
  Profile,
  ProfileUpdate,
} from '@/services/api/generated';
import { applyServerEvent } from '@/services/cache/applyServerEvent';
import type { CacheContext } from '@/services/cache/CacheContext';
import { queryKeys } from '@/services/cache/queryKeys';

export type TimezoneSetting = Pick<Profile, 'timezone' | 'isTimezoneAutomatic'>;

/** A setting shows its new value at once. On failure it returns to the saved one, with the reason. */
type Setting<Value> = [value: Value, setValue: (value: Value) => void];

/**
 * Mutations that share a scope are sent one at a time, in order. One that still waits at sign-out
 * stays pending, and with a finite `gcTime` React Query would restart its timer forever.
 */
const serialOptions = { scope: { id: 'profile' }, gcTime: Infinity };

export async function updateProfile(
  cache: CacheContext,
  body: ProfileUpdate,
  query: { clientId: string },
): Promise<void> {
  const { data } = await cache.api.updateProfile({ query, body });
  applyServerEvent(cache, { type: 'profile:updated', payload: data });
}

export function useUpdateName(): Mutation<Pick<Profile, 'displayName'>> {
  const services = useUserServices();
  return useWriteMutation((body, query) => updateProfile(services, body, query));
}

export function useTimezoneSetting(): Setting<TimezoneSetting> {
  const services = useUserServices();
  const profile = useProfile();
  const { mutate, isPending, variables } = useWriteMutation(
    (body: TimezoneSetting, query) => updateProfile(services, body, query),
    { ...serialOptions, onError: useErrorSnackbar() },
  );
  return [isPending ? variables : profile, mutate];
}

export function useNotificationSetting(name: keyof NotificationSettings): Setting<boolean> {
  const services = useUserServices();
  const profile = useProfile();
  const { mutate, isPending, variables } = useWriteMutation(
    (isEnabled: boolean, query) => {
      // The request replaces all four settings, so the others are read when it is sent.
      const saved = services.queryClient.getQueryData<Profile>(queryKeys.profile) ?? profile;
      const notificationSettings = { ...saved.notificationSettings, [name]: isEnabled };
      return updateProfile(services, { notificationSettings }, query);
    },
    { ...serialOptions, onError: useErrorSnackbar() },
  );
  return [isPending ? variables : profile.notificationSettings[name], mutate];
}

export function useSetPassword(): Mutation<PasswordUpdate> {
  const services = useUserServices();
  return useWriteMutation(async (body, query) => {
    const { data } = await services.api.setPassword({ query, body });
    applyServerEvent(services, { type: 'profile:updated', payload: data });
  });
}

export function useDeleteAccount(): Mutation {
  const services = useUserServices();
  const sessionManager = useSessionManager();
  return useWriteMutation(async (_, query) => {
    await services.api.deleteAccount({ query });
    await sessionManager.eraseUser(services, { type: 'deleted' });
  });
}
