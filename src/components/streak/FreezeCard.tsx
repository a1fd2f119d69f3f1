import type {ReactNode} from 'react';
import {View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Card} from '@sotto/components/common/Card';
import {Icon} from '@sotto/components/common/Icon';
import {Text} from '@sotto/components/common/Text';
import {MAX_FREEZE_COUNT} from '@sotto/lib/streak';
import {brandColors, createThemedStyles} from '@sotto/lib/themes';

interface FreezeCardProps {
  freezeCount: number;
}

export function FreezeCard({freezeCount}: FreezeCardProps): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <Text variant="bodyStrong">
          {t('freezes.count', {freezeCount, maxCount: MAX_FREEZE_COUNT})}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('freezes.explanation')}
        </Text>
      </View>
      {Array.from({length: MAX_FREEZE_COUNT}, (_, index) => (
        <View
          key={index}
          style={[styles.tile, index < freezeCount && styles.filledTile]}>
          <Icon
            name="snowflake"
            color={index < freezeCount ? 'onBrand' : 'textMuted'}
          />
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {flexDirection: 'row', alignItems: 'center'},
  texts: {flex: 1},
  tile: {
    width: '14%',
    maxWidth: 48,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: '32%',
    backgroundColor: colors.surfaceRaised,
  },
  filledTile: {backgroundColor: brandColors.freeze},
}));
