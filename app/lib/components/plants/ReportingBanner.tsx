import { SECOND, STALE_AFTER_MS } from '@biogas/core';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type LivePlant, useConnection, useLastReadingAt, useNow } from '../../hooks/data';
import { formatAge, formatMoment } from '../../utils/dates';
import { tw } from '../../utils/theme';
import { Banner } from '../commons/Banner';
import { statusLabel, statusTone } from './PlantStatusBadge';

function NotReporting({
  plant,
  now,
  refusal,
}: {
  plant: LivePlant;
  now: number;
  refusal: string | null;
}): ReactElement {
  const lastReadingAt = useLastReadingAt(plant.id);
  const contactAt = Date.parse(plant.lastContactAt ?? '');
  const isInTouch = now - contactAt < STALE_AFTER_MS && contactAt - (lastReadingAt ?? 0) >= STALE_AFTER_MS;
  const lines = [
    lastReadingAt !== null && `${statusLabel(plant)}: the last reading was ${formatAge(lastReadingAt, now)}.`,
    plant.lastContactAt
      ? `The collector last made contact ${formatAge(plant.lastContactAt, now)}.`
      : 'The collector has not made contact.',
    isInTouch &&
      plant.lastRefusal?.at !== plant.lastContactAt &&
      'It sends nothing current: check its clock, and that its tags match the parameters.',
    refusal,
  ];
  return (
    <Banner
      tone={statusTone(plant)}
      icon={Unplug}
      title={plant.hasReported ? 'This plant is not reporting' : 'This plant has not reported yet'}
    >
      {lines.filter(Boolean).join('\n')}
    </Banner>
  );
}

/** Out of touch, the app knows only how things stood. */
function WasNotReporting({ plant, at, now }: { plant: LivePlant; at: number; now: number }): ReactElement {
  const lastReadingAt = useLastReadingAt(plant.id);
  const before =
    lastReadingAt === null
      ? 'It had not reported yet'
      : `Its last reading was from ${formatMoment(lastReadingAt, now)}`;
  return (
    <Banner tone="idle" icon={Unplug} title={`This plant was ${plant.status} at ${formatMoment(at, now)}`}>
      {`${before}. The app has heard nothing since.`}
    </Banner>
  );
}

/** Why a plant has no current values, or what of its collector's was lately refused. */
export function ReportingBanner({ plant }: { plant: LivePlant }): ReactElement | null {
  const now = useNow(SECOND);
  const { lastRefusal, status, statusKnown, frozenSince } = plant;
  const refusal = lastRefusal && `Refused ${formatAge(lastRefusal.at, now)}: ${lastRefusal.reason}`;
  const { offlineSince } = useConnection();
  const silent = status !== 'online' && (statusKnown || offlineSince !== null);
  const refusedLately = lastRefusal !== null && now - Date.parse(lastRefusal.at) < STALE_AFTER_MS;
  if (!silent && !frozenSince && !refusedLately) return null;
  return (
    <View style={tw`pb-2.5`}>
      {silent && offlineSince !== null ? (
        <WasNotReporting plant={plant} at={offlineSince} now={now} />
      ) : silent ? (
        <NotReporting plant={plant} now={now} refusal={refusal} />
      ) : frozenSince ? (
        <Banner
          tone={statusTone(plant)}
          icon={Snowflake}
          title={`This plant’s values ${statusKnown ? 'are' : 'were'} frozen`}
        >
          {`The collector has sent the same values since ${formatMoment(frozenSince, now)}, so none is live. Check its link to the plant’s controller.`}
        </Banner>
      ) : (
        <Banner tone="idle" title="Some of the collector’s data was refused">
          {refusal}
        </Banner>
      )}
    </View>
  );
}
