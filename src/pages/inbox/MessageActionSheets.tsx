import type {ReactNode} from 'react';

import type {MessageAction} from './messageActions';
import {DeleteMessagesSheet} from '@sotto/components/sheets/DeleteMessagesSheet';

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
    <DeleteMessagesSheet
      messageIds={[messageId]}
      isOpen={action === 'delete'}
      onClose={onClose}
      onDeleted={onRemoved}
    />
  );
}
