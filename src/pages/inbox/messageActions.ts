import type {IconName} from '@sotto/components/common/Icon';

/** An action that is confirmed in a sheet and needs the server. */
export type MessageAction = 'report' | 'block' | 'delete';

export const MESSAGE_ACTIONS: {action: MessageAction; icon: IconName}[] = [
  {action: 'report', icon: 'flag-outline'},
  {action: 'block', icon: 'cancel'},
  {action: 'delete', icon: 'trash-can-outline'},
];
