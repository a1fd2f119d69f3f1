import {secondsInMinute} from 'date-fns/constants';

import {expect, test} from '../support/fixtures';
import {getButton} from '../support/locators';
import {openSetting} from '../support/navigation';
import {pauseLink} from '../support/ownerApi';
import {getMessageField} from '../support/sendPage';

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

  await server.advanceClock(58 * secondsInMinute);
  await sender.reload();
  await expect(sender.getByText('is taking a break')).toBeVisible();

  await server.advanceClock(2 * secondsInMinute);
  await sender.reload();
  await expect(getMessageField(sender)).toBeVisible();
});

test('Resume in the Inbox banner restores the form', async ({
  app,
  owner,
  sender,
}) => {
  await pauseLink(owner);

  await getButton(app, 'Resume').click();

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
