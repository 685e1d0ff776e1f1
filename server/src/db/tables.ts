import type {
  AlertKind,
  AlertState,
  Condition,
  EquipmentStatus,
  EquipmentType,
  NotifyLevel,
  ParameterKind,
  Ranges,
  Report,
  ReportFormat,
  ReportType,
  Resolution,
  Role,
  Severity,
} from '@biogas/core';
import type { Kysely } from 'kysely';

// Times are epoch milliseconds. Booleans are 0 or 1 and lists are JSON text, which both engines store alike.
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export interface UserRow {
  id: string;
  email: string;
  name: string;
  passwordHash: string;
  createdAt: number;
  /** That organisation may since have been deleted. */
  removedFromOrgId: string | null;
}

export interface SessionRow {
  /** The hash of the token. */
  id: string;
  userId: string;
  lastUsedAt: number;
  pushToken: string | null;
  pushTokenAt: number | null;
  /** Whether Apple lets this phone's app sound on silent. */
  criticalAlerts: Flag;
}

export interface OrganisationRow {
  id: string;
  name: string;
  timeZone: string;
  createdAt: number;
  deletionRequestedAt: number | null;
}

export interface MemberRow {
  /** The user's id. */
  id: string;
  orgId: string;
  role: Role;
  plantIds: string;
  onCall: Flag;
  alertEmail: string | null;
  notifyLevel: NotifyLevel;
  quietStart: string | null;
  quietEnd: string | null;
  lastQuietStart: string | null;
  lastQuietEnd: string | null;
}

export interface InviteRow {
  id: string;
  orgId: string;
  email: string;
  role: Role;
  plantIds: string;
  codeHash: string;
  issuedBy: string;
  expiresAt: number;
}

export interface PlantRow {
  id: string;
  /** A short key for the readings tables. */
  seq: number;
  orgId: string;
  name: string;
  siteCode: string;
  lat: number | null;
  lng: number | null;
  capacityNm3h: number;
  standardName: string | null;
  purityThresholdPct: number;
  ingestKeyHash: string;
  /** Hides the plant at once, while its data is removed in the background. */
  deletedAt: number | null;
}

export interface EquipmentRow {
  id: string;
  plantId: string;
  name: string;
  type: EquipmentType;
  collectorStatus: EquipmentStatus;
  manualStatus: EquipmentStatus | null;
  note: string | null;
}

export interface ParameterRow extends Ranges {
  id: string;
  plantId: string;
  position: number;
  kind: ParameterKind;
  name: string;
  tag: string;
  /** The channel of its present tag. */
  slot: number;
  /** JSON: a `FormerTag` for each tag that it keeps as history, oldest first. */
  formerTags: string;
  unit: string;
  equipmentId: string | null;
  intervalMin: number | null;
  rangeAlerts: Flag;
  /** The last delay of each range rule, by `fromRange`, for when the rule is made again. */
  keptDelays: string;
  deadband: number | null;
  alwaysNotify: Flag;
}

export interface FormerTag {
  slot: number;
  /** Its readings from this time on are not the parameter's. */
  until: number;
}

/** A tag's number within its plant's reading rows, which it keeps for good. */
export interface ChannelRow {
  plantSeq: number;
  slot: number;
  /** Null for a former tag whose name version 0.1.0 wiped. */
  tag: string | null;
  /** Left off the list of unmapped tags. */
  dismissed: Flag;
}

export interface RuleRow {
  id: string;
  plantId: string;
  parameterId: string;
  ownerId: string | null;
  fromRange: 'optimal' | 'alarm' | null;
  condition: Condition;
  low: number | null;
  high: number | null;
  delayMin: number;
  severity: Severity;
  enabled: Flag;
  createdAt: number;
}

/** Only the ledger writes these. */
export interface AlertRow {
  id: string;
  revision: number;
  orgId: string;
  plantId: string;
  kind: AlertKind;
  /** What may have only one live alert: the rule, the silent parameter, the equipment or the plant. */
  subjectId: string;
  ownerId: string | null;
  ownerName: string | null;
  parameterId: string | null;
  parameterName: string | null;
  unit: string | null;
  condition: Condition | null;
  low: number | null;
  high: number | null;
  /** The channel of the tag whose readings raised it. */
  slot: number | null;
  cause: string | null;
  severity: Severity;
  state: AlertState;
  late: Flag;
  peakValue: number | null;
  startedAt: number;
  /** When the delay ended, by the readings' time. */
  openedAt: number;
  /** The moment of its excursion that first made it known. However a backlog moves its ends, it stays with this. */
  anchorTs: number;
  /** The server's time from which it is news. Null for one that was over before anyone could be told. */
  raisedAt: number | null;
  coveredBy: string | null;
  muted: Flag;
  alwaysNotify: Flag;
  needsAttention: Flag;
  backInRange: Flag;
  ackBy: string | null;
  ackByName: string | null;
  ackAt: number | null;
  ackTappedAt: number | null;
  /** Its parameter's newest reading when it was acknowledged live: what came after, the person had not seen. */
  ackReadingTs: number | null;
  ackNote: string | null;
  resolvedAt: number | null;
  resolution: Resolution | null;
  resolvedBy: string | null;
  resolvedByName: string | null;
  resolveNote: string | null;
}

/** What people have added to an alert's timeline. */
export interface AcknowledgementRow {
  alertId: string;
  position: number;
  type: 'acknowledged' | 'note';
  tappedAt: number | null;
  actionId: string | null;
  at: number;
  byId: string | null;
  byName: string;
  note: string | null;
}

export interface MuteRow {
  id: string;
  plantId: string;
  /** Null for the whole plant. */
  parameterId: string | null;
  parameterName: string | null;
  reason: string;
  byId: string | null;
  byName: string;
  startedAt: number;
  /** Moved up when someone ends it early. */
  until: number;
  /** Set once it has ended, so that setting the server's clock back cannot bring it into force again. */
  isOver: Flag;
  endedById: string | null;
  endedByName: string | null;
}

export interface ReportRow {
  id: string;
  plantId: string;
  /** As the report prints it, whatever the plant is called later. */
  plantName: string;
  type: ReportType;
  periodStart: string;
  periodEnd: string;
  csv: Flag;
  createdBy: string;
  createdAt: number;
  status: Report['status'];
  /** How often its making has begun. */
  attempts: number;
  error: string | null;
  summary: string | null;
}

export interface Tables {
  users: UserRow;
  sessions: SessionRow;
  organisations: OrganisationRow;
  members: MemberRow;
  invites: InviteRow;
  /** `issuedBy` is null for a code from the command line. */
  resetCodes: { userId: string; codeHash: string; issuedBy: string | null; expiresAt: number };
  plants: PlantRow;
  equipment: EquipmentRow;
  parameters: ParameterRow;
  channels: ChannelRow;
  rules: RuleRow;
  alerts: AlertRow;
  acknowledgements: AcknowledgementRow;
  mutes: MuteRow;
  /** What each phone and alert address has been sent of a plant's recent alerts (`notifications/sentLogs.ts`). */
  sentLogs: { plantId: string; logs: string };
  /** Pushes that the service has taken, until their receipts are in. */
  pushTickets: { id: string; sessionId: string; sentAt: number; checkAt: number };
  reports: ReportRow;
  /** A report's file is its parts in order. */
  reportParts: { reportId: string; format: ReportFormat; position: number; data: Uint8Array };
  plantStates: { plantSeq: number; memory: string; signals: Uint8Array };
  /** The signals that do not fit in a plant's state row. */
  signalPages: { plantSeq: number; page: number; data: Uint8Array };
  /** JSON, by rule, for those of a plant that are not idle. */
  ruleStates: { plantSeq: number; states: string };
  readings: { plantSeq: number; ts: number; data: Uint8Array };
  /**
   * Each hour that readings touch. `pending` counts the changes since its summaries were made, and `rangeChanges`
   * those of them that were to ranges alone.
   */
  readingHours: { plantSeq: number; hour: number; pending: number; rangeChanges?: number };
  summaries: { plantSeq: number; slot: number; hour: number; data: Uint8Array };
  /** Late readings that rules have yet to look at. */
  lateSpans: { id: string; plantId: string; parameterIds: string; fromTs: number; toTs: number };
}

/** The pool for reading, or the transaction of a write. */
export type Queries = Kysely<Tables>;
