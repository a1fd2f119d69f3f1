import {expect, test} from '../support/fixtures';
import {addFilterTerm, listInboxTexts} from '../support/ownerApi';
import {
  SEND_REFUSAL,
  sendMessageInBrowser,
  submitMessage,
} from '../support/sendPage';

const OBFUSCATED_TEXTS = {
  spaces: 'you i d i o t',
  dots: 'you i.d.i.o.t',
  digits: 'you 1d10t',
  'a Cyrillic letter': 'you idi\u043et',
  'a Greek letter': 'you idi\u03bft',
  'a repeated letter': 'you idiooot',
};

for (const [name, text] of Object.entries(OBFUSCATED_TEXTS)) {
  test(`refuses a term that is obfuscated with ${name}`, async ({
    owner,
    sender,
  }) => {
    await addFilterTerm(owner, 'idiot');

    await submitMessage(sender, text);

    await expect(sender.getByRole('alert')).toHaveText(SEND_REFUSAL);
    expect(await listInboxTexts(owner)).toEqual([]);
  });
}

for (const [term, text] of [
  ['ass', 'room 455'],
  ['god', 'good'],
  ['ano', 'año'],
]) {
  test(`the term "${term}" does not match "${text}"`, async ({owner, page}) => {
    await addFilterTerm(owner, term);

    await sendMessageInBrowser(page, owner, text);

    expect(await listInboxTexts(owner)).toEqual([text]);
  });
}

test('delivers obfuscated text as typed when the list is empty', async ({
  owner,
  page,
}) => {
  await sendMessageInBrowser(page, owner, 'you 1d10t');

  expect(await listInboxTexts(owner)).toEqual(['you 1d10t']);
});
