import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { CopyBox } from '../commons/CopyBox';
import { Page, PageBody } from '../commons/Page';
import { Section } from '../commons/Section';
import { EmptyState } from '../commons/States';
import { LiveValuesButton } from './LiveValuesButton';

/** The page of an alert that the server no longer has. `note` is what was being typed when it went. */
export function GoneAlert({ plantId, note }: { plantId?: string; note?: string | null }): ReactElement {
  return (
    <Page back title="Alert" width="reading">
      <PageBody width="reading">
        <EmptyState
          icon={SearchX}
          title="This alert is gone"
          message="Either late readings showed that it was a false alarm or part of another alert, or you no longer have its plant."
        />
        {note ? (
          <Section title="Your note was not saved">
            <CopyBox name="note" text={note} />
          </Section>
        ) : null}
        {plantId && <LiveValuesButton plantId={plantId} />}
      </PageBody>
    </Page>
  );
}
