import type {ReactNode} from 'react';

import {ErrorBoundary} from 'react-error-boundary';
import {KeyboardProvider} from 'react-native-keyboard-controller';

import {BaseProviders} from '@sotto/components/BaseProviders';
import {CrashScreen} from '@sotto/components/CrashScreen';
import type {Services} from '@sotto/lib/services/services';

import {SessionRouter} from './navigation/SessionRouter';

interface ViewerProps {
  services: Services;
}

export function Viewer({services}: ViewerProps): ReactNode {
  return (
    <BaseProviders services={services}>
      <KeyboardProvider>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <SessionRouter />
        </ErrorBoundary>
      </KeyboardProvider>
    </BaseProviders>
  );
}
