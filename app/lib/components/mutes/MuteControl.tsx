import type { ReactElement } from 'react';
import { usePlants } from '../../hooks/data';
import { MuteBanners } from './MuteBanners';
import { MuteButton } from './MuteButton';

interface Props {
  plantId: string;
  /** Null for an alert that is the plant's own, such as data loss. */
  parameterId: string | null;
  alwaysNotify: boolean;
}

/** For one parameter or alert: the mutes that keep it quiet, or else a way to start one. */
export function MuteControl({ plantId, parameterId, alwaysNotify }: Props): ReactElement | null {
  const plant = usePlants().data?.find(({ id }) => id === plantId);
  if (!plant || alwaysNotify) return null;
  const mutes = plant.mutes.filter((mute) => mute.parameterId === null || mute.parameterId === parameterId);
  return mutes.length > 0 ? (
    <MuteBanners plant={{ mutes }} />
  ) : (
    <MuteButton plantId={plantId} parameterId={parameterId} />
  );
}
