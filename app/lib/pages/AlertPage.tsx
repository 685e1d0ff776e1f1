import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';
import { AlertActionBar } from '../components/alerts/AlertActionBar';
import { AlertChart } from '../components/alerts/AlertChart';
import { AlertSummary } from '../components/alerts/AlertSummary';
import { Timeline } from '../components/alerts/Timeline';
import { Button } from '../components/commons/Button';
import { FooterPage } from '../components/commons/FooterPage';
import { Section } from '../components/commons/Section';
import { LoadedPage } from '../components/commons/States';
import { LeaveQuestion } from '../components/forms/FormPage';
import { useAlertActions } from '../hooks/alerts/useAlertActions';
import { type AlertWithTimeline, useAlert, useParameters } from '../hooks/data';
import { useOpenPlant } from '../hooks/plants/useOpenPlant';
import type { RootPageProps } from '../navigation/routes';

function AlertDetail({ alert, focusNote }: { alert: AlertWithTimeline; focusNote: boolean }): ReactElement {
  const parameter = useParameters(alert.plantId).data?.find(({ id }) => id === alert.parameterId);
  const actions = useAlertActions(alert, parameter);
  const openPlant = useOpenPlant();
  return (
    <FooterPage
      title="Alert"
      width="reading"
      footer={
        (actions.mayAcknowledge || actions.mayResolve) && <AlertActionBar actions={actions} focusNote={focusNote} />
      }
    >
      <AlertSummary alert={alert} parameter={parameter} />
      <AlertChart alert={alert} />
      <Section title="Timeline">
        <Timeline alert={alert} />
      </Section>
      <Button
        compact
        variant="outline"
        icon={Activity}
        label="Open the plant’s live values"
        onPress={() => openPlant(alert.plantId)}
      />
      <LeaveQuestion when={actions.form.dirty} />
    </FooterPage>
  );
}

export function AlertPage({ route: { params } }: RootPageProps<'Alert'>): ReactElement {
  return (
    <LoadedPage title="Alert" resource={useAlert(params.alertId)}>
      {(alert) => <AlertDetail alert={alert} focusNote={params.focus === 'note'} />}
    </LoadedPage>
  );
}
