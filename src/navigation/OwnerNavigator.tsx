import type {ReactNode} from 'react';

import {useBottomSheetModal} from '@gorhom/bottom-sheet';
import {useNavigation} from '@react-navigation/native';

import {useNotifications} from '@sotto/lib/notifications/useNotifications';
import {usePurchaseCompletion} from '@sotto/lib/queries/purchases';
import {useLiveInbox} from '@sotto/lib/queries/useLiveInbox';
import {useTimeZoneSync} from '@sotto/lib/time/useTimeZoneSync';
import {RewardVideoPage} from '@sotto/pages/ads/RewardVideoPage';
import {MessagePage} from '@sotto/pages/inbox/message/MessagePage';
import {SearchPage} from '@sotto/pages/inbox/search/SearchPage';
import {AboutPage} from '@sotto/pages/settings/about/AboutPage';
import {LicensesPage} from '@sotto/pages/settings/about/LicensesPage';
import {AppearancePage} from '@sotto/pages/settings/appearance/AppearancePage';
import {BlockedSendersPage} from '@sotto/pages/settings/BlockedSendersPage';
import {ChangeHandlePage} from '@sotto/pages/settings/ChangeHandlePage';
import {DeleteAccountPage} from '@sotto/pages/settings/DeleteAccountPage';
import {FilteredWordsPage} from '@sotto/pages/settings/filters/FilteredWordsPage';
import {NotificationsPage} from '@sotto/pages/settings/NotificationsPage';
import {WebPairingPage} from '@sotto/pages/settings/pairing/WebPairingPage';
import {PausePage} from '@sotto/pages/settings/pause/PausePage';
import {RemoveAdsPage} from '@sotto/pages/settings/removeAds/RemoveAdsPage';
import {HeadlinePage} from '@sotto/pages/share/HeadlinePage';

import {Stack} from './Stack';
import {TabNavigator} from './TabNavigator';

/** The screens of an owner who has a handle. */
export function OwnerNavigator(): ReactNode {
  const navigation = useNavigation();
  const {dismissAll: dismissSheets} = useBottomSheetModal();

  useLiveInbox();
  useTimeZoneSync();
  usePurchaseCompletion();
  useNotifications({
    onOpenMessage(messageId) {
      dismissSheets();
      navigation.navigate('Message', {messageId});
    },
  });

  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Message" component={MessagePage} />
      <Stack.Screen name="Search" component={SearchPage} />
      <Stack.Screen name="Headline" component={HeadlinePage} />
      <Stack.Screen name="Notifications" component={NotificationsPage} />
      <Stack.Screen name="ChangeHandle" component={ChangeHandlePage} />
      <Stack.Screen name="FilteredWords" component={FilteredWordsPage} />
      <Stack.Screen name="Pause" component={PausePage} />
      <Stack.Screen name="BlockedSenders" component={BlockedSendersPage} />
      <Stack.Screen name="Appearance" component={AppearancePage} />
      <Stack.Screen name="About" component={AboutPage} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountPage} />
      <Stack.Screen name="Licenses" component={LicensesPage} />
      <Stack.Screen name="RemoveAds" component={RemoveAdsPage} />
      <Stack.Screen
        name="RewardVideo"
        component={RewardVideoPage}
        options={{animation: 'slide_from_bottom'}}
      />
      <Stack.Screen name="WebPairing" component={WebPairingPage} />
    </Stack.Navigator>
  );
}
