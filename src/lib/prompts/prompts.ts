import {useQuery, type UseQueryResult} from '@tanstack/react-query';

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

/** The import is dynamic so that the 9,000 rows are not evaluated at launch. */
async function loadPrompts(): Promise<Prompt[]> {
  const {default: prompts} = await import('../../../assets/data/prompts.json');
  return prompts as Prompt[];
}

export function usePromptsQuery(): UseQueryResult<Prompt[]> {
  return useQuery({
    queryKey: ['prompts'],
    queryFn: loadPrompts,
    staleTime: 'static',
  });
}
