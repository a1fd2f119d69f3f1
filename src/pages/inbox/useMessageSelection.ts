import {useCallback, useState} from 'react';

import {useIsFocused} from '@react-navigation/native';

import {useBackPress} from '@sotto/lib/useBackPress';

export interface MessageSelection {
  ids: string[];
  isActive: boolean;
  toggleMessage: (id: string) => void;
  clearSelection: () => void;
}

export function useMessageSelection(): MessageSelection {
  const isFocused = useIsFocused();
  const [ids, setIds] = useState<string[]>([]);
  const isActive = ids.length > 0;

  const toggleMessage = useCallback((id: string) => {
    setIds(selectedIds =>
      selectedIds.includes(id)
        ? selectedIds.filter(selectedId => selectedId !== id)
        : [...selectedIds, id],
    );
  }, []);

  function clearSelection(): void {
    setIds([]);
  }

  useBackPress(isActive && isFocused, clearSelection);

  return {ids, isActive, toggleMessage, clearSelection};
}
