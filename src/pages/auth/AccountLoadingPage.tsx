import type {ReactNode} from 'react';

import {useTranslation} from 'react-i18next';

import {ErrorState} from '@sotto/components/common/ErrorState';
import {Screen} from '@sotto/components/common/Screen';
import {TabHeader} from '@sotto/components/common/TabHeader';
import {MessageListSkeleton} from '@sotto/components/messages/MessageListSkeleton';

interface AccountLoadingPageProps {
  error: Error | null;
  onRetry: () => void;
}

/** Shown at launch when there is a session but no cached account. */
export function AccountLoadingPage({
  error,
  onRetry,
}: AccountLoadingPageProps): ReactNode {
  const {t} = useTranslation();

  return (
    <Screen header={<TabHeader title={t('inbox.title')} />}>
      {error ? (
        <ErrorState error={error} onRetry={onRetry} />
      ) : (
        <MessageListSkeleton rowCount={6} />
      )}
    </Screen>
  );
}
