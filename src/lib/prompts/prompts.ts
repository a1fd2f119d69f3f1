export const PROMPT_CATEGORIES = [
  'deep',
  'funny',
  'music',
  'nostalgia',
  'what-if',
  'hot-takes',
  'friends',
  'food',
  'culture',
  'travel',
  'dreams',
  'everyday',
] as const;

type PromptCategory = (typeof PROMPT_CATEGORIES)[number];
export type CategoryFilter = PromptCategory | 'all';

export interface Prompt {
  id: number;
  category: PromptCategory;
  text: string;
}
