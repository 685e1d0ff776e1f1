import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { startApp } from '../../stores/lifecycle';
import { queryClient } from '../../stores/cache/queryClient';

/** Wraps the app once. It restores the session and the cache, and runs the socket, the queue and push. */
export function DataProvider({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => startApp(), []);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
