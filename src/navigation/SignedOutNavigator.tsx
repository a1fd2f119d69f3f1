import type {ReactNode} from 'react';

import {EmailCodePage} from '@sotto/pages/auth/EmailCodePage';
import {PasswordResetPage} from '@sotto/pages/auth/PasswordResetPage';
import {SignInPage} from '@sotto/pages/auth/SignInPage';
import {SignUpPage} from '@sotto/pages/auth/SignUpPage';
import {WelcomePage} from '@sotto/pages/auth/WelcomePage';

import {Stack} from './Stack';

export function SignedOutNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Welcome" component={WelcomePage} />
      <Stack.Screen name="SignUp" component={SignUpPage} />
      <Stack.Screen name="SignIn" component={SignInPage} />
      <Stack.Screen name="PasswordReset" component={PasswordResetPage} />
      <Stack.Screen name="EmailCode" component={EmailCodePage} />
    </Stack.Navigator>
  );
}
