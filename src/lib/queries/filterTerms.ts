import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {Schemas} from '@sotto/lib/api/types';
import {useLiveEvent} from '@sotto/lib/api/useLiveEvent';
import {useServices} from '@sotto/lib/services/context';

import {useExclusiveMutation} from './useExclusiveMutation';
import {useInvalidateQueries} from './useInvalidateQueries';

export type FilterTerm = Schemas['FilterTerm'];

export const MAX_FILTER_TERM_LENGTH = 50;
export const MAX_FILTER_TERM_COUNT = 200;

const filterTermsKey = ['filterTerms'];

export function useFilterTermsQuery(): UseQueryResult<FilterTerm[]> {
  const {api} = useServices();
  useLiveEvent('account:changed', useInvalidateQueries(filterTermsKey));
  return useQuery({
    queryKey: filterTermsKey,
    queryFn: () => api.get('/filter-terms'),
    select: response => response.items,
    meta: {isPersisted: true},
  });
}

export function useAddFilterTerm(): UseMutationResult<
  FilterTerm,
  Error,
  string
> {
  const {api} = useServices();
  return useExclusiveMutation({
    mutationFn: term => api.post('/filter-terms', {body: {term}}),
    onSuccess: useInvalidateQueries(filterTermsKey),
    meta: {isErrorToastDisabled: true},
  });
}

export function useDeleteFilterTerm(): UseMutationResult<void, Error, string> {
  const {api} = useServices();
  return useMutation({
    mutationFn: id => api.delete('/filter-terms/{id}', {path: {id}}),
    onSettled: useInvalidateQueries(filterTermsKey),
  });
}
