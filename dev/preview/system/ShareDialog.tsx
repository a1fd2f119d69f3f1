import type {ReactNode} from 'react';

import type {SharedFile} from '@sotto/lib/services/sharing';

import {getFileName} from '../../../web/services/fileStore';

export interface SharedItem {
  uri: string;
  /** Null for a link. */
  mimeType: SharedFile['mimeType'] | null;
}

interface ShareDialogProps {
  item: SharedItem;
  onClose: () => void;
}

/** Simulates the system's share sheet. */
export function ShareDialog({
  item: {uri, mimeType},
  onClose,
}: ShareDialogProps): ReactNode {
  const isLink = mimeType === null;

  return (
    <dialog
      ref={dialog => dialog?.showModal()}
      className="share-dialog"
      aria-label="System share sheet"
      closedby="any"
      onClose={onClose}>
      <form method="dialog">
        <header>
          {mimeType === 'image/png' && <img src={uri} alt="" height={96} />}
          <span>
            <strong>System share sheet</strong>
            {isLink ? uri : getFileName(uri)}
          </span>
        </header>
        {isLink ? (
          <a href={uri} target="_blank" rel="noreferrer">
            Open
          </a>
        ) : (
          <a href={uri} download={getFileName(uri)}>
            Download
          </a>
        )}
        <button>Close</button>
      </form>
    </dialog>
  );
}
