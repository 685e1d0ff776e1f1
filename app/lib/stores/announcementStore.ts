import { create } from 'zustand';

/** The new alerts that the open app is pointing out. */
export const useAnnouncementStore = create<{ alertIds: string[] }>(() => ({ alertIds: [] }));

export function dismissAnnouncement(): void {
  useAnnouncementStore.setState({ alertIds: [] });
}
