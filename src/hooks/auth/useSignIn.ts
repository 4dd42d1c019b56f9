import { useMutation } from '@tanstack/react-query';

import { useDeviceSettings } from '@/hooks/session/useDeviceSettings';
import { useSessionManager } from '@/hooks/session/useSessionManager';
import type { Mutation } from '@/hooks/session/useWriteMutation';
import type { LogInRequest, SignUpRequest } from '@/services/api/generated';
import { useDevice } from '@/services/device/DeviceContext';
import { getSetupSteps } from '@/utils/accounts/getSetupSteps';

type MagicLinkProof = { token: string } | { email: string; code: string };

export function usePasswordSignIn(): Mutation<LogInRequest> {
  const sessionManager = useSessionManager();
  return useMutation({
    mutationFn: async (body) => {
      const { data: session } = await sessionManager.publicApi.logIn({ body });
      await sessionManager.signIn(session);
    },
  });
}

export function useSignUp(): Mutation<Omit<SignUpRequest, 'timezone'>> {
  const sessionManager = useSessionManager();
  const { localization } = useDevice();
  return useMutation({
    mutationFn: async (values) => {
      const body = { ...values, timezone: localization.getTimezone() };
      const { data: session } = await sessionManager.publicApi.signUp({ body });
      await sessionManager.signIn(session);
    },
  });
}

/** Emails a link and a code to the address in the variables. */
export function useMagicLinkRequest(): Mutation<string> {
  const { publicApi } = useSessionManager();
  return useMutation({
    mutationFn: async (email) => {
      await publicApi.requestMagicLink({ body: { email } });
    },
  });
}

export function useMagicLinkSignIn(): Mutation<MagicLinkProof> {
  const sessionManager = useSessionManager();
  const settings = useDeviceSettings();
  const { localization } = useDevice();
  return useMutation({
    mutationFn: async (proof) => {
      const body = { ...proof, timezone: localization.getTimezone() };
      const { data: session } = await sessionManager.publicApi.verifyMagicLink({ body });
      const setupSteps = getSetupSteps(session, settings.getState().isResettingPassword);
      settings.setState({ isResettingPassword: false });
      await sessionManager.signIn(session, setupSteps);
    },
  });
}
