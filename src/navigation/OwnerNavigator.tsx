import type {ReactNode} from 'react';

import {useLiveInbox} from '@sotto/lib/queries/useLiveInbox';
import {MessagePage} from '@sotto/pages/inbox/message/MessagePage';
import {SearchPage} from '@sotto/pages/inbox/search/SearchPage';
import {HeadlinePage} from '@sotto/pages/share/HeadlinePage';

import {Stack} from './Stack';
import {TabNavigator} from './TabNavigator';

/** The screens of an owner who has a handle. */
export function OwnerNavigator(): ReactNode {
  useLiveInbox();

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Message" component={MessagePage} />
      <Stack.Screen name="Search" component={SearchPage} />
      <Stack.Screen name="Headline" component={HeadlinePage} />
    </Stack.Navigator>
  );
}
