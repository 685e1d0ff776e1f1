import type { Mute, Plant } from '@biogas/core';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCan, useEndMute, useMutesInForce, useNow } from '../../hooks/data';
import { noticeOutcome } from '../../hooks/noticeOutcome';
import { useIsOffline } from '../../hooks/useIsOffline';
import { describeMute } from '../../utils/mutes';
import { tw } from '../../utils/theme';
import { Button } from '../commons/Button';
import { Note } from '../commons/Note';
import { Row } from '../primitives/Row';

function MuteBanner({ mute }: { mute: Mute }): ReactElement {
  const ending = useEndMute();
  const offline = useIsOffline();
  const mayEnd = useCan('operate');
  return (
    <Row role="status" style={tw`rounded-control border border-idle bg-idle-soft px-3 py-2`}>
      <View style={tw`flex-1`}>
        <Note icon={BellOff} colour="slate" {...describeMute(mute, useNow())} />
      </View>
      {mayEnd && (
        <Button
          compact
          variant="outline"
          label="End"
          spokenLabel={`End the mute of ${mute.parameterName ?? 'the whole plant'}`}
          largestScale={1.3}
          busy={ending.isPending}
          disabled={offline}
          onPress={() => noticeOutcome(ending.mutateAsync(mute.id), 'Mute ended')}
        />
      )}
    </Row>
  );
}

export function MuteBanners({ plant }: { plant: Pick<Plant, 'mutes'> }): ReactElement | null {
  const mutes = useMutesInForce(plant);
  if (mutes.length === 0) return null;
  return (
    <View style={tw`gap-2 pb-2.5`}>
      {mutes.map((mute) => (
        <MuteBanner key={mute.id} mute={mute} />
      ))}
    </View>
  );
}
