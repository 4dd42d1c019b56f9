import type { Session } from '@/services/api/generated';

export type SetupStep = 'name' | 'password';

/** Returns what to ask a user who has just signed in with a magic link. */
export function getSetupSteps(session: Session, isResettingPassword: boolean): SetupStep[] {
  if (session.isNameDerived) {
    return isResettingPassword ? ['name', 'password'] : ['name'];
  }
  // A link revokes the password of an unverified account, which its owner needs to learn.
  return isResettingPassword || !session.profile.hasPassword ? ['password'] : [];
}
