import { type Mute, type MuteInput, type Plant } from '@biogas/core';
import { useShallow } from 'zustand/react/shallow';
import { muteService } from '../../services/muteService';
import { keys } from '../../stores/cache/queryClient';
import { useClockStore } from '../../stores/live/clockStore';
import { type Change, useChange } from './resource';

/** Each leaves the list when its time is up, offline too. The whole plant's comes first, since it covers the others. */
export function useMutesInForce({ mutes }: Pick<Plant, 'mutes'>): Mute[] {
  return useClockStore(
    useShallow(({ now }) =>
      mutes
        .filter(({ until }) => Date.parse(until) > now)
        .sort((a, b) => Number(!!a.parameterId) - Number(!!b.parameterId)),
    ),
  );
}

export function useStartMute(plantId: string): Change<MuteInput, Mute> {
  return useChange((input) => muteService.start(plantId, input), [keys.plants, keys.alerts]);
}

export function useEndMute(): Change<string> {
  return useChange(muteService.end, [keys.plants, keys.alerts]);
}
