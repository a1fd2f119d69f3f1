import {screen} from '@testing-library/react-native';

import {getButton} from '../../../test/queries';
import {renderApp} from '../../../test/renderApp';

async function openMessageOptions() {
  const app = await renderApp({
    owner: {messages: [{text: 'First'}, {text: 'Second'}, {text: 'Third'}]},
  });
  await app.user.longPress(getButton(/First/));
  return app;
}

it('copies the text of a long-pressed message', async () => {
  const {user, device} = await openMessageOptions();

  await user.press(getButton('Copy text'));

  expect(device.records.copiedTexts).toEqual(['First']);
});

it('deletes a selection in one request', async () => {
  const {user, server, owner} = await openMessageOptions();
  await user.press(getButton('Select'));
  await user.press(screen.getByRole('checkbox', {name: /Third/}));

  await user.press(getButton('Delete selected'));
  await user.press(getButton('Delete 2 messages'));

  expect(await screen.findByText('2 messages deleted')).toBeOnTheScreen();
  expect(owner.messages).toMatchObject([{text: 'Second'}]);
  expect(server.listRequests('POST /messages/bulk-delete')).toHaveLength(1);
});

it('ends the selection when its last message is deselected', async () => {
  const {user} = await openMessageOptions();
  await user.press(getButton('Select'));

  await user.press(screen.getByRole('checkbox', {name: /First/}));

  expect(screen.getByRole('heading', {name: 'Inbox'})).toBeOnTheScreen();
});
