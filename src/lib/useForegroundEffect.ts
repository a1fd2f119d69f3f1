import {useEffect, useEffectEvent} from 'react';

import {focusManager} from '@tanstack/react-query';

/** Calls `onForeground` on mount, and each time that the app returns to the foreground. */
export function useForegroundEffect(onForeground: () => void): void {
  const handleForeground = useEffectEvent(onForeground);

  useEffect(() => {
    handleForeground();
    return focusManager.subscribe(isFocused => {
      if (isFocused) {
        handleForeground();
      }
    });
  }, []);
}
