import { create } from 'zustand';

type NoticeTone = 'success' | 'info' | 'error';

export interface Notice {
  id: number;
  text: string;
  tone: NoticeTone;
}

/** The first is on screen, and the rest wait their turn. */
export const useNoticeStore = create<{ notices: Notice[] }>(() => ({ notices: [] }));

let lastId = 0;

/** A success gives way to whatever follows it. Anything else has to be read, so later notices wait. */
export function showNotice(text: string, tone: NoticeTone = 'success'): void {
  useNoticeStore.setState(({ notices }) => ({
    notices: [
      ...notices.filter((notice) => notice.tone !== 'success' && notice.text !== text),
      { id: ++lastId, text, tone },
    ],
  }));
}

export function dismissNotice(): void {
  useNoticeStore.setState(({ notices }) => ({ notices: notices.slice(1) }));
}
