import type {KeyValueStore} from '@sotto/lib/services/storage';

import type {CategoryFilter, Prompt} from './prompts';

const USED_IDS_KEY = 'usedPromptIds';

/**
 * Samples without replacement: no prompt repeats until `category` is exhausted.
 * The used ids are kept in `store`, so that holds across launches too.
 */
export function samplePrompt(
  prompts: Prompt[],
  category: CategoryFilter,
  store: KeyValueStore,
): Prompt {
  const storedIds: number[] = JSON.parse(store.getItem(USED_IDS_KEY) ?? '[]');
  const usedIds = new Set(storedIds);
  const categoryPrompts = prompts.filter(
    prompt => category === 'all' || prompt.category === category,
  );

  let candidates = categoryPrompts.filter(({id}) => !usedIds.has(id));
  if (candidates.length === 0) {
    categoryPrompts.forEach(({id}) => usedIds.delete(id));
    candidates = categoryPrompts.filter(({id}) => id !== storedIds.at(-1));
  }

  const prompt = candidates[Math.floor(Math.random() * candidates.length)];
  if (!prompt) {
    throw new Error(`category "${category}" must have at least 2 prompts`);
  }
  store.setItem(USED_IDS_KEY, JSON.stringify([...usedIds, prompt.id]));
  return prompt;
}
