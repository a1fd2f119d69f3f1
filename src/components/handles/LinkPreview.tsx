import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useTranslation} from 'react-i18next';

import {GradientView} from '@sotto/components/common/GradientView';
import {Logo} from '@sotto/components/common/Logo';
import {Text} from '@sotto/components/common/Text';
import {useWebsiteUrl} from '@sotto/lib/queries/serverInfo';
import {formatLink} from '@sotto/lib/text';
import {radii, spacing} from '@sotto/lib/themes';
import {useIsCompactWindow} from '@sotto/lib/useIsCompactWindow';

interface LinkPreviewProps {
  handle: string;
}

export function LinkPreview({handle}: LinkPreviewProps): ReactNode {
  const {t} = useTranslation();
  const websiteUrl = useWebsiteUrl();
  const isCompact = useIsCompactWindow();

  return (
    <GradientView style={[styles.card, isCompact && styles.compactCard]}>
      <Logo size={isCompact ? 28 : 40} />
      <Text
        variant="captionStrong"
        color="onAccent"
        style={!isCompact && styles.label}>
        {t('handle.linkLabel')}
      </Text>
      <Text
        variant="title"
        color="onAccent"
        align="center"
        numberOfLines={3}
        style={[styles.link, isCompact && styles.compactLink]}>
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
  compactCard: {gap: spacing.xs, marginTop: 0, paddingVertical: spacing.lg},
  label: {marginTop: spacing.sm},
  link: {alignSelf: 'stretch'},
  compactLink: {fontSize: 20, lineHeight: 24},
});
