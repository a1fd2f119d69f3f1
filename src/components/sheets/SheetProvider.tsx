import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useCallback,
  useState,
} from 'react';
import {StyleSheet, View} from 'react-native';

import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';

/** Counts a sheet as open until the returned function is called. */
type RegisterOpenSheet = () => () => void;

export const OpenSheetContext = createContext<RegisterOpenSheet | null>(null);

/** Hosts the sheets, and hides the screens from screen readers while one is open. */
export function SheetProvider({children}: PropsWithChildren): ReactNode {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const hasOpenSheet = openSheetCount > 0;

  const registerOpenSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <OpenSheetContext value={registerOpenSheet}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={hasOpenSheet}
          importantForAccessibility={
            hasOpenSheet ? 'no-hide-descendants' : 'auto'
          }
          style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({
  screens: {flex: 1},
});
