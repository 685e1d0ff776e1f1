import type { pushTokenSchema } from '@biogas/core';
import type { z } from 'zod';
import { command, commandThatMayLag } from './apiClient';

export const pushService = {
  register: (data: z.input<typeof pushTokenSchema>): Promise<void> => command('PUT', '/me/push-token', { data }),
  unregister: (): Promise<void> => command('DELETE', '/me/push-token'),
  /** Gives whether Apple or Google has confirmed taking it. */
  sendTest: (): Promise<boolean> => commandThatMayLag('POST', '/me/test-notification'),
};
