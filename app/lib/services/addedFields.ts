import type {
  Alert,
  Dashboard,
  Equipment,
  History,
  Me,
  Member,
  Organisation,
  Parameter,
  Plant,
  Report,
  AlertRule,
  TimelineEntry,
} from '@biogas/core';

interface Answers {
  alert: Alert;
  timelineEntry: TimelineEntry;
  plant: Plant;
  parameter: Parameter;
  equipment: Equipment;
  dashboard: Dashboard;
  history: History;
  rule: AlertRule;
  report: Report;
  me: Me;
  member: Member;
  organisation: Organisation;
}

/**
 * The fields that the server's answers have gained since the first release. An answer that an earlier
 * app stored lacks them, and these values stand in until the server is heard.
 */
const ADDED_FIELDS: { [Name in keyof Answers]: Partial<Answers[Name]> } = {
  alert: {
    revision: 0,
    ownerName: null,
    raisedAt: null,
    coveredBy: null,
    cause: null,
    muted: false,
    alwaysNotify: false,
    backInRange: false,
    ackTappedAt: null,
    resolvedByName: null,
    resolveNote: null,
  },
  timelineEntry: { tappedAt: null },
  // No responders would warn that nobody can be woken.
  plant: { alertsLast24h: 0, mutes: [], responders: 1, droppedTag: null, frozenSince: null },
  parameter: { deadband: null, alwaysNotify: false },
  equipment: { reportedAt: null },
  dashboard: { efficiencyCoveragePct: 100, efficiencyLacks: [], noVolumeToday: null, noVolumeMonth: null },
  history: {},
  rule: {},
  report: {},
  me: {},
  member: {},
  organisation: {},
};

export function withAddedFields<Stored extends object | null>(name: keyof Answers, stored: Stored): Stored {
  return stored && { ...ADDED_FIELDS[name], ...stored };
}
