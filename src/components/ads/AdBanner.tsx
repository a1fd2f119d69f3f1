import {type ReactNode, useState} from 'react';
import {Image, View} from 'react-native';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {TextButton} from '@sotto/components/common/TextButton';
import {useAdQuery} from '@sotto/lib/queries/ads';
import {createThemedStyles, spacing} from '@sotto/lib/themes';

import {SponsorLink} from './SponsorLink';

export function AdBanner(): ReactNode {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {data: ad} = useAdQuery('banner');
  const [failedMediaUrl, setFailedMediaUrl] = useState<string>();

  if (!ad || ad.mediaUrl === failedMediaUrl) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <SponsorLink
        ad={ad}
        thumbnail={
          <Image
            alt={ad.sponsorName}
            source={{uri: ad.mediaUrl}}
            onError={() => setFailedMediaUrl(ad.mediaUrl)}
            style={styles.image}
          />
        }
      />
      <TextButton
        label={t('removeAds.title')}
        onPress={() => navigation.navigate('RemoveAds')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 7,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  image: {
    width: 40,
    height: 40,
    borderRadius: 10,
    backgroundColor: colors.surfaceRaised,
  },
}));
