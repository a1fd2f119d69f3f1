import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useTranslation} from 'react-i18next';

import {GradientView} from '@sotto/components/common/GradientView';
import {Logo} from '@sotto/components/common/Logo';
import {Text} from '@sotto/components/common/Text';
import {useWebsiteUrl} from '@sotto/lib/queries/serverInfo';
import {formatLink} from '@sotto/lib/text';
import {radii, spacing} from '@sotto/lib/themes';

interface LinkPreviewProps {
  handle: string;
}

export function LinkPreview({handle}: LinkPreviewProps): ReactNode {
  const {t} = useTranslation();
  const websiteUrl = useWebsiteUrl();

  return (
    <GradientView style={styles.card}>
      <Logo size={40} />
      <Text variant="captionStrong" color="onAccent" style={styles.label}>
        {t('handle.linkLabel')}
      </Text>
      <Text
        variant="title"
        color="onAccent"
        align="center"
        numberOfLines={3}
        style={styles.link}>
        {formatLink(`${websiteUrl}/${handle}`)}
      </Text>
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 36,
    borderRadius: radii.sheet,
  },
  label: {marginTop: spacing.sm},
  link: {alignSelf: 'stretch'},
});
