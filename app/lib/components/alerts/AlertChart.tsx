import { type Alert, brokenBounds, ceilTo, floorTo, HOUR, MINUTE, withUnit } from '@biogas/core';
import type { ReactElement } from 'react';
import { type ParameterInfo, type Resource, useHistory, useNow, useParameters } from '../../hooks/data';
import { useIsOffline } from '../../hooks/useIsOffline';
import { SEVERITIES } from '../../utils/alerts';
import { TimeChart } from '../charts/TimeChart';
import { Banner } from '../commons/Banner';
import { OfflineReason } from '../commons/OfflineReason';
import { Section } from '../commons/Section';
import { LoadingState } from '../commons/States';
import { Text } from '../primitives/Text';

function Readings({ alert, parameter }: { alert: Alert; parameter: ParameterInfo }): ReactElement {
  const startedAt = Date.parse(alert.startedAt);
  const from = floorTo(startedAt - HOUR, MINUTE);
  const to = ceilTo(startedAt + HOUR, MINUTE);
  const history = useHistory({ plantId: alert.plantId, parameterId: parameter.id, from, to });
  const now = useNow();
  if (!history.data) return <Missing resource={history} />;
  const { points, bucketSec } = history.data;
  if (points.length === 0) return <Text colour="moss">There are no usable readings from this time.</Text>;
  const { tone } = SEVERITIES[alert.severity];
  const { low, high } = brokenBounds(alert);
  const limit = low ?? high;
  const { name, unit, intervalMin } = parameter;
  return (
    <TimeChart
      label={`Chart of ${name} around the alert`}
      height={200}
      from={from}
      to={to}
      series={[{ label: name, unit, colour: 'forest', points, bucketSec, intervalMin }]}
      limits={limit === null ? [] : [{ value: limit, label: withUnit(`Limit ${limit}`, unit), tone }]}
      highlight={{ from: startedAt, to: alert.resolvedAt ? Date.parse(alert.resolvedAt) : now + MINUTE, tone }}
    />
  );
}

/** Kept small, so that the timeline stays in view without a chart. */
function Missing({ resource: { error, isLoading, refetch } }: { resource: Resource<unknown> }): ReactElement {
  const offline = useIsOffline();
  if (offline) return <OfflineReason text="The chart will load when you are back online." />;
  if (isLoading || !error) return <LoadingState />;
  return <Banner tone="idle" title={error.message} action={{ label: 'Retry', onPress: refetch }} />;
}

/** The readings for an hour either side of the alert's start, with the limit that it broke. */
export function AlertChart({ alert }: { alert: Alert }): ReactElement | null {
  const parameters = useParameters(alert.plantId);
  // An alert on the whole feed has no parameter of its own, so purity shows where the readings stop.
  const parameter = parameters.data?.find(({ id, kind }) =>
    alert.kind === 'data_loss' || alert.kind === 'values_frozen' ? kind === 'ch4' : id === alert.parameterId,
  );
  if (parameters.data && !parameter) return null;
  return (
    <Section title="An hour either side">
      {parameter ? <Readings alert={alert} parameter={parameter} /> : <Missing resource={parameters} />}
    </Section>
  );
}
