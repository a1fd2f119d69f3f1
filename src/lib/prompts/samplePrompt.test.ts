import type {KeyValueStore} from '@sotto/lib/services/storage';
import {createMemoryStore} from '@sotto/lib/storage/memoryStore';

import type {CategoryFilter, Prompt} from './prompts';
import {samplePrompt} from './samplePrompt';

const PROMPTS: Prompt[] = [
  {id: 1, category: 'food', text: 'What do you always burn?'},
  {id: 2, category: 'food', text: 'How much gravy is enough?'},
  {id: 3, category: 'food', text: 'How sour should lemonade be?'},
  {id: 4, category: 'music', text: 'Which debut still amazes you?'},
  {id: 5, category: 'music', text: 'What would your DJ name be?'},
];

function sampleSortedIds(
  store: KeyValueStore,
  category: CategoryFilter,
  count: number,
) {
  return Array.from(
    {length: count},
    () => samplePrompt(PROMPTS, category, store).id,
  ).sort();
}

it('returns each prompt of the category once before any repeats', () => {
  expect(sampleSortedIds(createMemoryStore(), 'food', 3)).toEqual([1, 2, 3]);
});

it('restarts a category that is exhausted', () => {
  const store = createMemoryStore();
  sampleSortedIds(store, 'food', 3);

  expect(sampleSortedIds(store, 'food', 3)).toEqual([1, 2, 3]);
});

it('does not restart with the prompt that it returned last', () => {
  const store = createMemoryStore();
  const random = jest.spyOn(Math, 'random').mockReturnValue(0);
  sampleSortedIds(store, 'music', 2);
  random.mockReturnValue(0.99);

  expect(samplePrompt(PROMPTS, 'music', store).id).toBe(4);
});

it('excludes from "all" the prompts that a category returned', () => {
  const store = createMemoryStore();
  sampleSortedIds(store, 'food', 3);

  expect(sampleSortedIds(store, 'all', 2)).toEqual([4, 5]);
});

it('keeps the history of other categories when one restarts', () => {
  const store = createMemoryStore();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  sampleSortedIds(store, 'food', 2);
  sampleSortedIds(store, 'music', 3);

  expect(samplePrompt(PROMPTS, 'food', store).id).toBe(3);
});
