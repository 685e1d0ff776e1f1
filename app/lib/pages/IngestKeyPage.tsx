import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { Button } from '../components/commons/Button';
import { CopyBox } from '../components/commons/CopyBox';
import { FooterPage } from '../components/commons/FooterPage';
import { EmptyState } from '../components/commons/States';
import { LeaveQuestion } from '../components/forms/FormPage';
import { KeyHandover } from '../components/plants/KeyHandover';
import { usePlant } from '../hooks/data';
import { leaveUnasked } from '../hooks/forms/useLeaveGuard';
import { useNewKey } from '../hooks/plants/useIngestKey';
import { useOpenPlant } from '../hooks/plants/useOpenPlant';
import type { RootPageProps } from '../navigation/routes';

const KEY_QUESTION = {
  title: 'Leave without the key?',
  message: 'It is shown only once. If you have not copied it, you will have to replace it.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

export function IngestKeyPage({ route }: RootPageProps<'IngestKey'>): ReactElement {
  const { plantId } = route.params;
  const newKey = useNewKey(plantId);
  const plant = usePlant(plantId).data;
  const openPlant = useOpenPlant();
  return (
    <FooterPage
      title="Ingest key"
      footer={<Button label="Done" onPress={() => leaveUnasked(() => openPlant(plantId))} />}
    >
      {newKey && plant && <KeyHandover plant={plant} newKey={newKey} />}
      {/* There is no second chance to show the key, so it does not wait for the plant to load. */}
      {newKey && !plant && <CopyBox name="ingest key" text={newKey.ingestKey} />}
      {!newKey && (
        <EmptyState
          icon={KeyRound}
          title="The key is no longer shown"
          message="If you did not copy it, replace it in the plant’s set-up."
        />
      )}
      <LeaveQuestion when={newKey !== undefined} question={KEY_QUESTION} />
    </FooterPage>
  );
}
