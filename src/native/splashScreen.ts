import BootSplash from 'react-native-bootsplash';

import type {SplashScreen} from '@sotto/lib/services/display';

export const splashScreen: SplashScreen = {
  hide: () => BootSplash.hide({fade: true}),
};
