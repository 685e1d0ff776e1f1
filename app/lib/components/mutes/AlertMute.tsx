import type { Alert } from '@biogas/core';
import type { ReactElement } from 'react';
import { usePlants } from '../../hooks/data';
import { MuteBanners } from './MuteBanners';
import { MuteButton } from './MuteButton';

/** The mutes that keep an alert quiet, or else a way to start one. */
export function AlertMute({ alert }: { alert: Alert }): ReactElement | null {
  const { plantId, parameterId, alwaysNotify } = alert;
  const plant = usePlants().data?.find(({ id }) => id === plantId);
  if (!plant || alwaysNotify) return null;
  const mutes = plant.mutes.filter((mute) => mute.parameterId === null || mute.parameterId === parameterId);
  return mutes.length > 0 ? (
    <MuteBanners plant={{ mutes }} />
  ) : (
    <MuteButton plantId={plantId} parameterId={parameterId} />
  );
}
