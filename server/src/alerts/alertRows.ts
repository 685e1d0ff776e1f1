import { randomUUID } from 'node:crypto';
import { type Alert, toIso } from '@biogas/core';
import type { AlertRow, ParameterRow, PlantRow, RuleRow } from '../db/tables';

export type AlertOpening = Pick<AlertRow, 'kind' | 'subjectId' | 'severity' | 'startedAt' | 'openedAt'> &
  Partial<AlertRow>;

const BLANK: Omit<AlertRow, 'id' | 'orgId' | 'plantId' | 'kind' | 'subjectId' | 'severity' | 'startedAt' | 'openedAt'> =
  {
    revision: 0,
    anchorTs: 0,
    ownerId: null,
    ownerName: null,
    parameterId: null,
    parameterName: null,
    unit: null,
    condition: null,
    low: null,
    high: null,
    slot: null,
    cause: null,
    state: 'open',
    late: 0,
    peakValue: null,
    raisedAt: null,
    coveredBy: null,
    muted: 0,
    alwaysNotify: 0,
    needsAttention: 0,
    backInRange: 0,
    ackBy: null,
    ackByName: null,
    ackAt: null,
    ackTappedAt: null,
    ackReadingTs: null,
    ackNote: null,
    resolvedAt: null,
    resolution: null,
    resolvedBy: null,
    resolvedByName: null,
    resolveNote: null,
  };

export const ALERT_COLUMNS_BUT_ID = [
  ...(['orgId', 'plantId', 'kind', 'subjectId', 'severity', 'startedAt', 'openedAt'] as const),
  ...(Object.keys(BLANK) as (keyof typeof BLANK)[]),
];

export function newAlertRow(plant: Pick<PlantRow, 'id' | 'orgId'>, opening: AlertOpening): AlertRow {
  return { id: randomUUID(), orgId: plant.orgId, plantId: plant.id, ...BLANK, anchorTs: opening.openedAt, ...opening };
}

type NamedParameter = Pick<ParameterRow, 'id' | 'name' | 'unit' | 'slot'>;

/** What an alert copies from its parameter. */
export function ofParameter({
  id,
  name,
  unit,
}: NamedParameter): Pick<AlertRow, 'parameterId' | 'parameterName' | 'unit'> {
  return { parameterId: id, parameterName: name, unit };
}

/** What an alert copies from its rule. */
export function ofRule(parameter: NamedParameter, rule: RuleRow): Omit<AlertOpening, 'startedAt' | 'openedAt'> {
  const { id: subjectId, ownerId, condition, low, high, severity } = rule;
  return {
    kind: 'threshold',
    slot: parameter.slot,
    subjectId,
    ownerId,
    condition,
    low,
    high,
    severity,
    ...ofParameter(parameter),
  };
}

// Field by field, since a storm makes thousands and copying the rest of a row is several times slower.
export function toAlert(row: AlertRow, plantName: string): Alert {
  const { id, revision, kind, plantId, severity, state, cause, coveredBy, ownerId, ownerName } = row;
  const { parameterId, parameterName, unit, condition, low, high, peakValue } = row;
  const { ackBy, ackByName, ackNote, resolution, resolvedByName, resolveNote } = row;
  return {
    id,
    revision,
    kind,
    plantId,
    plantName,
    ruleId: kind === 'threshold' ? row.subjectId : null,
    ownerId,
    ownerName,
    parameterId,
    parameterName,
    unit,
    condition,
    low,
    high,
    cause,
    severity,
    state,
    startedAt: toIso(row.startedAt),
    peakValue,
    late: row.late === 1,
    raisedAt: toIso(row.raisedAt),
    coveredBy,
    muted: row.muted === 1,
    alwaysNotify: row.alwaysNotify === 1,
    needsAttention: row.needsAttention === 1,
    backInRange: row.backInRange === 1,
    ackBy,
    ackByName,
    ackAt: toIso(row.ackAt),
    ackTappedAt: toIso(row.ackTappedAt),
    ackNote,
    resolvedAt: toIso(row.resolvedAt),
    resolution,
    resolvedByName,
    resolveNote,
  };
}
