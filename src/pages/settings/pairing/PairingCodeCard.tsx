import {type ReactNode, useEffect} from 'react';
import {StyleSheet} from 'react-native';

import {useTranslation} from 'react-i18next';

import {Card} from '@sotto/components/common/Card';
import {Skeleton} from '@sotto/components/common/Skeleton';
import {SkeletonBlock} from '@sotto/components/common/SkeletonBlock';
import {getErrorMessage} from '@sotto/lib/api/ApiError';
import {useIsOnline} from '@sotto/lib/network/useIsOnline';
import {useCreatePairingCode} from '@sotto/lib/queries/pairing';
import {radii, spacing} from '@sotto/lib/themes';

import {IssuedCode} from './IssuedCode';
import {NewCodeNotice} from './NewCodeNotice';

export function PairingCodeCard(): ReactNode {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {
    mutate: createCode,
    data: pairingCode,
    error,
    submittedAt,
  } = useCreatePairingCode();

  useEffect(() => createCode(), [createCode]);

  function renderContent(): ReactNode {
    if (pairingCode) {
      return (
        <IssuedCode
          key={pairingCode.code}
          pairingCode={pairingCode}
          requestedAt={submittedAt}
          onRequestCode={createCode}
        />
      );
    }
    if (error) {
      return (
        <NewCodeNotice
          icon="cloud-alert-outline"
          title={t('pairing.failed.title')}
          description={
            isOnline ? getErrorMessage(error) : t('pairing.failed.offline')
          }
          onRequestCode={createCode}
        />
      );
    }
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="60%" height={14} />
        <SkeletonBlock width="70%" height={14} />
        <SkeletonBlock width="100%" height={64} borderRadius={radii.field} />
        <SkeletonBlock width="100%" height={6} />
        <SkeletonBlock width="50%" height={12} />
      </Skeleton>
    );
  }

  return <Card style={styles.card}>{renderContent()}</Card>;
}

const styles = StyleSheet.create({
  card: {
    minHeight: 232,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: 20,
    borderRadius: radii.sheet,
  },
  skeleton: {alignItems: 'center', gap: spacing.lg},
});
