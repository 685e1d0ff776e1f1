import type { AlertDetail, Dashboard, Parameter, Plant } from '@biogas/core';
import { USERS } from './users';

let lastId = 0;

export function newId() {
  return `00000000-0000-4000-8000-1${String(++lastId).padStart(11, '0')}`;
}

export function buildPlant(fields: Partial<Plant> = {}): Plant {
  return {
    id: newId(),
    orgId: USERS.admin.organisation.id,
    name: 'Northfield',
    siteCode: 'BM-01',
    lat: null,
    lng: null,
    capacityNm3h: 700,
    standardName: null,
    purityThresholdPct: 96,
    status: 'offline',
    lastReadingAt: null,
    purity: null,
    purityParameter: null,
    openAlerts: 0,
    alertsLast24h: 0,
    mutes: [],
    responders: 1,
    frozenSince: null,
    lastContactAt: null,
    lastRefusal: null,
    droppedTag: null,
    ...fields,
  };
}

/** Product methane, optimal from 96 and in alarm below 94. */
export function buildParameter(plantId: string, fields: Partial<Parameter> = {}): Parameter {
  return {
    id: newId(),
    plantId,
    kind: 'ch4',
    name: 'Methane',
    tag: 'AT101_CH4',
    unit: '%',
    optMin: 96,
    optMax: 100,
    alarmMin: 94,
    alarmMax: 100,
    equipmentId: null,
    intervalMin: null,
    rangeAlerts: true,
    deadband: null,
    alwaysNotify: false,
    watched: true,
    latest: null,
    ...fields,
  };
}

/** An open warning: 95.5 is below 96. */
export function buildAlert(plant: Plant, parameter: Parameter, startedAt: string, fields = {}): AlertDetail {
  return {
    id: newId(),
    revision: 1,
    kind: 'threshold',
    plantId: plant.id,
    plantName: plant.name,
    ruleId: newId(),
    ownerId: null,
    ownerName: null,
    parameterId: parameter.id,
    parameterName: parameter.name,
    unit: parameter.unit,
    condition: 'below',
    low: 96,
    high: null,
    cause: null,
    severity: 'warning',
    state: 'open',
    startedAt,
    peakValue: 95.5,
    late: false,
    raisedAt: startedAt,
    coveredBy: null,
    muted: false,
    alwaysNotify: false,
    needsAttention: true,
    backInRange: false,
    ackBy: null,
    ackByName: null,
    ackAt: null,
    ackTappedAt: null,
    ackNote: null,
    resolvedAt: null,
    resolution: null,
    resolvedByName: null,
    resolveNote: null,
    delayMin: 0,
    timeline: [{ type: 'opened', at: startedAt, tappedAt: null, byName: null, note: null }],
    ...fields,
  };
}

export const DASHBOARD_FIGURES: Partial<Dashboard> = {
  efficiencyPct: 98.8,
  efficiencyCoveragePct: 100,
  efficiencyLacks: [],
  noVolumeToday: null,
  noVolumeMonth: null,
  checkSensors: false,
  producedTodayNm3: 5600,
  todayCoveragePct: 100,
  producedMonthNm3: 32_480,
  monthCoveragePct: 100,
  producedPeriodNm3: 13_440,
  periodCoveragePct: 100,
  meanPurity: 97.2,
};
