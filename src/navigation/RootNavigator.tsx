import {type ReactNode, useEffect} from 'react';
import {StatusBar} from 'react-native';

import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useIsRestoring} from '@tanstack/react-query';

import {SignedInNavigator} from './SignedInNavigator';
import {SignedOutNavigator} from './SignedOutNavigator';
import {useSession} from '@sotto/lib/auth/SessionProvider';
import {usePhoneServices} from '@sotto/lib/services/context';
import {useTheme} from '@sotto/lib/themes';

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
      <BottomSheetModalProvider>
        {isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />}
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
