import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import type {Schemas} from '@sotto/lib/api/types';
import {useServices} from '@sotto/lib/services/context';

export function useServerInfoQuery(): UseQueryResult<Schemas['ServerInfo']> {
  const {api} = useServices();
  return useQuery({
    queryKey: ['serverInfo'],
    queryFn: () => api.get('/server-info'),
    meta: {isPersisted: true},
  });
}

/** Returns the website's origin. The API serves the same pages, so `api.baseUrl` is the fallback. */
export function useWebsiteUrl(): string {
  const {api} = useServices();
  return useServerInfoQuery().data?.publicUrl ?? api.baseUrl;
}
