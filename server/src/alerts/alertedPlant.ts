import { isStillOut, type RuleState } from '@biogas/core';
import type { AlertRow, Flag, MuteRow, PlantRow } from '../db/tables';
import { parameterClock, type Signal } from '../readings/signal';

interface AlertedParameter {
  alwaysNotify: Flag;
  signal: Signal;
}

/** What the ledger needs to know of a plant. The monitor keeps it in memory. */
export interface AlertedPlant {
  row: Pick<PlantRow, 'id' | 'orgId' | 'name'>;
  /** By subject. */
  liveAlerts: Map<string, AlertRow>;
  /** Whoever changes an alert, a rule's state or what is muted clears it. Most commits do none of that. */
  isReviewed: boolean;
  /** Those in force, and those recent enough to matter to a backlog. */
  mutes: readonly MuteRow[];
  parametersById: ReadonlyMap<string | null, AlertedParameter>;
  rules: ReadonlyMap<string, { state: RuleState }>;
}

/** Whether a live alert's value no longer breaks its limit. */
export function isRecovering(plant: AlertedPlant, { subjectId }: AlertRow): boolean {
  const state = plant.rules.get(subjectId)?.state;
  return state?.phase === 'alerting' && !isStillOut(state);
}

/** The time of the newest reading that someone who looked `agoMs` ago can have seen. Null but for a rule's live alert. */
export function newestSeen(plant: AlertedPlant, alert: AlertRow, agoMs: number, now: number): number | null {
  const signal = plant.parametersById.get(alert.parameterId)?.signal;
  if (!signal || alert.kind !== 'threshold' || alert.resolvedAt !== null) return null;
  return Math.max(alert.startedAt, Math.min(signal.ts, parameterClock(signal, now) - agoMs));
}
