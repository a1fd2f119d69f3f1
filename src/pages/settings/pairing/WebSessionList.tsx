import {type ReactNode, useState} from 'react';

import {useTranslation} from 'react-i18next';

import {OfflineHint} from '@sotto/components/common/OfflineHint';
import {RowGroup} from '@sotto/components/common/rows/RowGroup';
import {RevokeSessionSheet} from '@sotto/components/sheets/RevokeSessionSheet';
import {useWebSessionsQuery, type WebSession} from '@sotto/lib/queries/pairing';

import {WebSessionPlaceholder} from './WebSessionPlaceholder';
import {WebSessionRow} from './WebSessionRow';

export function WebSessionList(): ReactNode {
  const {t} = useTranslation();
  const query = useWebSessionsQuery();
  const [selectedSession, setSelectedSession] = useState<WebSession>();
  const [isConfirming, setIsConfirming] = useState(false);
  const sessions = query.data ?? [];

  function confirmRevocation(session: WebSession): void {
    setSelectedSession(session);
    setIsConfirming(true);
  }

  return (
    <>
      <RowGroup title={t('pairing.sessions.title')}>
        {sessions.length === 0 && <WebSessionPlaceholder query={query} />}
        {sessions.map(session => (
          <WebSessionRow
            key={session.id}
            session={session}
            onRevoke={() => confirmRevocation(session)}
          />
        ))}
      </RowGroup>
      {sessions.length > 0 && <OfflineHint />}
      {selectedSession && (
        <RevokeSessionSheet
          key={selectedSession.id}
          session={selectedSession}
          isOpen={isConfirming}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
