import { useConnection } from './data';

export function useIsOffline(): boolean {
  return useConnection().status === 'offline';
}
