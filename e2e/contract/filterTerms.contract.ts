import type {Owner} from '../support/DevelopmentServer';
import {expectRefusal} from './expectRefusal';
import {expect, test} from './fixtures';

function addTerm({api}: Owner, term: string) {
  return api.post('/filter-terms', {body: {term}});
}

test('terms are listed oldest first', async ({owner}) => {
  const items = [await addTerm(owner, 'idiot'), await addTerm(owner, 'clown')];

  expect(await owner.api.get('/filter-terms')).toEqual({items});
});

test('a word term ignores case', async ({owner, sendMessage}) => {
  await addTerm(owner, 'idiot');

  await expectRefusal(sendMessage('you IDIOT!'), 'message_refused');
});

test('a word term does not match inside a word', async ({
  owner,
  sendMessage,
}) => {
  await addTerm(owner, 'ass');

  await sendMessage('Fav class?');

  expect(await owner.api.get('/messages/counts')).toMatchObject({unread: 1});
});

test('an emoji term matches as a substring', async ({owner, sendMessage}) => {
  await addTerm(owner, '🤡');

  await expectRefusal(sendMessage('you🤡lol'), 'message_refused');
});

test('a duplicate term is refused', async ({owner}) => {
  await addTerm(owner, 'idiot');

  await expectRefusal(addTerm(owner, 'Idiot'), 'duplicate_term');
});

test('a term that normalizes to nothing is refused', async ({owner}) => {
  await expectRefusal(addTerm(owner, '\u200b'), 'empty_term');
});

test('a removed term is not found again', async ({owner}) => {
  const {id} = await addTerm(owner, 'idiot');
  await owner.api.delete('/filter-terms/{id}', {path: {id}});

  const response = owner.api.delete('/filter-terms/{id}', {path: {id}});

  await expectRefusal(response, 'term_not_found');
});
