import type {ReactNode} from 'react';

import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';

import {BottomTabs} from '@sotto/components/tabs/BottomTabs';
import {isTabName} from '@sotto/components/tabs/tabIcons';

export function TabBar({state, navigation}: BottomTabBarProps): ReactNode {
  const tabNames = state.routeNames.filter(isTabName);

  // Without `merge`, returning to the Studio would discard the text that it was opened with.
  return (
    <BottomTabs
      tabNames={tabNames}
      selectedName={tabNames[state.index]}
      onSelect={name => navigation.navigate(name, undefined, {merge: true})}
    />
  );
}
