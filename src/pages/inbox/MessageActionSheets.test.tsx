import {act, screen, userEvent} from '@testing-library/react-native';

import type {Faults} from '../../../dev/server/FaultInjector';
import {mockBackButton} from '../../../test/mockBackButton';
import {pressButton} from '../../../test/presses';
import {getButton} from '../../../test/queries';
import {renderApp} from '../../../test/renderApp';
import {flushUpdates} from '../../../test/timers';

const OWNER = {messages: [{id: 'insult', text: 'Nobody likes you'}]};

async function renderActionSheet(name: 'Report' | 'Block', faults?: Faults) {
  const app = await renderApp({owner: OWNER, faults});
  await pressButton(/Nobody likes you/);
  await pressButton(name);
  return app;
}

describe('Report', () => {
  async function submitReport(reasonLabel: string) {
    await userEvent.press(screen.getByRole('radio', {name: reasonLabel}));
    await pressButton('Report and hide');
  }

  it('requires a reason', async () => {
    await renderActionSheet('Report');

    expect(getButton('Report and hide')).toBeDisabled();
  });

  it.each(['Threat', 'Harassment', 'Targeting', 'Spam', 'Other'])(
    'submits the reason %s',
    async reasonLabel => {
      const {owner} = await renderActionSheet('Report');

      await submitReport(reasonLabel);

      expect(owner).toMatchObject({
        messages: [{reportReason: reasonLabel.toLowerCase()}],
        blockedMessageIds: [],
      });
    },
  );

  it('returns to an Inbox without the message', async () => {
    await renderActionSheet('Report');

    await submitReport('Spam');

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  it('hides a message from its long-press menu', async () => {
    const {user} = await renderApp({owner: OWNER});
    await user.longPress(getButton(/Nobody likes you/));
    await pressButton('Report');

    await submitReport('Spam');

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });

  it('points to emergency services for a threat', async () => {
    const {user} = await renderActionSheet('Report');

    await user.press(screen.getByRole('radio', {name: 'Threat'}));

    expect(screen.getByText(/call emergency services/)).toBeOnTheScreen();
  });

  it('also blocks the sender on request', async () => {
    const {owner, user} = await renderActionSheet('Report');
    await user.press(
      screen.getByRole('switch', {name: 'Block this sender too'}),
    );

    await submitReport('Spam');

    expect(owner).toMatchObject({
      messages: [{reportReason: 'spam'}],
      blockedMessageIds: ['insult'],
    });
  });

  it('files the report when the page is closed during the block', async () => {
    const pressBackButton = mockBackButton();
    const {owner, server, user} = await renderActionSheet('Report', {
      'POST /messages/{id}/block': 'hang',
    });
    await user.press(
      screen.getByRole('switch', {name: 'Block this sender too'}),
    );
    await submitReport('Threat');
    await pressBackButton();
    await pressButton('Back');

    server.setFaults({});
    await flushUpdates();

    expect(owner.messages).toMatchObject([{reportReason: 'threat'}]);
  });

  it('keeps the chosen reason after a failed request', async () => {
    await renderActionSheet('Report', {
      'POST /messages/{id}/report': {status: 429},
    });

    await submitReport('Spam');

    expect(screen.getByText('Try again later')).toBeOnTheScreen();
    expect(screen.getByRole('radio', {name: 'Spam'})).toBeChecked();
  });

  it('is disabled while offline', async () => {
    const {device, user} = await renderActionSheet('Report');
    await user.press(screen.getByRole('radio', {name: 'Spam'}));

    await act(() => device.setSwitches({network: 'offline'}));

    expect(getButton('Report and hide')).toBeDisabled();
  });
});

describe('Block', () => {
  it('says that a block covers one browser', async () => {
    await renderActionSheet('Block');

    expect(screen.getByText('A block covers their browser')).toBeOnTheScreen();
  });

  it('blocks the sender and keeps the message', async () => {
    const {owner} = await renderActionSheet('Block');

    await pressButton('Block sender');
    await screen.findByText('Sender blocked');

    expect(owner).toMatchObject({
      messages: [{reportReason: null}],
      blockedMessageIds: ['insult'],
    });
  });

  it('is not offered again for the same message', async () => {
    await renderActionSheet('Block');

    await pressButton('Block sender');

    expect(getButton('Blocked')).toBeDisabled();
  });
});

describe('a message whose sender is blocked', () => {
  async function renderBlockedMessage() {
    const app = await renderApp({
      owner: {...OWNER, blockedMessageIds: ['insult']},
    });
    await pressButton(/Nobody likes you/);
    return app;
  }

  it('does not offer Block', async () => {
    await renderBlockedMessage();

    expect(getButton('Blocked')).toBeDisabled();
  });

  it('shows the block as done in the report sheet', async () => {
    await renderBlockedMessage();

    await pressButton('Report');

    expect(
      screen.getByRole('switch', {
        name: 'Block this sender too',
        checked: true,
      }),
    ).toBeDisabled();
  });

  it('requests the blocks once for each account change', async () => {
    const {owner, server} = await renderBlockedMessage();
    const otherPhoneApi = server.createApiClient(server.startSession(owner));
    const requestCount = server.listRequests('GET /blocks').length;

    await otherPhoneApi.delete('/blocks');
    await flushUpdates();

    expect(server.listRequests('GET /blocks')).toHaveLength(requestCount + 1);
  });

  it('offers Block after another phone unblocks everyone', async () => {
    const {owner, server} = await renderBlockedMessage();
    const otherPhoneApi = server.createApiClient(server.startSession(owner));

    await otherPhoneApi.delete('/blocks');
    await flushUpdates();

    expect(getButton('Block')).toBeEnabled();
  });
});
