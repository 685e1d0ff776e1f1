import { usePlant } from '../data';
import { useIsOffline } from '../useIsOffline';

/** False when the collector's word on its equipment may be out of date. */
export function useCollectorIsCurrent(plantId: string): boolean {
  const offline = useIsOffline();
  return usePlant(plantId).data?.status === 'online' && !offline;
}
