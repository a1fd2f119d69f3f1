import {addFilterTerm} from '../support/ownerApi';
import {expectRefusal} from './expectRefusal';
import {expect, test} from './fixtures';

test('terms are listed oldest first', async ({owner}) => {
  const items = [
    await addFilterTerm(owner, 'idiot'),
    await addFilterTerm(owner, 'clown'),
  ];

  expect(await owner.api.get('/filter-terms')).toEqual({items});
});

test('a word term ignores case', async ({owner, sendMessage}) => {
  await addFilterTerm(owner, 'idiot');

  await expectRefusal(sendMessage('you IDIOT!'), 'message_refused');
});

test('a word term does not match inside a word', async ({
  owner,
  sendMessage,
}) => {
  await addFilterTerm(owner, 'ass');

  await sendMessage('Fav class?');

  expect(await owner.api.get('/messages/counts')).toMatchObject({unread: 1});
});

test('an emoji term matches as a substring', async ({owner, sendMessage}) => {
  await addFilterTerm(owner, '🤡');

  await expectRefusal(sendMessage('you🤡lol'), 'message_refused');
});

test('a duplicate term is refused', async ({owner}) => {
  await addFilterTerm(owner, 'idiot');

  await expectRefusal(addFilterTerm(owner, 'Idiot'), 'duplicate_term');
});

test('a term beyond the limit of 200 is refused', async ({owner}) => {
  await Promise.all(
    Array.from({length: 200}, (_, index) =>
      addFilterTerm(owner, `term${index}`),
    ),
  );

  await expectRefusal(addFilterTerm(owner, 'idiot'), 'term_list_full');
});

test('a term that normalizes to nothing is refused', async ({owner}) => {
  await expectRefusal(addFilterTerm(owner, '\u200b'), 'empty_term');
});

test('a removed term is not found again', async ({owner}) => {
  const {id} = await addFilterTerm(owner, 'idiot');
  await owner.api.delete('/filter-terms/{id}', {path: {id}});

  const response = owner.api.delete('/filter-terms/{id}', {path: {id}});

  await expectRefusal(response, 'term_not_found');
});
