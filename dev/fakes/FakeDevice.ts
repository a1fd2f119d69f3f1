import type {Unsubscribe} from '@sotto/lib/services/network';

import {INITIAL_RECORDS, type RecordEntries, type Records} from './records';
import {DEFAULT_SWITCHES, type Switches} from './switches';

/** The state that all fakes share: switches that configure them, and records of their use. */
export class FakeDevice {
  switches: Switches;
  records = INITIAL_RECORDS;

  private readonly changeListeners = new Set<() => void>();
  private readonly pressListeners = new Set<(messageId: string) => void>();
  private launchMessageId: string | null = null;

  constructor(switches: Partial<Switches> = {}) {
    this.switches = {...DEFAULT_SWITCHES, ...switches};
  }

  /** Calls `listener` after each change of `switches` or `records`. */
  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  };

  setSwitches(changes: Partial<Switches>): void {
    this.switches = {...this.switches, ...changes};
    this.notifyChangeListeners();
  }

  setRecords(changes: Partial<Records>): void {
    this.records = {...this.records, ...changes};
    this.notifyChangeListeners();
  }

  appendRecord<Name extends keyof RecordEntries>(
    name: Name,
    entry: RecordEntries[Name],
  ): void {
    this.setRecords({[name]: [...this.records[name], entry]});
  }

  /** With no subscriber yet, the press is reported to the first one, as on a cold start. */
  pressNotification(messageId: string | null): void {
    this.setRecords({
      notifications: this.records.notifications.filter(
        notification => notification.messageId !== messageId,
      ),
    });
    if (this.pressListeners.size === 0) {
      this.launchMessageId = messageId;
    } else if (messageId !== null) {
      this.pressListeners.forEach(listener => listener(messageId));
    }
  }

  subscribeToPresses(listener: (messageId: string) => void): Unsubscribe {
    this.pressListeners.add(listener);
    if (this.launchMessageId !== null) {
      listener(this.launchMessageId);
      this.launchMessageId = null;
    }
    return () => this.pressListeners.delete(listener);
  }

  private notifyChangeListeners(): void {
    this.changeListeners.forEach(listener => listener());
  }
}
