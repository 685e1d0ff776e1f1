import BellOff from 'lucide-react-native/icons/bell-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type LivePlant, useActiveAlerts, useMe, useMutesInForce, useNow } from '../../hooks/data';
import { howToGetCover } from '../../utils/members';
import { describeMute } from '../../utils/mutes';
import { tw } from '../../utils/theme';
import { Note } from '../commons/Note';

const MOST_MUTES = 2;

/** The foot of a plant's card: what its values and alerts do not show. */
export function PlantNotes({ plant }: { plant: LivePlant }): ReactElement | null {
  const me = useMe();
  const now = useNow();
  const mutes = useMutesInForce(plant);
  const faulty = useActiveAlerts({ plantId: plant.id }).filter(
    ({ kind, state }) => kind === 'equipment_fault' && state !== 'resolved',
  );
  const notes = [
    faulty.length > 0 && (
      <Note
        key="faults"
        icon={Wrench}
        colour="warn"
        title={`Equipment fault: ${faulty.map(({ parameterName }) => parameterName).join(', ')}`}
      />
    ),
    ...mutes
      .slice(0, MOST_MUTES)
      .map((mute) => <Note key={mute.id} icon={BellOff} colour="slate" {...describeMute(mute, now)} />),
    mutes.length > MOST_MUTES && (
      <Note key="more" icon={BellOff} colour="slate" title={`${mutes.length - MOST_MUTES} more muted`} />
    ),
    plant.responders === 0 && me && (
      <Note
        key="cover"
        icon={PhoneOff}
        colour="warn"
        title="Nobody on call would be woken"
        detail={howToGetCover(me)}
      />
    ),
  ].filter(Boolean);
  return notes.length > 0 ? <View style={tw`gap-1.5 border-t border-chalk pt-2`}>{notes}</View> : null;
}
