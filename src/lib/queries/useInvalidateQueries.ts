import {type QueryKey, useQueryClient} from '@tanstack/react-query';

export function useInvalidateQueries(queryKey: QueryKey): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({queryKey});
}
