import type {ReactNode} from 'react';

import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {useQueryManagers} from '@sotto/lib/network/useQueryManagers';
import {ServicesContext} from '@sotto/lib/services/context';
import type {Services} from '@sotto/lib/services/services';
import {ThemeProvider} from '@sotto/lib/themes';

import {i18n} from '../../i18n/i18n';
import {ToastProvider} from './common/ToastProvider';

interface BaseProvidersProps {
  services: Services;
  children: ReactNode;
}

/** The providers that both the phone app and the web viewer need. */
export function BaseProviders({
  services,
  children,
}: BaseProvidersProps): ReactNode {
  useQueryManagers(services);

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemeProvider>
              <ToastProvider>{children}</ToastProvider>
            </ThemeProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
