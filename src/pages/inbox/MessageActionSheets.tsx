import type {ReactNode} from 'react';

import {BlockSenderSheet} from '@sotto/components/sheets/BlockSenderSheet';
import {DeleteMessagesSheet} from '@sotto/components/sheets/DeleteMessagesSheet';
import {ReportMessageSheet} from '@sotto/components/sheets/ReportMessageSheet';

import type {MessageAction} from './useMessageActions';

interface MessageActionSheetsProps {
  messageId: string;
  /** The action whose sheet is open. */
  action: MessageAction | null;
  onClose: () => void;
  /** Called when the message has left the inbox. */
  onRemoved?: () => void;
}

export function MessageActionSheets({
  messageId,
  action,
  onClose,
  onRemoved,
}: MessageActionSheetsProps): ReactNode {
  return (
    <>
      <ReportMessageSheet
        messageId={messageId}
        isOpen={action === 'report'}
        onClose={onClose}
        onReported={onRemoved}
      />
      <BlockSenderSheet
        messageId={messageId}
        isOpen={action === 'block'}
        onClose={onClose}
      />
      <DeleteMessagesSheet
        messageIds={[messageId]}
        isOpen={action === 'delete'}
        onClose={onClose}
        onDeleted={onRemoved}
      />
    </>
  );
}
