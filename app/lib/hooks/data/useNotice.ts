import { canShareText, copyText, shareText } from '../../services/textSharing';
import { dismissNotice, type Notice, showNotice, useNoticeStore } from '../../stores/noticeStore';

/** For the one snackbar, which calls `dismiss` when the notice has had its time. Anyone may call `showNotice`. */
export function useNotice(): { notice: Notice | null; dismiss: () => void } {
  const notice = useNoticeStore(({ notices }) => notices[0] ?? null);
  return { notice, dismiss: dismissNotice };
}

const textSharing = {
  canShare: canShareText,
  async copy(text: string): Promise<void> {
    if (await copyText(text).catch(() => false)) showNotice('Copied');
    else showNotice('Could not copy. Select the text and copy it by hand.', 'error');
  },
  share: (text: string): Promise<void> =>
    shareText(text).catch(() => showNotice('Could not share. Copy the text instead.', 'error')),
};

/** Copy and share, each reporting its own outcome. Hide Share unless `canShare`. */
export function useTextSharing(): typeof textSharing {
  return textSharing;
}
