import type {Page} from '@playwright/test';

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

  async redeemPairingCode(): Promise<void> {
    await this.page.evaluate(async () => {
      const {server, owner} = window.inMemoryBackend;
      const body = {code: owner.pairingCode!.code};
      await server.createApiClient().post('/pair/redeem', {body});
    });
  }
}
