import {createMemoryStore} from '@sotto/lib/storage/memoryStore';

import {addToHistory, isOlderThanHistory} from './history';

function createHistory(entryCount: number) {
  const store = createMemoryStore();
  Array.from({length: entryCount}, (_, index) =>
    addToHistory(store, `m${index}`),
  );
  return store;
}

beforeEach(() => jest.useFakeTimers({now: new Date('2027-03-10T15:00:00Z')}));

it('refuses a message that it already holds', () => {
  expect(addToHistory(createHistory(100), 'm0')).toBe(false);
});

it('evicts the oldest entry beyond 100', () => {
  expect(addToHistory(createHistory(101), 'm0')).toBe(true);
});

it.each([
  {entryCount: 99, createdAt: '2027-03-10T14:59:00Z', expected: false},
  {entryCount: 101, createdAt: '2027-03-10T14:59:00Z', expected: true},
  {entryCount: 101, createdAt: '2027-03-10T15:01:00Z', expected: false},
])(
  'isOlderThanHistory is $expected for $createdAt after $entryCount entries',
  ({entryCount, createdAt, expected}) => {
    expect(isOlderThanHistory(createHistory(entryCount), createdAt)).toBe(
      expected,
    );
  },
);
