import {type PropsWithChildren, type ReactNode, useState} from 'react';

import {QueryClientProvider} from '@tanstack/react-query';

import {createQueryClient} from '@sotto/lib/queries/queryClient';
import {useToast} from '@sotto/lib/toasts/context';

/** A query cache that is never persisted, and is discarded with this component. */
export function MemoryQueryProvider({children}: PropsWithChildren): ReactNode {
  const showToast = useToast();
  const [queryClient] = useState(() => createQueryClient(showToast));

  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
