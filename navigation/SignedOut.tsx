import { useEffect } from 'react';

import { usePushCleanup } from '@/features/notifications/use-push';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { closeAccountStorage } from '@/services/account-storage';

import { GuardedStack, RouteStack } from './stack';

export function SignedOut() {
  usePushCleanup();
  // Once the account's screens are gone, so that none of them reads anything again.
  useEffect(() => closeAccountStorage(), []);
  return (
    <GuardedStack>
      <RouteStack.Screen name="Welcome" component={WelcomeScreen} />
      <RouteStack.Screen name="SignIn" component={SignInScreen} />
      <RouteStack.Screen name="SignUp" component={SignUpScreen} />
      <RouteStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </GuardedStack>
  );
}
