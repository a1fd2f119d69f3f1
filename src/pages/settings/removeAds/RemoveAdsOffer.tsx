import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useTranslation} from 'react-i18next';

import {GradientView} from '@sotto/components/common/GradientView';
import {Icon} from '@sotto/components/common/Icon';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {RowLayout} from '@sotto/components/common/rows/RowLayout';
import {Text} from '@sotto/components/common/Text';
import {radii, spacing} from '@sotto/lib/themes';

const TERMS = [
  {name: 'banner', icon: 'inbox'},
  {name: 'videos', icon: 'movie-open-off-outline'},
  {name: 'permanent', icon: 'infinity'},
] as const;

export function RemoveAdsOffer(): ReactNode {
  const {t} = useTranslation();

  return (
    <>
      <GradientView style={styles.card}>
        <Icon name="creation" size={48} color="onAccent" />
        <Text role="heading" variant="display" color="onAccent" align="center">
          {t('removeAds.headline')}
        </Text>
        <Text variant="label" color="onAccent" align="center">
          {t('removeAds.onePayment')}
        </Text>
      </GradientView>
      <RowGroup>
        {TERMS.map(({name, icon}) => (
          <RowLayout
            key={name}
            icon={icon}
            iconColor="accentText"
            label={t(`removeAds.terms.${name}.label`)}
            description={t(`removeAds.terms.${name}.description`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    maxHeight: 320,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
});
