import {useCallback, useState} from 'react';

import type {KeyValueStore} from '@sotto/lib/services/storage';

/** `useState` whose value is read from `store` on mount and saved there as JSON. */
export function useStoredState<Value>(
  store: KeyValueStore,
  key: string,
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const [value, setValue] = useState<Value>(() => {
    const json = store.getItem(key);
    return json === null ? defaultValue : JSON.parse(json);
  });

  const saveValue = useCallback(
    (newValue: Value) => {
      store.setItem(key, JSON.stringify(newValue));
      setValue(newValue);
    },
    [store, key],
  );

  return [value, saveValue];
}
