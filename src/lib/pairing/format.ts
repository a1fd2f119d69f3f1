import {t} from 'i18next';

import type {WebSession} from '@sotto/lib/queries/pairing';

/** "4:07". */
export function formatCountdown(secondCount: number): string {
  const seconds = String(secondCount % 60).padStart(2, '0');
  return `${Math.floor(secondCount / 60)}:${seconds}`;
}

/** "Firefox on Windows", or as much of that as the server recognized. */
export function formatSessionName(session: WebSession): string {
  const {systemName} = session;
  const browserName =
    session.browserName ?? t('pairing.sessions.unknownBrowser');
  return systemName === null
    ? browserName
    : t('pairing.sessions.name', {browserName, systemName});
}
