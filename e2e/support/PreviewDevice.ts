import type {Page} from '@playwright/test';

import type {Records} from '../../dev/fakes/records';
import type {Switches} from '../../dev/fakes/switches';

/** Controls the FakeDevice of the preview that is open in `page`. */
export class PreviewDevice {
  constructor(private readonly page: Page) {}

  /** The switches keep their values across a reload. */
  async setSwitches(switches: Partial<Switches>): Promise<void> {
    const deviceHandle = await this.getDeviceHandle();
    await deviceHandle.evaluate(
      (device, changes) => device.setSwitches(changes),
      switches,
    );
  }

  async pressNotification(messageId: string): Promise<void> {
    const deviceHandle = await this.getDeviceHandle();
    await deviceHandle.evaluate(
      (device, id) => device.pressNotification(id),
      messageId,
    );
  }

  /** A reload clears the records. */
  async getRecords(): Promise<Records> {
    const deviceHandle = await this.getDeviceHandle();
    return deviceHandle.evaluate(device => device.records);
  }

  private getDeviceHandle() {
    return this.page.waitForFunction(() => window.fakeDevice);
  }
}
