import {screen} from '@testing-library/react-native';

import {pressButton} from '../../../test/presses';
import {findButton, getButton} from '../../../test/queries';
import {renderSetting} from '../../../test/renderSettings';

async function renderConfirmation(newHandle: string) {
  const app = await renderSetting(/^Handle/);
  await app.user.paste(screen.getByLabelText('Handle'), newHandle);
  await screen.findByText('It’s available');
  await pressButton('Save');
  return app;
}

it('disables Save for the current handle', async () => {
  await renderSetting(/^Handle/);

  expect(getButton('Save')).toBeDisabled();
});

it('names the link that stops working before it changes anything', async () => {
  const {owner} = await renderConfirmation('sam_new');

  expect(
    screen.getByText(/sotto\.example\/sam_q stops working/),
  ).toBeOnTheScreen();
  expect(owner.account.handle).toBe('sam_q');
});

it('shows the normalized handle in Settings after confirmation', async () => {
  await renderConfirmation(' @Sam_New ');

  await pressButton('Change handle');

  expect(await findButton('Handle, sam_new')).toBeOnTheScreen();
});

it('keeps the input when another owner claims the handle first', async () => {
  const {server} = await renderConfirmation('sam_new');
  server.seedOwner({handle: 'sam_new'});

  await pressButton('Change handle');

  expect(await screen.findByText('That handle is taken.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Handle')).toHaveDisplayValue('sam_new');
});
