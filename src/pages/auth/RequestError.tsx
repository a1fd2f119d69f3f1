import type {ReactNode} from 'react';
import {View} from 'react-native';

import {ErrorText} from '@sotto/components/common/ErrorText';
import {Icon} from '@sotto/components/common/Icon';
import {getErrorMessage} from '@sotto/lib/api/ApiError';
import {createThemedStyles, radii, spacing} from '@sotto/lib/themes';

interface RequestErrorProps {
  error: Error;
}

/** An error that belongs to the whole form, not to one field. */
export function RequestError({error}: RequestErrorProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.notice}>
      <Icon name="alert-circle-outline" size={20} color="danger" />
      <View style={styles.text}>
        <ErrorText message={getErrorMessage(error)} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.danger,
    borderRadius: radii.field,
  },
  text: {flex: 1},
}));
