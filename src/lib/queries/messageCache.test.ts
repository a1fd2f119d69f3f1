import {mergeNewestPage} from './messageCache';

function createPage(ids, nextCursor = null) {
  return {items: ids.map(id => ({id})), nextCursor};
}

const CACHED_LIST = {
  pages: [createPage(['4', '3'], 'after-3'), createPage(['2', '1'])],
  pageParams: [null, 'after-3'],
};

it('prepends new messages and keeps the loaded pages', () => {
  const {pages} = mergeNewestPage(
    CACHED_LIST,
    createPage(['5', '4'], 'after-4'),
  );

  expect(pages).toEqual([
    createPage(['5', '4', '3'], 'after-3'),
    createPage(['2', '1']),
  ]);
});

it('inserts a message that was committed after a newer one', () => {
  const {pages} = mergeNewestPage(
    CACHED_LIST,
    createPage(['4', 'late', '3'], 'after-3'),
  );

  expect(pages[0]).toEqual(createPage(['4', 'late', '3'], 'after-3'));
});

it('discards the loaded pages when more than a page has arrived', () => {
  const newestPage = createPage(['7', '6'], 'after-6');

  expect(mergeNewestPage(CACHED_LIST, newestPage)).toEqual({
    pages: [newestPage],
    pageParams: [null],
  });
});

it('uses the newest version of the last shared message', () => {
  const newestPage = {
    items: [{id: '4'}, {id: '3', read: true}],
    nextCursor: 'after-3',
  };

  const {pages} = mergeNewestPage(CACHED_LIST, newestPage);

  expect(pages).toEqual([newestPage, createPage(['2', '1'])]);
});

it('discards the loaded pages when the newest page is the last', () => {
  const newestPage = createPage(['4', '3']);

  expect(mergeNewestPage(CACHED_LIST, newestPage).pages).toEqual([newestPage]);
});
