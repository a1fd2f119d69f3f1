import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import {GradientView} from '@sotto/components/common/GradientView';
import {Logo} from '@sotto/components/common/Logo';
import {ActionRow} from '@sotto/components/common/rows/ActionRow';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {Screen} from '@sotto/components/common/Screen';
import {StackHeader} from '@sotto/components/common/StackHeader';
import {Text} from '@sotto/components/common/Text';
import {useServerInfoQuery, useWebsiteUrl} from '@sotto/lib/queries/serverInfo';
import {radii, spacing} from '@sotto/lib/themes';

import {version} from '../../../../package.json';
import {LinkRow} from './LinkRow';

export function AboutPage(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const websiteUrl = useWebsiteUrl();
  const {data: serverInfo} = useServerInfoQuery();

  return (
    <Screen header={<StackHeader title={t('about.title')} />}>
      <GradientView style={styles.card}>
        <Logo size={48} />
        <Text variant="display" color="onAccent">
          {t('common.appName')}
        </Text>
        <Text color="onAccent" align="center">
          {t('about.description')}
        </Text>
        <Text variant="captionStrong" color="onAccent">
          {t('about.version', {version})}
        </Text>
      </GradientView>
      <RowGroup>
        <LinkRow
          icon="book-open-outline"
          label={t('about.rules')}
          url={`${websiteUrl}/rules`}
        />
        <LinkRow
          icon="lock-outline"
          label={t('about.privacy')}
          url={`${websiteUrl}/privacy`}
        />
        <LinkRow
          icon="shield-account-outline"
          label={t('about.childSafety')}
          url={`${websiteUrl}/child-safety`}
        />
        <LinkRow
          icon="email-outline"
          label={t('about.contact')}
          url={serverInfo && `mailto:${serverInfo.contactEmail}`}
        />
      </RowGroup>
      <RowGroup>
        <LinkRow
          icon="code-tags"
          label={t('about.sourceCode')}
          url={serverInfo?.sourceCodeUrl}
        />
        <ActionRow
          icon="scale-balance"
          label={t('licenses.title')}
          onPress={() => navigation.navigate('Licenses')}
        />
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radii.sheet,
  },
});
