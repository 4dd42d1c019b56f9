import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { useSignInLink } from '@/hooks/links/useSignInLink';
import { CheckEmailScreen } from '@/screens/auth/CheckEmailScreen';
import { SignInLinkScreen } from '@/screens/auth/SignInLinkScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { createQueryClient } from '@/services/cache/createQueryClient';

import { useAuthNavigation, type AuthRoutes } from './authRoutes';
import { NavigationRoot } from './NavigationRoot';

const Stack = createNativeStackNavigator<AuthRoutes>();

function AuthNavigator({ reason }: AuthRoutes['SignIn']): ReactElement {
  const navigation = useAuthNavigation();
  useSignInLink((token) => navigation.navigate('SignInLink', { token }));
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} initialParams={{ reason }} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="CheckEmail" component={CheckEmailScreen} />
      <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
    </Stack.Navigator>
  );
}

export function SignedOutApp({ reason }: AuthRoutes['SignIn']): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationRoot>
        <AuthNavigator reason={reason} />
      </NavigationRoot>
    </QueryClientProvider>
  );
}
