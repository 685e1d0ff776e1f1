import { showNotice } from './data';

/** For a change made outside a form or dialog: the snackbar says why it failed, or else `success`. */
export function noticeOutcome(change: Promise<unknown>, success?: string): void {
  change.then(
    () => success && showNotice(success),
    (error: Error) => showNotice(error.message, 'error'),
  );
}
