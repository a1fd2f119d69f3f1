import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Icon} from '@sotto/components/common/Icon';
import {Spinner} from '@sotto/components/common/Spinner';
import {Text} from '@sotto/components/common/Text';
import {Touchable} from '@sotto/components/common/Touchable';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {createThemedStyles, sizes, spacing} from '@sotto/lib/themes';

interface FilterTermChipProps {
  term: string;
  onRemove: () => void;
  isRemoving: boolean;
}

export function FilterTermChip({
  term,
  onRemove,
  isRemoving,
}: FilterTermChipProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();

  return (
    <View style={styles.chip}>
      <Text variant="label" style={styles.term}>
        {term}
      </Text>
      <Touchable
        label={t('filteredWords.remove', {term})}
        onPress={onRemove}
        disabled={!isOnline || isRemoving}
        aria-busy={isRemoving}
        style={styles.removeButton}>
        {isRemoving ? (
          <Spinner color="textMuted" />
        ) : (
          <Icon name="close" size={20} color="textMuted" />
        )}
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  term: {flexShrink: 1, marginRight: -6, paddingVertical: spacing.sm},
  removeButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
