import { refresh } from './queryClient';

export function reconnectNow(): void {
  void refresh();
}
