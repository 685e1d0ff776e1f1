import type { Alert } from '@biogas/core';
import Activity from 'lucide-react-native/icons/activity';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadges } from '../components/alerts/AlertBadges';
import { AlertRow } from '../components/alerts/AlertRow';
import { LiveValuesButton } from '../components/alerts/LiveValuesButton';
import { NoteField } from '../components/alerts/NoteField';
import { Button } from '../components/commons/Button';
import { FooterPage } from '../components/commons/FooterPage';
import { IconButton } from '../components/commons/IconButton';
import { Section } from '../components/commons/Section';
import { EmptyState, LoadedPage, Unloaded } from '../components/commons/States';
import { LeaveQuestion } from '../components/forms/FormPage';
import { MuteBanners } from '../components/mutes/MuteBanners';
import { MuteButton } from '../components/mutes/MuteButton';
import { Row } from '../components/primitives/Row';
import { Text } from '../components/primitives/Text';
import { type PlantAlerts, usePlantAlerts } from '../hooks/alerts/usePlantAlerts';
import { type LivePlant, usePlant } from '../hooks/data';
import { useOpenPlant } from '../hooks/plants/useOpenPlant';
import { useIsOffline } from '../hooks/useIsOffline';
import type { RootPageProps } from '../navigation/routes';
import { describeLasting } from '../utils/alertGroups';
import { tw } from '../utils/theme';
import { counted } from '../utils/words';

function Footer({ alerts, focusNote }: { alerts: PlantAlerts; focusNote: boolean }): ReactElement {
  const { form, count, leftOut, paused } = alerts;
  return (
    <>
      <NoteField form={form} autoFocus={focusNote} onSubmitEditing={paused ? undefined : form.submit} />
      {leftOut > 0 && (
        <Text role="status" variant="label" colour="alarm">
          {`Not included: ${counted(leftOut, 'alert')} that opened while you typed`}
        </Text>
      )}
      <Button
        label={count > 1 ? `Acknowledge all ${count}` : 'Acknowledge'}
        largestScale={1.3}
        busy={form.saving}
        disabled={paused}
        onPress={() => paused || form.submit()}
      />
    </>
  );
}

function Rows({ alerts }: { alerts: Alert[] }): ReactElement {
  return (
    <View style={tw`gap-2`}>
      {alerts.map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
    </View>
  );
}

function NoAlerts(): ReactElement {
  return useIsOffline() ? (
    <EmptyState
      icon={CloudOff}
      title="None when last connected"
      message="New ones will show once you are back online."
    />
  ) : (
    <EmptyState icon={CheckCheck} title="Nothing needs attention" message="Earlier alerts are in the Alerts tab." />
  );
}

function AlertsOfPlant({ plant, focusNote }: { plant: LivePlant; focusNote: boolean }): ReactElement {
  const alerts = usePlantAlerts(plant.id);
  const { list, needingAttention, waiting, lasting, count, form } = alerts;
  const lastingText = describeLasting(lasting);
  const openPlant = useOpenPlant();
  return (
    <FooterPage
      title={plant.name}
      action={<IconButton icon={Activity} label="Live values" onPress={() => openPlant(plant.id)} />}
      width="reading"
      footer={count > 0 && <Footer alerts={alerts} focusNote={focusNote} />}
    >
      {!list.data && <Unloaded resource={list} />}
      {list.data?.length === 0 && !lastingText && <NoAlerts />}
      {needingAttention.length > 0 && (
        <View style={tw`gap-2`}>
          <Row style={tw`pb-1`}>
            <CountBadges alerts={needingAttention} />
            <Text variant="caption">Oldest first</Text>
          </Row>
          <Rows alerts={needingAttention} />
        </View>
      )}
      {waiting.length > 0 && (
        <Section title="Waiting to send">
          <Rows alerts={waiting} />
        </Section>
      )}
      {lastingText && (
        <Section title={lastingText}>
          <Rows alerts={lasting} />
        </Section>
      )}
      <MuteBanners plant={plant} />
      <MuteButton plantId={plant.id} />
      <LiveValuesButton plantId={plant.id} />
      <LeaveQuestion when={form.dirty} />
    </FooterPage>
  );
}

/** A plant's alerts in the order that they began, so that the cause of a trip is on top. */
export function PlantAlertsPage({ route: { params } }: RootPageProps<'PlantAlerts'>): ReactElement {
  return (
    <LoadedPage title="Alerts" resource={usePlant(params.plantId)}>
      {(plant) => <AlertsOfPlant plant={plant} focusNote={params.focus === 'note'} />}
    </LoadedPage>
  );
}
