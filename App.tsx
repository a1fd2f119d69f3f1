import type {ReactNode} from 'react';

import {ErrorBoundary} from 'react-error-boundary';
import {KeyboardProvider} from 'react-native-keyboard-controller';

import {BaseProviders} from '@sotto/components/BaseProviders';
import {CrashScreen} from '@sotto/components/CrashScreen';
import {SessionProvider} from '@sotto/lib/auth/SessionProvider';
import {PhoneServicesContext} from '@sotto/lib/services/context';
import type {PhoneServices} from '@sotto/lib/services/services';
import {RootNavigator} from '@sotto/navigation/RootNavigator';

interface AppProps {
  services: PhoneServices;
}

export function App({services}: AppProps): ReactNode {
  function handleRenderError(error: unknown): void {
    services.crashReporter.recordError(error);
    services.splashScreen.hide();
  }

  return (
    <PhoneServicesContext value={services}>
      <BaseProviders services={services}>
        <KeyboardProvider>
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={handleRenderError}>
            <SessionProvider>
              <RootNavigator />
            </SessionProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </BaseProviders>
    </PhoneServicesContext>
  );
}
