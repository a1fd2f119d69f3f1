import {useEffect} from 'react';
import {AppState} from 'react-native';

import {focusManager, onlineManager} from '@tanstack/react-query';

import type {Services} from '@sotto/lib/services/services';

import {monitorConnectivity} from './connectivity';

/** Tells React Query when the app is online and when it is in the foreground. */
export function useQueryManagers(services: Services): void {
  useEffect(() => {
    onlineManager.setEventListener(setOnline =>
      monitorConnectivity(services, setOnline),
    );
    focusManager.setEventListener(setFocused => {
      const subscription = AppState.addEventListener('change', status =>
        setFocused(status === 'active'),
      );
      return () => subscription.remove();
    });
  }, [services]);
}
