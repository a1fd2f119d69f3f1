import {expectRefusal} from './expectRefusal';
import {expect, generateName, test} from './fixtures';

test('the link is the public URL followed by the handle', async ({
  publicApi,
  owner,
}) => {
  const {publicUrl} = await publicApi.get('/server-info');

  expect(owner.link).toBe(`${publicUrl}/${owner.handle}`);
});

test('an update keeps the omitted fields', async ({owner: {api}}) => {
  await api.patch('/account', {body: {sendPageHeadline: 'Ask me anything'}});

  const account = await api.patch('/account', {body: {notifyOn: false}});

  expect(account).toMatchObject({
    sendPageHeadline: 'Ask me anything',
    notifyOn: false,
  });
});

test('a blank headline is stored as null', async ({owner: {api}}) => {
  await api.patch('/account', {body: {sendPageHeadline: 'Ask me anything'}});

  const account = await api.patch('/account', {body: {sendPageHeadline: ' '}});

  expect(account.sendPageHeadline).toBeNull();
});

test('an availability check normalizes the handle', async ({owner}) => {
  const handle = generateName();

  const availability = await owner.api.get('/handles/{handle}', {
    path: {handle: `@${handle.toUpperCase()}`},
  });

  expect(availability).toMatchObject({handle, available: true});
});

test('a reserved handle is unavailable', async ({owner}) => {
  const {available} = await owner.api.get('/handles/{handle}', {
    path: {handle: 'admin'},
  });

  expect(available).toBe(false);
});

test('a malformed handle is refused', async ({owner}) => {
  const response = owner.api.post('/handles', {body: {handle: 'a!'}});

  await expectRefusal(response, 'invalid_handle');
});

test('another owner’s handle is refused', async ({owner, createOwner}) => {
  const {handle} = await createOwner();

  const response = owner.api.post('/handles', {body: {handle}});

  await expectRefusal(response, 'handle_taken');
});

test('the export has the profile, terms and messages', async ({
  owner,
  message,
}) => {
  await owner.api.post('/filter-terms', {body: {term: 'idiot'}});

  expect(await owner.api.get('/account/export')).toMatchObject({
    profile: {id: owner.id},
    filterTerms: ['idiot'],
    messages: [{id: message.id}],
  });
});

test('deletion removes the link', async ({publicApi, owner: {api, handle}}) => {
  await api.delete('/account');

  const response = publicApi.get('/s/{handle}', {path: {handle}});

  await expectRefusal(response, 'link_not_found');
});
