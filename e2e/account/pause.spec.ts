import {expect, test} from '../support/fixtures';
import {clickButton, getMessageField, pauseLink} from '../website/actions';
import {openSetting} from './actions';

const SECONDS_PER_HOUR = 3600;

test('acceptance 4: a 1 h pause replaces the form for one hour', async ({
  app,
  sender,
  server,
}) => {
  await openSetting(app, 'Pause');
  await app.getByRole('radio', {name: '1 hour'}).click();
  await expect(app.getByText('Paused until')).toBeVisible();

  await sender.reload();
  await expect(sender.getByText('is taking a break')).toBeVisible();
  await expect(getMessageField(sender)).toBeHidden();

  await server.advanceClock(SECONDS_PER_HOUR);
  await sender.reload();
  await expect(getMessageField(sender)).toBeVisible();
});

test('Resume in the Inbox banner restores the form', async ({
  app,
  owner,
  sender,
}) => {
  await pauseLink(owner);

  await clickButton(app, 'Resume');

  await expect(app.getByText('Your link is paused')).toBeHidden();
  await sender.reload();
  await expect(getMessageField(sender)).toBeVisible();
});

test('the Inbox banner disappears when the pause expires', async ({
  app,
  owner,
}) => {
  await app.clock.install();
  await pauseLink(owner);
  await expect(app.getByText('Your link is paused')).toBeVisible();

  await app.clock.fastForward('01:00:05');

  await expect(app.getByText('Your link is paused')).toBeHidden();
});
