import { canShareText, copyText, shareText } from '../../services/textSharing';
import { dismissNotice, type Notice, noticeOutcome, useNoticeStore } from '../../stores/noticeStore';

export type { Notice };

/**
 * For the snackbar. Anyone may call `showNotice`. `notice` is the newest that has to be read, and one that
 * it covered comes back after it. A success shows beside it, so that it neither waits for a failure nor hides one.
 */
export function useNotice(): { notice: Notice | null; success: Notice | null; dismiss: (id: number) => void } {
  const notice = useNoticeStore(({ notices }) => notices.find(({ tone }) => tone !== 'success') ?? null);
  const success = useNoticeStore(({ notices }) => notices.find(({ tone }) => tone === 'success') ?? null);
  return { notice, success, dismiss: dismissNotice };
}

function failWith(message: string): never {
  throw new Error(message);
}

const textSharing = {
  canShare: canShareText,
  copy(text: string): void {
    const copied = copyText(text).catch(() => false);
    noticeOutcome(
      copied.then((done) => done || failWith('Could not copy. Select the text and copy it by hand.')),
      'Copied',
    );
  },
  share: (text: string): void =>
    noticeOutcome(shareText(text).catch(() => failWith('Could not share. Copy the text instead.'))),
};

/** Copy and share, each reporting its own outcome. Hide Share unless `canShare`. */
export function useTextSharing(): typeof textSharing {
  return textSharing;
}
