import type { ReactElement } from 'react';

import { SignInScreen } from '@/screens/auth/SignInScreen';

import { NavigationRoot } from './NavigationRoot';

export function SignedOutApp(): ReactElement {
  return (
    <NavigationRoot>
      <SignInScreen />
    </NavigationRoot>
  );
}
