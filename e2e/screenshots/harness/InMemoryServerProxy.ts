import type {Page} from '@playwright/test';

import type {SessionEndReason} from '@sotto/lib/services/network';

import type {Faults} from '../../../dev/server/FaultInjector';

/** Controls the InMemoryServer that runs in `page`, for the scenario's owner. */
export class InMemoryServerProxy {
  constructor(private readonly page: Page) {}

  async setFaults(faults: Faults): Promise<void> {
    await this.page.evaluate(
      newFaults => window.inMemoryBackend.server.setFaults(newFaults),
      faults,
    );
  }

  async deliverMessage(text: string): Promise<void> {
    await this.page.evaluate(messageText => {
      const {server, owner} = window.inMemoryBackend;
      server.deliverMessage(owner, messageText);
    }, text);
  }

  async endSessions(reason: SessionEndReason): Promise<void> {
    await this.page.evaluate(endReason => {
      const {server, owner} = window.inMemoryBackend;
      server.endSessions(owner, endReason);
    }, reason);
  }
}
