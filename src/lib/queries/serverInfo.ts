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
