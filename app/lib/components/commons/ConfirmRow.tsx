import { type ComponentProps, type ReactElement, useState } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { type Confirmation, ConfirmDialog } from './ConfirmDialog';
import { ListRow } from './ListRow';

type Props = Omit<ComponentProps<typeof ListRow>, 'onPress' | 'disabled'> & { question: Confirmation };

/** A row for a change on the server that is asked about first. */
export function ConfirmRow({ question, ...row }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow {...row} disabled={useIsOffline()} onPress={() => setAsking(true)} />
      {asking && <ConfirmDialog danger={row.danger} {...question} onClose={() => setAsking(false)} />}
    </>
  );
}
