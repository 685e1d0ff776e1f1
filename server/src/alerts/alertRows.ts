import { randomUUID } from 'node:crypto';
import type { AlertRow, ParameterRow, PlantRow, RuleRow } from '../db/tables';

export type AlertOpening = Pick<AlertRow, 'kind' | 'subjectId' | 'severity' | 'startedAt' | 'openedAt'> &
  Partial<AlertRow>;

export function newAlertRow(plant: Pick<PlantRow, 'id' | 'orgId'>, opening: AlertOpening): AlertRow {
  return {
    id: randomUUID(),
    orgId: plant.orgId,
    plantId: plant.id,
    ownerId: null,
    parameterId: null,
    parameterName: null,
    unit: null,
    condition: null,
    low: null,
    high: null,
    state: 'open',
    late: 0,
    peakValue: null,
    ackBy: null,
    ackByName: null,
    ackAt: null,
    ackNote: null,
    resolvedAt: null,
    resolution: null,
    resolvedBy: null,
    resolvedByName: null,
    ...opening,
  };
}

export function thresholdOpening(
  parameter: ParameterRow,
  rule: RuleRow,
  { at, startedAt, peak }: { at: number; startedAt: number; peak: number },
): AlertOpening {
  return {
    kind: 'threshold',
    subjectId: rule.id,
    ownerId: rule.ownerId,
    parameterId: parameter.id,
    parameterName: parameter.name,
    unit: parameter.unit,
    condition: rule.condition,
    low: rule.low,
    high: rule.high,
    severity: rule.severity,
    peakValue: peak,
    startedAt,
    openedAt: at,
  };
}
