import {countCharacters, MAX_HEADLINE_LENGTH} from '@sotto/lib/text';

import prompts from '../../../assets/data/prompts.json';
import {PROMPT_CATEGORIES} from './prompts';

it('has 9,000 rows', () => {
  expect(prompts).toHaveLength(9000);
});

it.each(['id', 'text'] as const)('repeats no %s', field => {
  expect(new Set(prompts.map(prompt => prompt[field])).size).toBe(
    prompts.length,
  );
});

it('uses exactly the categories that the roulette offers', () => {
  expect(new Set(prompts.map(prompt => prompt.category))).toEqual(
    new Set(PROMPT_CATEGORIES),
  );
});

it('has no prompt that is too long for a send page headline', () => {
  expect(
    prompts.filter(({text}) => countCharacters(text) > MAX_HEADLINE_LENGTH),
  ).toEqual([]);
});
