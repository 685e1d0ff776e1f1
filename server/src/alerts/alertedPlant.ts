import type { RuleState } from '@biogas/core';
import type { AlertRow, Flag, MuteRow, PlantRow } from '../db/tables';

interface AlertedParameter {
  alwaysNotify: Flag;
  signal: { ts: number };
}

/** What the ledger needs to know of a plant. The monitor keeps it in memory. */
export interface AlertedPlant {
  row: Pick<PlantRow, 'id' | 'orgId' | 'name'>;
  /** By subject. */
  liveAlerts: Map<string, AlertRow>;
  /** Those in force, and those recent enough to matter to a backlog. */
  mutes: readonly MuteRow[];
  parametersById: ReadonlyMap<string | null, AlertedParameter>;
  rules: ReadonlyMap<string, { state: RuleState }>;
}

/** Whether a live alert's value is back in range, and only waits to resolve. */
export function isRecovering(plant: AlertedPlant, { subjectId }: AlertRow): boolean {
  const state = plant.rules.get(subjectId)?.state;
  return state?.phase === 'alerting' && state.backSince !== null;
}
