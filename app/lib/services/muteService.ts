import { type Mute, type MuteInput, muteSchema } from '@biogas/core';
import { command, request, route } from './apiClient';

export const muteService = {
  start: (plantId: string, data: MuteInput): Promise<Mute> =>
    request(muteSchema, 'POST', route`/plants/${plantId}/mutes`, { data }),
  end: (id: string): Promise<void> => command('DELETE', route`/mutes/${id}`),
};
