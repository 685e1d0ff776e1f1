import { create } from 'zustand';

export type PushState = 'checking' | 'on' | 'denied' | 'unavailable' | 'failed';

export const usePushStore = create<{ state: PushState; reason: string | null; tappedAlertId: string | null }>(() => ({
  state: 'checking',
  reason: null,
  tappedAlertId: null,
}));
