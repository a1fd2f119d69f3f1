import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {GradientView} from '@sotto/components/common/GradientView';
import {Icon} from '@sotto/components/common/Icon';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {RowLayout} from '@sotto/components/common/rows/RowLayout';
import {Text} from '@sotto/components/common/Text';
import {brandColors, radii, spacing} from '@sotto/lib/themes';
import {useIsCompactWindow} from '@sotto/lib/useIsCompactWindow';

const TERMS = [
  {name: 'banner', icon: 'inbox'},
  {name: 'videos', icon: 'video-off-outline'},
  {name: 'permanent', icon: 'infinity'},
] as const;

export function RemoveAdsOffer(): ReactNode {
  const {t} = useTranslation();
  const isCompact = useIsCompactWindow();

  return (
    <>
      <GradientView style={styles.card}>
        {!isCompact && (
          <View style={styles.badge}>
            <Icon name="creation" size={34} color="teal" />
          </View>
        )}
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
    maxHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
  badge: {
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: brandColors.onBrand,
    transform: [{rotate: '8deg'}],
  },
});
