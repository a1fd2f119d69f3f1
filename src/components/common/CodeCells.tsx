import type {ReactNode} from 'react';
import {View} from 'react-native';

import {createThemedStyles, radii} from '@sotto/lib/themes';

import {Text} from './Text';

interface CodeCellsProps {
  code: string;
  length: number;
  focusedIndex?: number;
  isInvalid?: boolean;
}

/** Draws a code with one character in each cell. Its parent gives the accessible name. */
export function CodeCells({
  code,
  length,
  focusedIndex,
  isInvalid = false,
}: CodeCellsProps): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.cells}>
      {Array.from({length}, (_, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            isInvalid && styles.invalidCell,
            index === focusedIndex && styles.focusedCell,
          ]}>
          <Text variant="code">{code[index]}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cells: {flexDirection: 'row', gap: 6},
  cell: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  focusedCell: {borderColor: colors.accentText},
  invalidCell: {borderColor: colors.danger},
}));
