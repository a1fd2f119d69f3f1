import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Trans, useTranslation} from 'react-i18next';

import {Artwork} from '@sotto/components/common/Artwork';
import {Screen} from '@sotto/components/common/Screen';
import {Text} from '@sotto/components/common/Text';
import {WarningBanner} from '@sotto/components/common/WarningBanner';
import {Wordmark} from '@sotto/components/common/Wordmark';
import {spacing} from '@sotto/lib/themes';

import type {WebAuthentication} from '../../session/queries';
import type {PairingEndReason} from '../../session/useViewerSession';
import {useDocumentTitle} from '../../useDocumentTitle';
import {PairForm} from './PairForm';

interface PairPageProps {
  /** Why the previous session ended, if there was one. */
  endReason: PairingEndReason | null;
  onPaired: (authentication: WebAuthentication) => void;
}

export function PairPage({endReason, onPaired}: PairPageProps): ReactNode {
  const {t} = useTranslation();
  useDocumentTitle(t('viewer.pair.title'));

  return (
    <Screen>
      <View role="banner" style={styles.header}>
        <Wordmark />
      </View>
      <View role="main" style={styles.main}>
        {endReason ? (
          <View role="alert" style={styles.notice}>
            <WarningBanner
              icon="lock-outline"
              title={t(`viewer.ended.${endReason}.title`)}
              description={t(`viewer.ended.${endReason}.description`)}
            />
          </View>
        ) : (
          <Artwork icon="cellphone-link" />
        )}
        <Text role="heading" variant="display" align="center">
          {t('viewer.pair.title')}
        </Text>
        <Text color="textMuted" align="center">
          <Trans
            i18nKey="viewer.pair.description"
            components={{strong: <Text variant="bodyStrong" />}}
          />
        </Text>
        <PairForm onPaired={onPaired} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {alignItems: 'center', paddingTop: spacing.lg},
  main: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: '6%',
  },
  notice: {marginBottom: spacing.md},
});
