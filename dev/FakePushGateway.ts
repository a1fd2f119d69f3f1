import type {PushGateway} from '@sotto/lib/services/notifications';

import type {FakeDevice} from './fakes/FakeDevice';
import type {PushCall} from './fakes/records';

/** Records each call, then fails, hangs or forwards it, as the `push` switch selects. */
export class FakePushGateway implements PushGateway {
  constructor(
    private readonly device: FakeDevice,
    private readonly backendGateway: PushGateway,
  ) {}

  async register(token: string): Promise<void> {
    await this.interceptCall({method: 'register', token});
    await this.backendGateway.register(token);
  }

  async notifyNewMessage(ownerId: string): Promise<void> {
    await this.interceptCall({method: 'notifyNewMessage', ownerId});
    await this.backendGateway.notifyNewMessage(ownerId);
  }

  private interceptCall(call: PushCall): Promise<void> {
    this.device.appendRecord('pushCalls', call);
    switch (this.device.switches.push) {
      case 'succeed':
        return Promise.resolve();
      case 'fail':
        return Promise.reject(
          new Error(
            `PushGateway.${call.method} failed: the push switch is "fail"`,
          ),
        );
      case 'hang':
        return new Promise(() => {});
    }
  }
}
