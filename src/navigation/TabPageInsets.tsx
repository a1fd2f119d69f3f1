import type {PropsWithChildren, ReactNode} from 'react';

import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** The tab bar covers the bottom inset, so the pages above it have none. */
export function TabPageInsets({children}: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <SafeAreaInsetsContext value={{...insets, bottom: 0}}>
      {children}
    </SafeAreaInsetsContext>
  );
}
