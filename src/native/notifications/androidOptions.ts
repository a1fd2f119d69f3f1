import type {NotificationAndroid} from '@notifee/react-native';

import {brandColors} from '@sotto/lib/themes/colors';

export const commonAndroidOptions: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: brandColors.teal,
  // Without the `default` action, a press does not open the app.
  pressAction: {id: 'default'},
};
