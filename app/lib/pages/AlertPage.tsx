import { type ReactElement, useState } from 'react';
import { AlertActionBar } from '../components/alerts/AlertActionBar';
import { AlertChart } from '../components/alerts/AlertChart';
import { AlertSummary } from '../components/alerts/AlertSummary';
import { GoneAlert } from '../components/alerts/GoneAlert';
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

interface Props {
  alert: AlertWithTimeline;
  isGone: boolean;
  focusNote: boolean;
}

function AlertDetail({ alert, isGone, focusNote }: Props): ReactElement {
  const parameter = useParameters(alert.plantId).data?.find(({ id }) => id === alert.parameterId);
  const actions = useAlertActions(alert, parameter);
  if (isGone) return <GoneAlert plantId={alert.plantId} note={actions?.form.getValues('note')} />;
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
  const resource = useAlert(params.alertId);
  // Kept, so that a half-typed note outlives an alert that a backlog withdraws.
  const [seen, setSeen] = useState(resource.data);
  if (resource.data && resource.data.id !== seen?.id) setSeen(resource.data);
  const alert = resource.data ?? (seen?.id === params.alertId ? seen : undefined);
  if (!alert && resource.error?.isDenied) return <GoneAlert />;
  return (
    <LoadedPage title="Alert" resource={{ ...resource, data: alert }}>
      {(shown) => <AlertDetail alert={shown} isGone={!resource.data} focusNote={params.focus === 'note'} />}
    </LoadedPage>
  );
}
