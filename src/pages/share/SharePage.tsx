import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {Button} from '@sotto/components/common/Button';
import {Card} from '@sotto/components/common/Card';
import {CompactButton} from '@sotto/components/common/CompactButton';
import {Screen} from '@sotto/components/common/Screen';
import {TabHeader} from '@sotto/components/common/TabHeader';
import {Text} from '@sotto/components/common/Text';
import {useCopyText} from '@sotto/lib/sharing/useCopyText';
import {usePersonalLink} from '@sotto/lib/sharing/usePersonalLink';
import {formatLink} from '@sotto/lib/text';
import {brandColors, spacing} from '@sotto/lib/themes';

import {HeadlineCard} from './HeadlineCard';
import {StorySteps} from './StorySteps';

export function SharePage(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {handle, link, headline, shareLink} = usePersonalLink();
  const copyText = useCopyText(t('share.copied'));

  return (
    <Screen header={<TabHeader title={t('share.title')} />}>
      <HeadlineCard handle={handle} headline={headline}>
        <CompactButton
          label={t('share.editHeadline')}
          icon="pencil"
          color="onAccent"
          backgroundColor={brandColors.translucentSurface}
          onPress={() => navigation.navigate('Headline')}
        />
      </HeadlineCard>
      <Card style={styles.linkRow}>
        <Text selectable variant="bodyStrong" style={styles.link}>
          {formatLink(link)}
        </Text>
        <CompactButton
          label={t('common.copy')}
          icon="content-copy"
          onPress={() => copyText(link)}
        />
      </Card>
      <Button
        label={t('share.shareLink')}
        icon="share-variant"
        onPress={shareLink}
      />
      <Button
        label={t('share.makeSticker')}
        icon="sticker-emoji"
        variant="secondary"
        onPress={() =>
          navigation.navigate('Tabs', {screen: 'Studio', params: {}})
        }
      />
      <StorySteps />
    </Screen>
  );
}

const styles = StyleSheet.create({
  linkRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingRight: spacing.sm,
  },
  link: {flex: 1},
});
