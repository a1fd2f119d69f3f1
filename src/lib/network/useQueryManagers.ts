import {useEffect} from 'react';
import {AppState} from 'react-native';

import {focusManager, onlineManager} from '@tanstack/react-query';

import type {Services} from '@sotto/lib/services/services';

import {monitorConnectivity} from './connectivity';

/** Connects React Query's `onlineManager` to connectivity and its `focusManager` to `AppState`. */
export function useQueryManagers(services: Services): void {
  useEffect(() => {
    onlineManager.setEventListener(setOnline =>
      monitorConnectivity(services, setOnline),
    );
    focusManager.setEventListener(setFocused => {
      // On Android, `focusManager` outlives the activity, and the next one can resume before this subscribes.
      setFocused(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', status =>
        setFocused(status === 'active'),
      );
      return () => subscription.remove();
    });
  }, [services]);
}
