import type {ReactNode} from 'react';

import {PairPage} from '../pages/pair/PairPage';
import {MemoryQueryProvider} from '../session/MemoryQueryProvider';
import {useViewerSession} from '../session/useViewerSession';
import {PairedLayout} from './PairedLayout';

export function SessionRouter(): ReactNode {
  const {expiresAt, endReason, startSession, endSession} = useViewerSession();

  return (
    <MemoryQueryProvider key={expiresAt}>
      {expiresAt === null ? (
        <PairPage endReason={endReason} onPaired={startSession} />
      ) : (
        <PairedLayout expiresAt={expiresAt} onEnd={endSession} />
      )}
    </MemoryQueryProvider>
  );
}
