import type {Locator, Page} from '@playwright/test';

import {expect, test} from '../support/fixtures';
import {getButton, getField, getMessageRow} from '../support/locators';
import {failRequests} from '../support/requests';
import {readWebStorage} from '../support/webStorage';

// An Engine.IO message (4) that holds a Socket.IO CONNECT packet (0).
const CONNECT_PACKET_PREFIX = '40';

function getOfflineBar(app: Page): Locator {
  return app.getByRole('status').filter({hasText: 'You’re offline.'});
}

/** Returns a list that grows with each CONNECT packet, including the dropped one. */
async function dropFirstConnectPacket(app: Page): Promise<string[]> {
  const connectPackets: string[] = [];
  await app.routeWebSocket(/socket\.io/, socket => {
    const serverSocket = socket.connectToServer();
    socket.onMessage((packet: string) => {
      const isConnectPacket = packet.startsWith(CONNECT_PACKET_PREFIX);
      if (isConnectPacket) {
        connectPackets.push(packet);
      }
      if (!isConnectPacket || connectPackets.length > 1) {
        serverSocket.send(packet);
      }
    });
  });
  return connectPackets;
}

test.beforeEach(async ({app, owner, server}) => {
  await server.sendMessage(owner.handle, 'Fav movie?');
  await expect(getMessageRow(app, 'Fav movie?')).toBeVisible();
  await expect.poll(() => readWebStorage(app)).toContain('Fav movie?');
});

test.describe('a cold start with no network', () => {
  test.beforeEach(async ({app, device}) => {
    await device.setSwitches({network: 'offline'});
    await app.reload();
  });

  test('lists the cached messages under the offline bar', async ({app}) => {
    await expect(getOfflineBar(app)).toContainText('Showing saved messages.');
    await expect(getMessageRow(app, 'Fav movie?')).toBeVisible();
  });

  test('opens a cached message with Send disabled', async ({app}) => {
    await getMessageRow(app, 'Fav movie?').click();

    await getField(app, 'Your reply').fill('Dune');

    await expect(getButton(app, 'Send')).toBeDisabled();
    await expect(
      app.getByText('You can reply when you’re back online.'),
    ).toBeVisible();
  });
});

test.describe('reconnecting', () => {
  test.beforeEach(async ({app, device}) => {
    await device.setSwitches({network: 'offline'});
    await expect(getOfflineBar(app)).toBeVisible();
  });

  test('clears the offline bar', async ({app, device}) => {
    await device.setSwitches({network: 'online'});

    await expect(getOfflineBar(app)).toBeHidden();
  });

  test('loads the missed messages', async ({app, device, owner, server}) => {
    await server.sendMessage(owner.handle, 'Fav book?');

    await device.setSwitches({network: 'online'});

    await expect(getMessageRow(app, 'Fav book?')).toBeVisible();
  });
});

test('the socket reconnects when its handshake is not answered', async ({
  app,
  owner,
  server,
}) => {
  const connectPackets = await dropFirstConnectPacket(app);
  await app.reload();
  await expect.poll(() => connectPackets, {timeout: 20_000}).toHaveLength(2);

  await server.sendMessage(owner.handle, 'Fav book?');

  await expect(getMessageRow(app, 'Fav book?')).toBeVisible();
});

test('a reply draft is restored after a restart', async ({app}) => {
  await getMessageRow(app, 'Fav movie?').click();
  await getField(app, 'Your reply').fill('Probably Du');

  await app.reload();
  await getMessageRow(app, 'Fav movie?').click();

  await expect(getField(app, 'Your reply')).toHaveValue('Probably Du');
});

test.describe('with a failing server', () => {
  test.use({expectedConsolePattern: /status of 503/});

  test('the offline bar clears by itself when the server recovers', async ({
    app,
  }) => {
    await failRequests(app, /\/messages/, 503);
    await app.reload();
    await expect(getOfflineBar(app)).toBeVisible();

    await app.unrouteAll();

    await expect(getOfflineBar(app)).toBeHidden();
  });
});
