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
    ...ofParameter(parameter),
    kind: 'threshold',
    slot: parameter.slot,
    subjectId,
    ownerId,
    condition,
    low,
    high,
    severity,
  };
}

export function toAlert(row: AlertRow, plantName: string): Alert {
  const { orgId, subjectId, openedAt, anchorTs, slot, resolvedBy, ackReadingTs, ...shown } = row;
  return {
    ...shown,
    plantName,
    ruleId: row.kind === 'threshold' ? subjectId : null,
    late: row.late === 1,
    muted: row.muted === 1,
    alwaysNotify: row.alwaysNotify === 1,
    needsAttention: row.needsAttention === 1,
    startedAt: toIso(row.startedAt),
    raisedAt: toIso(row.raisedAt),
    ackAt: toIso(row.ackAt),
    ackTappedAt: toIso(row.ackTappedAt),
    resolvedAt: toIso(row.resolvedAt),
  };
}
