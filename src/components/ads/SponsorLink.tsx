import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Text} from '@sotto/components/common/Text';
import {Touchable} from '@sotto/components/common/Touchable';
import type {Ad} from '@sotto/lib/services/ads';
import {sizes, spacing} from '@sotto/lib/themes';
import {useOpenUrl} from '@sotto/lib/useOpenUrl';

interface SponsorLinkProps {
  ad: Ad;
  thumbnail: ReactNode;
}

/** An ad's headline, labeled as an ad. It opens the sponsor's page. */
export function SponsorLink({ad, thumbnail}: SponsorLinkProps): ReactNode {
  const {t} = useTranslation();
  const openUrl = useOpenUrl();
  const attribution = t('ads.attribution', {sponsorName: ad.sponsorName});

  return (
    <Touchable
      role="link"
      label={`${attribution}, ${ad.headline}`}
      onPress={() => openUrl(ad.targetUrl)}
      style={styles.link}>
      {thumbnail}
      <View style={styles.texts}>
        <Text variant="captionStrong" numberOfLines={2}>
          {ad.headline}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {attribution}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: {flex: 1},
});
