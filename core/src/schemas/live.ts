import { z } from 'zod';
import { LIMITS } from '../limits';
import { SECOND } from '../time';
import type { Alert, AlertState } from './alerts';
import type { Latest } from './parameters';
import type { PlantStatus } from './plants';

export const HEARTBEAT_MS = 15 * SECOND;

export const CLOSE_CODES = {
  badMessage: 4400,
  signedOut: 4401,
  tooSlow: 4408,
  tooManySockets: 4429,
} as const;

export const subscribeSchema = z.object({
  type: z.literal('subscribe'),
  plantIds: z.array(z.string()).max(LIMITS.plantsPerOrganisation),
  /** Those of the plants whose every reading is wanted; without it, all. Of the rest come only purity and age. */
  valuesFor: z.array(z.string()).max(LIMITS.plantsPerOrganisation).optional(),
  /** Whether a plant's messages may come several at a time, as a list. */
  lists: z.boolean().optional(),
});
export type SubscribeMessage = z.infer<typeof subscribeSchema>;

export type AlertChange = 'opened' | 'acknowledged' | 'resolved' | 'updated';

/**
 * What a `changed` message asks the client to refetch.
 * - `plant`: the plant, its parameters, rules, equipment, unmapped tags and alerts
 * - `equipment`, `reports`: those of the plant
 * - `collector`: the plant's last refusal and unmapped tags
 * - `backlog`: the plant's sparklines and dashboard, since readings came that the socket did not carry
 * - `organisation`: the account, members and list of plants; `plantId` is null
 */
export type ChangeTopic = 'plant' | 'equipment' | 'collector' | 'backlog' | 'reports' | 'organisation';

export type LiveMessage =
  | { type: 'heartbeat'; ts: string }
  | { type: 'subscribed'; plantIds: string[]; valuesFor?: string[] }
  | ({ type: 'reading'; plantId: string; parameterId: string } & Latest)
  | { type: 'status'; plantId: string; status: PlantStatus; lastReadingAt: string | null }
  // `ts` is the server's time, against which `raisedAt` says whether the alert is being held back.
  | {
      type: 'alert';
      ts: string;
      plantId: string;
      alertId: string;
      state: AlertState;
      change: AlertChange;
      alert: Alert;
    }
  | { type: 'changed'; plantId: string | null; topic: ChangeTopic };

/** What the followers of one plant are sent. */
export type PlantMessage = Extract<LiveMessage, { plantId: unknown }> & { plantId: string };
