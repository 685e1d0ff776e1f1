import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useStrandedCount } from '../../hooks/data';
import { counted } from '../../utils/words';
import { Banner } from '../commons/Banner';

/** For acknowledgements whose session ended before they could be sent. */
export function WaitingBanner(): ReactElement | null {
  const count = useStrandedCount();
  if (count === 0) return null;
  return (
    <Banner
      tone="warn"
      icon={CloudUpload}
      title={`${counted(count, 'acknowledgement')} ${count === 1 ? 'is' : 'are'} waiting to be sent`}
    >
      Sign in with the same account as before. Until then, colleagues see no answer.
    </Banner>
  );
}
