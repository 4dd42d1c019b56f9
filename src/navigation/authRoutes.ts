import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { SignOutReason } from '@/services/session/SessionManager';

/** The screens of a user who is signed out. */
export type AuthRoutes = {
  SignIn: { reason?: SignOutReason };
  SignUp: { email: string };
  CheckEmail: { email: string };
  SignInLink: { token: string };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;

export function useAuthNavigation(): NativeStackNavigationProp<AuthRoutes> {
  return useNavigation<NativeStackNavigationProp<AuthRoutes>>();
}
