import {expect, test} from '../support/fixtures';
import {getButton, getField} from '../support/locators';
import {openSetting, openTab} from '../support/navigation';
import {addFilterTerm, listInboxTexts} from '../support/ownerApi';
import {
  SEND_REFUSAL,
  sendMessageInBrowser,
  submitMessage,
} from '../support/sendPage';

const THREAT = 'I will kill you';

async function submitTerm(app, term) {
  await openSetting(app, 'Filtered words');
  await getField(app, 'Word, phrase or emoji').fill(term);
  await getButton(app, 'Add').click();
}

test('acceptance 3: a message with a filtered word is refused', async ({
  app,
  owner,
  sender,
}) => {
  await submitTerm(app, 'idiot');
  await expect(app.getByText('1 of 200')).toBeVisible();

  await submitMessage(sender, 'you idiot');

  await expect(sender.getByRole('alert')).toHaveText(SEND_REFUSAL);
  expect(await listInboxTexts(owner)).toEqual([]);
  await getButton(app, 'Back').click();
  await openTab(app, 'Inbox');
  await expect(app.getByText('No messages yet')).toBeVisible();
});

test('Enter adds the typed term', async ({app}) => {
  await openSetting(app, 'Filtered words');
  await getField(app, 'Word, phrase or emoji').fill('idiot');

  await app.keyboard.press('Enter');

  await expect(getButton(app, 'Remove idiot')).toBeVisible();
});

test('a removed term no longer refuses messages', async ({
  app,
  owner,
  sender,
}) => {
  await addFilterTerm(owner, 'idiot');
  await openSetting(app, 'Filtered words');
  await getButton(app, 'Remove idiot').click();
  await expect(app.getByText('Your list is empty')).toBeVisible();

  await sendMessageInBrowser(sender, owner, 'you idiot');

  expect(await listInboxTexts(owner)).toEqual(['you idiot']);
});

test('a term that differs only in case is a duplicate', async ({
  app,
  owner,
}) => {
  await addFilterTerm(owner, 'idiot');

  await submitTerm(app, 'IDIOT');

  await expect(app.getByRole('alert')).toHaveText(
    'That’s already on your list.',
  );
});

test('a term that normalizes to nothing is refused', async ({app}) => {
  await submitTerm(app, '\u200b');

  await expect(app.getByRole('alert')).toHaveText(
    'Enter a word, phrase or emoji.',
  );
});

test('the safety filter refuses a threat by default', async ({sender}) => {
  await submitMessage(sender, THREAT);

  await expect(sender.getByRole('alert')).toHaveText(SEND_REFUSAL);
});

test('the safety filter can be switched off', async ({app, owner, sender}) => {
  await openSetting(app, 'Filtered words');
  const safetySwitch = app.getByRole('switch', {name: 'Safety filter'});
  await safetySwitch.click();
  await expect(safetySwitch).not.toBeChecked();

  await sendMessageInBrowser(sender, owner, THREAT);

  expect(await listInboxTexts(owner)).toEqual([THREAT]);
});
