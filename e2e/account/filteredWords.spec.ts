import {expect, test} from '../support/fixtures';
import {
  addFilterTerm,
  clickButton,
  listInboxTexts,
  sendMessage,
  submitMessage,
} from '../website/actions';
import {openSetting, openTab} from './actions';

const REFUSAL = "This message can't be sent.";
const THREAT = 'I will kill you';

test('acceptance 3: a message with a filtered word is refused', async ({
  app,
  owner,
  sender,
}) => {
  await openSetting(app, 'Filtered words');
  await app.getByRole('textbox').fill('idiot');
  await clickButton(app, 'Add');
  await expect(app.getByText('1 of 200')).toBeVisible();

  await submitMessage(sender, 'you idiot');

  await expect(sender.getByRole('alert')).toHaveText(REFUSAL);
  expect(await listInboxTexts(owner)).toEqual([]);
  await clickButton(app, 'Back');
  await openTab(app, 'Inbox');
  await expect(app.getByText('No messages yet')).toBeVisible();
});

test('a removed term no longer refuses messages', async ({
  app,
  owner,
  sender,
}) => {
  await addFilterTerm(owner, 'idiot');
  await openSetting(app, 'Filtered words');
  await clickButton(app, 'Remove idiot');
  await expect(app.getByText('Your list is empty')).toBeVisible();

  await sendMessage(sender, owner, 'you idiot');

  expect(await listInboxTexts(owner)).toEqual(['you idiot']);
});

test('a term that differs only in case is a duplicate', async ({
  app,
  owner,
}) => {
  await addFilterTerm(owner, 'idiot');
  await openSetting(app, 'Filtered words');

  await app.getByRole('textbox').fill('IDIOT');
  await app.keyboard.press('Enter');

  await expect(app.getByRole('alert')).toHaveText(
    'That’s already on your list.',
  );
});

test('a term that normalizes to nothing is refused', async ({app}) => {
  await openSetting(app, 'Filtered words');

  await app.getByRole('textbox').fill('\u200b');
  await clickButton(app, 'Add');

  await expect(app.getByRole('alert')).toHaveText(
    'Enter a word, phrase or emoji.',
  );
});

test('the safety filter refuses a threat by default', async ({sender}) => {
  await submitMessage(sender, THREAT);

  await expect(sender.getByRole('alert')).toHaveText(REFUSAL);
});

test('the safety filter can be switched off', async ({app, owner, sender}) => {
  await openSetting(app, 'Filtered words');
  const safetySwitch = app.getByRole('switch', {name: 'Safety filter'});
  await safetySwitch.click();
  await expect(safetySwitch).not.toBeChecked();

  await sendMessage(sender, owner, THREAT);

  expect(await listInboxTexts(owner)).toEqual([THREAT]);
});
