import type {Account, Message, Schemas} from '@sotto/lib/api/types';

export interface StoredMessage extends Message {
  /** Increases with each stored message, and serves as the paging cursor. */
  sequenceNumber: number;
  replyToken: string;
  /** A reported message is hidden from its owner. */
  reportReason: Schemas['ReportReason'] | null;
}

export interface Owner {
  account: Omit<Account, 'link'>;
  password: string;
  /** Newest first. */
  messages: StoredMessage[];
  filterTerms: Schemas['FilterTerm'][];
  blockedMessageIds: string[];
  /** Every send counts as coming from one IP address. */
  sendTimesMs: number[];
  pairingCode: Schemas['PairingCode'] | null;
  /** `messageIds` lists the messages that arrived since the registration. */
  pushDevice: {token: string; session: Session; messageIds: string[]} | null;
  rewardToken: string | null;
}

export type Session = Schemas['WebSession'] & {
  kind: 'phone' | 'web';
  token: string;
  owner: Owner;
};
