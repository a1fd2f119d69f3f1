import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {Prompt} from '@sotto/lib/prompts/prompts';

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
