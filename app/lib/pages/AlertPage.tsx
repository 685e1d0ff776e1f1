import type { ReactElement } from 'react';
import { AlertActionBar } from '../components/alerts/AlertActionBar';
import { AlertChart } from '../components/alerts/AlertChart';
import { AlertSummary } from '../components/alerts/AlertSummary';
import { LiveValuesButton } from '../components/alerts/LiveValuesButton';
import { Timeline } from '../components/alerts/Timeline';
import { FooterPage } from '../components/commons/FooterPage';
import { Section } from '../components/commons/Section';
import { LoadedPage } from '../components/commons/States';
import { LeaveQuestion } from '../components/forms/FormPage';
import { MuteControl } from '../components/mutes/MuteControl';
import { useAlertActions } from '../hooks/alerts/useAlertActions';
import { type AlertWithTimeline, useAlert, useParameters } from '../hooks/data';
import type { RootPageProps } from '../navigation/routes';

function AlertDetail({ alert, focusNote }: { alert: AlertWithTimeline; focusNote: boolean }): ReactElement {
  const parameter = useParameters(alert.plantId).data?.find(({ id }) => id === alert.parameterId);
  const actions = useAlertActions(alert, parameter);
  return (
    <FooterPage
      title="Alert"
      width="reading"
      footer={actions && <AlertActionBar actions={actions} focusNote={focusNote} />}
    >
      <AlertSummary alert={alert} parameter={parameter} />
      <AlertChart alert={alert} />
      <Section title="Timeline">
        <Timeline alert={alert} />
      </Section>
      <MuteControl plantId={alert.plantId} parameterId={alert.parameterId} alwaysNotify={alert.alwaysNotify} />
      <LiveValuesButton plantId={alert.plantId} />
      <LeaveQuestion when={actions?.form.dirty ?? false} />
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
