import type { PlantStatus, Span } from '@biogas/core';

/** What the monitor remembers of a plant. It is stored as JSON with every commit that touches the plant. */
export interface PlantMemory {
  /** The status that clients were last told. */
  status: PlantStatus;
  lastReadingAt: number | null;
  lastContactAt: number | null;
  refusal: { at: number; reason: string } | null;
  /** An unknown tag that there was no room for, until there is. */
  droppedTag: string | null;
  /** Has been online or stale since its last data-loss alert, so going offline raises one. */
  lossArmed: boolean;
  /** When it went offline, if it has not been online since. A backlog that trickles in leaves this as it is. */
  lostAt: number | null;
  recoveredAt: number | null;
  staleSince: number | null;
  /** The first of the requests, in a row, that brought only refused or late readings. */
  unusableSince: number | null;
  /** Set while values are repeated: when one last changed, and how much of the time since the plant's data covers. */
  steady: { since: number; forMs: number } | null;
  /** Set once that has had its alert. */
  frozenSince: number | null;
  /** The latest moment at which a rule's timer has ended, by its parameter's clock. */
  timersRanUntil: number;
  /** When a reading from a backlog last arrived. */
  backlogAt: number;
  /** The last time in which readings were stored under stamps from two clocks, and so not in their true order. */
  mixedClocks: Span | null;
  /** Parameters whose present silence has had its alert. */
  silentParameterIds: string[];
  /** When each item's collector status dates from. */
  equipmentTs: Record<string, number>;
  /** How far the stamp of that report led the server, for those that did. */
  equipmentLeads: Record<string, number | undefined>;
  /** Items whose present fault has had its alert. */
  faultyEquipmentIds: string[];
  unknownEquipment: { name: string; at: number }[];
}

/** A field that was not stored has its starting value. */
export function readMemory(json: string | null | undefined): PlantMemory {
  return {
    status: 'offline',
    lastReadingAt: null,
    lastContactAt: null,
    refusal: null,
    droppedTag: null,
    lossArmed: false,
    lostAt: null,
    recoveredAt: null,
    staleSince: null,
    unusableSince: null,
    steady: null,
    frozenSince: null,
    timersRanUntil: 0,
    backlogAt: 0,
    mixedClocks: null,
    silentParameterIds: [],
    equipmentTs: {},
    equipmentLeads: {},
    faultyEquipmentIds: [],
    unknownEquipment: [],
    ...(JSON.parse(json ?? '{}') as Partial<PlantMemory>),
  };
}

/** Leaves out the nulls, zeros and empty lists, which are most of it, since every commit writes this. */
export function writeMemory(memory: PlantMemory): string {
  const set: Record<string, unknown> = {};
  for (const field in memory) {
    const value = memory[field as keyof PlantMemory];
    if (value !== null && value !== 0 && !(Array.isArray(value) && value.length === 0)) set[field] = value;
  }
  return JSON.stringify(set);
}
