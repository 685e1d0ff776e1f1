import { create } from 'zustand';

type NoticeTone = 'success' | 'info' | 'error';

export interface Notice {
  id: number;
  text: string;
  tone: NoticeTone;
  untilNextTry?: boolean;
}

/** The newest is first. */
export const useNoticeStore = create<{ notices: Notice[] }>(() => ({ notices: [] }));

let lastId = 0;

function keepOnly(isKept: (notice: Notice) => boolean): void {
  useNoticeStore.setState(({ notices }) => ({ notices: notices.filter(isKept) }));
}

function show(added: Omit<Notice, 'id'>): void {
  // A success gives way to whatever follows it. Anything else has to be read.
  keepOnly(({ tone, text }) => tone !== 'success' && text !== added.text);
  useNoticeStore.setState(({ notices }) => ({ notices: [{ ...added, id: ++lastId }, ...notices] }));
}

export function showNotice(text: string, tone: NoticeTone = 'success'): void {
  show({ text, tone });
}

export function dismissNotice(id: number): void {
  keepOnly((notice) => notice.id !== id);
}

/**
 * For a change made outside a form or dialog: the snackbar says why it failed, or else `success`.
 * The failure lasts until the next such change begins, so it never stands over a retry that worked.
 */
export function noticeOutcome(change: Promise<unknown>, success?: string): void {
  keepOnly(({ untilNextTry }) => !untilNextTry);
  change.then(
    () => success && showNotice(success),
    (error: Error) => show({ text: error.message, tone: 'error', untilNextTry: true }),
  );
}
