import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';

function createQueryClient(): QueryClient {
  // The API client detects a missing connection and times out; the user decides whether to retry.
  const options = { networkMode: 'always', retry: false } as const;
  return new QueryClient({
    defaultOptions: { queries: options, mutations: { ...options, gcTime: 0 } },
  });
}

export function QueryProvider({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
