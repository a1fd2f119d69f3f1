import {QueryClient} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

import {prepareApp} from '../../../test/renderApp';
import {createPersistOptions} from './queryPersistence';

async function saveAndRestore(
  data,
  {meta = {isPersisted: true}, savedOptions = {}} = {},
) {
  const {services} = prepareApp();
  const options = createPersistOptions(
    services,
    services.tokenStore.getToken(),
  );
  const savedClient = new QueryClient({defaultOptions: {queries: {meta}}});
  const restoredClient = new QueryClient();
  savedClient.setQueryData(['key'], data);
  await persistQueryClientSave({
    ...options,
    ...savedOptions,
    queryClient: savedClient,
  });
  await persistQueryClientRestore({...options, queryClient: restoredClient});
  return restoredClient.getQueryData(['key']);
}

it('saves at most ten pages of a list', async () => {
  const restoredList = await saveAndRestore({
    pages: Array(30).fill({items: []}),
    pageParams: Array(30).fill('cursor'),
  });

  expect(restoredList.pages).toHaveLength(10);
});

it('skips a query that is not marked as persisted', async () => {
  expect(await saveAndRestore('search results', {meta: {}})).toBeUndefined();
});

it('discards a cache of another version', async () => {
  expect(
    await saveAndRestore('old shape', {savedOptions: {buster: '0'}}),
  ).toBeUndefined();
});
