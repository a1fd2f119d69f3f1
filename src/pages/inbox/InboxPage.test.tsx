import {act, screen} from '@testing-library/react-native';

import * as messageAvatar from '@sotto/components/messages/MessageAvatar';

import {openTab, pressButton} from '../../../test/presses';
import {getButton} from '../../../test/queries';
import {renderApp} from '../../../test/renderApp';
import {advanceTime, flushUpdates} from '../../../test/timers';

const MESSAGES = [
  {text: 'Fav song?', ageMinutes: 2},
  {text: 'Fav movie?', ageMinutes: 180, read: true, reply: 'Dune'},
];

describe('rows', () => {
  it.each([
    ['an unread', 'Unread, Fav song?, 2 min ago'],
    ['an answered', 'Fav movie?, 3 h ago, Replied'],
  ])('labels %s message as "%s"', async (_state, expectedLabel) => {
    await renderApp({owner: {messages: MESSAGES}});

    expect(getButton(expectedLabel)).toBeOnTheScreen();
  });

  it.each(['<script>alert(1)</script>', '{{7*7}}', '$t(common.back)', '100%_'])(
    'shows %s as typed',
    async text => {
      await renderApp({owner: {messages: [{text}]}});

      expect(screen.getByText(text)).toBeOnTheScreen();
    },
  );

  it.each(['ما فيلمك المفضل؟', '😀 ما فيلمك المفضل؟'])(
    'aligns %s to the right',
    async text => {
      await renderApp({owner: {messages: [{text}]}});

      expect(screen.getByText(text)).toHaveStyle({textAlign: 'right'});
    },
  );

  it('omits answered messages under Unanswered', async () => {
    await renderApp({owner: {messages: MESSAGES}});

    await openTab('Unanswered 1');

    expect(screen.getByText('Fav song?')).toBeOnTheScreen();
    expect(screen.queryByText('Fav movie?')).not.toBeOnTheScreen();
  });

  it('caps the unanswered count at 99+', async () => {
    await renderApp({owner: {messages: Array(120).fill({text: 'Hi'})}});

    expect(screen.getByRole('tab', {name: 'Unanswered 99+'})).toBeOnTheScreen();
  });

  it('renders only the new row when a message arrives', async () => {
    const renderAvatar = jest.spyOn(messageAvatar, 'MessageAvatar');
    const {owner, server} = await renderApp({owner: {messages: MESSAGES}});
    renderAvatar.mockClear();

    server.deliverMessage(owner, 'Fav book?');
    await flushUpdates();

    expect(screen.getByText('Fav book?')).toBeOnTheScreen();
    expect(renderAvatar).toHaveBeenCalledTimes(1);
  });

  it('removes a message that is deleted on another phone', async () => {
    const {owner, server} = await renderApp({
      owner: {messages: [{id: 'm1', text: 'Fav song?'}]},
    });
    const otherPhoneApi = server.createApiClient(server.startSession(owner));

    await otherPhoneApi.delete('/messages/{id}', {path: {id: 'm1'}});

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });

  it('refetches on pull to refresh', async () => {
    const {owner} = await renderApp({owner: {messages: MESSAGES}});
    owner.messages.length = 0;
    const [list] = screen.container.queryAll(
      element => element.props.refreshControl,
    );

    await act(() => {
      list.props.refreshControl.props.onRefresh();
    });

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('when empty', () => {
  it('shares the link', async () => {
    const {device} = await renderApp();

    await pressButton('Share link');

    expect(device.records.sharedLinks).toEqual(['https://sotto.example/sam_q']);
  });

  it('opens the prompts', async () => {
    await renderApp();

    await pressButton('Get prompts');

    expect(screen.getByRole('tab', {name: 'Prompts'})).toBeSelected();
  });
});

describe('when the request is slow or fails', () => {
  it('shows a skeleton until the timeout', async () => {
    await renderApp({faults: {'GET /messages': 'hang'}});

    await advanceTime(14_000);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('times out after 15 seconds', async () => {
    await renderApp({faults: {'GET /messages': 'hang'}});

    await advanceTime(15_000);

    expect(screen.getByText(/We can’t reach Sotto/)).toBeOnTheScreen();
  });

  it.each([
    [{status: 422, message: 'That page is gone.'}, 'That page is gone.'],
    [{status: 429}, 'Try again later'],
    [{status: 500}, 'You’re offline.'],
    ['unreachable', 'You’re offline.'],
  ])('explains the fault %j', async (fault, expectedText) => {
    await renderApp({faults: {'GET /messages': fault}});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('loads on Retry', async () => {
    const {server} = await renderApp({
      owner: {messages: MESSAGES},
      faults: {'GET /messages': {status: 429}},
    });
    server.setFaults({});

    await pressButton('Retry');

    expect(await screen.findByText('Fav song?')).toBeOnTheScreen();
  });
});
