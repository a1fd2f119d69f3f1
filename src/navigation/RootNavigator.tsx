import {type ReactNode, useEffect} from 'react';
import {StatusBar} from 'react-native';

import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useIsRestoring} from '@tanstack/react-query';

import {SheetProvider} from '@sotto/components/sheets/SheetProvider';
import {useSession} from '@sotto/lib/auth/SessionProvider';
import {usePhoneServices} from '@sotto/lib/services/context';
import {useTheme} from '@sotto/lib/themes';

import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';

export function RootNavigator(): ReactNode {
  const {splashScreen} = usePhoneServices();
  const {colors, isDark} = useTheme();
  const {isSignedIn} = useSession();
  const isRestoringCache = useIsRestoring();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: {...DefaultTheme.colors, background: colors.canvas},
  };

  useEffect(() => {
    if (!isRestoringCache) {
      splashScreen.hide();
    }
  }, [isRestoringCache, splashScreen]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SheetProvider>
        {isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />}
      </SheetProvider>
    </NavigationContainer>
  );
}
