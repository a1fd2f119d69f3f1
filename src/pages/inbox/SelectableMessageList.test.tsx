import {screen} from '@testing-library/react-native';

import {mockBackButton} from '../../../test/mockBackButton';
import {openTab, pressButton} from '../../../test/presses';
import {getButton} from '../../../test/queries';
import {renderApp} from '../../../test/renderApp';

async function renderMessageOptions() {
  const app = await renderApp({
    owner: {messages: [{text: 'First'}, {text: 'Second'}, {text: 'Third'}]},
  });
  await app.user.longPress(getButton(/First/));
  return app;
}

it('copies the text of a long-pressed message', async () => {
  const {device} = await renderMessageOptions();

  await pressButton('Copy text');

  expect(device.records.copiedTexts).toEqual(['First']);
});

it('deletes a selection in one request', async () => {
  const {owner, server, user} = await renderMessageOptions();
  await pressButton('Select');
  await user.press(screen.getByRole('checkbox', {name: /Third/}));

  await pressButton('Delete selected');
  await pressButton('Delete 2 messages');

  expect(await screen.findByText('2 messages deleted')).toBeOnTheScreen();
  expect(owner.messages).toMatchObject([{text: 'Second'}]);
  expect(server.listRequests('POST /messages/bulk-delete')).toHaveLength(1);
});

it('ends the selection when its last message is deselected', async () => {
  const {user} = await renderMessageOptions();
  await pressButton('Select');

  await user.press(screen.getByRole('checkbox', {name: /First/}));

  expect(screen.getByRole('heading', {name: 'Inbox'})).toBeOnTheScreen();
});

it('ends the selection when the filter changes', async () => {
  await renderMessageOptions();
  await pressButton('Select');
  const selectionTitle = screen.getByText('1 selected');

  await openTab('Unanswered 3');

  expect(selectionTitle).not.toBeOnTheScreen();
});

it('ends the selection on Android’s Back button', async () => {
  const pressBackButton = mockBackButton();
  await renderMessageOptions();
  await pressButton('Select');
  const selectionTitle = screen.getByText('1 selected');

  await pressBackButton();

  expect(selectionTitle).not.toBeOnTheScreen();
});
