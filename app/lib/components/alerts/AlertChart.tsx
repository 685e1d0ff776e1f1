import { type Alert, brokenBounds, ceilTo, floorTo, HOUR, MINUTE, withUnit } from '@biogas/core';
import type { ReactElement } from 'react';
import { type ParameterInfo, useHistory, useNow } from '../../hooks/data';
import { SEVERITIES } from '../../utils/alerts';
import { TimeChart } from '../charts/TimeChart';
import { Section } from '../commons/Section';
import { Loaded } from '../commons/States';
import { Text } from '../primitives/Text';

/** The parameter for an hour either side of the alert's start, with the limit that it broke. */
export function AlertChart({ alert, parameter }: { alert: Alert; parameter: ParameterInfo }): ReactElement {
  const startedAt = Date.parse(alert.startedAt);
  const from = floorTo(startedAt - HOUR, MINUTE);
  const to = ceilTo(startedAt + HOUR, MINUTE);
  const history = useHistory({ plantId: alert.plantId, parameterId: parameter.id, from, to });
  const now = useNow();
  const { tone } = SEVERITIES[alert.severity];
  const { low, high } = brokenBounds(alert);
  const limit = low ?? high;
  const { name, unit, intervalMin } = parameter;
  return (
    <Section title="An hour either side" caption="The shaded part is the alert.">
      <Loaded resource={history}>
        {({ points, bucketSec }) =>
          points.length === 0 ? (
            <Text colour="moss">There are no usable readings from this time.</Text>
          ) : (
            <TimeChart
              label={`Chart of ${name} around the alert`}
              height={200}
              from={from}
              to={to}
              series={[{ label: name, unit, colour: 'forest', points, bucketSec, intervalMin }]}
              limits={limit === null ? [] : [{ value: limit, label: withUnit(`Limit ${limit}`, unit), tone }]}
              highlight={{ from: startedAt, to: alert.resolvedAt ? Date.parse(alert.resolvedAt) : now + MINUTE, tone }}
            />
          )
        }
      </Loaded>
    </Section>
  );
}
