import {
  type CollectorMessage,
  type CollectorReading,
  type CollectorRequest,
  type IngestResult,
  LIMITS,
  matchKey,
  supersedes,
  usableValue,
} from '@biogas/core';
import { MAX_SLOT } from '../readings/rowFormat';
import { emptySignal, hasOwnReading, toLatest } from '../readings/signal';
import { invalidateSummaries } from '../readings/summariser';
import type { Commit } from './commit';
import { extendSpans, type LateSpan, toSpanRow } from './lateSpans';
import { addChannel, type Channel, type PlantState, type WatchedParameter } from './plantState';
import { takesOver, unmappedRoom } from './retagging';
import { evaluateRules } from './thresholds';

/** Applies one collector request to its plant: stores each reading, moves tiles and runs rules. */
class Intake {
  accepted = 0;
  duplicates = 0;
  readonly unmapped = new Set<string>();
  /** By slot. */
  readonly movedTiles: WatchedParameter[] = [];
  readonly late: LateSpan[] = [];
  /** By slot: the first readings of tags, where this request brought them. */
  readonly starts = new Map<number, number>();
  private unmappedRoom: number | undefined;

  constructor(
    private readonly commit: Commit,
    private readonly plant: PlantState,
    private readonly warnings: Set<string>,
  ) {}

  takeReadings({ ts, readings }: CollectorMessage): void {
    const entries = this.commit.rows.entriesAt(this.plant.cursor, ts);
    const taken: boolean[] = [];
    for (const { slot } of entries) taken[slot] = true;
    for (const reading of readings) {
      const channel = this.channelOf(reading.tag);
      if (!channel?.parameter) this.unmapped.add(channel?.tag ?? reading.tag);
      if (!channel) continue;
      if (taken[channel.slot]) {
        if (channel.parameter) this.duplicates += 1;
        continue;
      }
      taken[channel.slot] = true;
      entries.push({ slot: channel.slot, value: reading.value, quality: reading.quality });
      if (channel.parameter) this.accepted += 1;
      this.moveSignal(channel, ts, reading);
    }
  }

  takeEquipment({ ts, equipment }: CollectorMessage): void {
    const { commit, plant } = this;
    for (const { name, status } of equipment) {
      const item = plant.equipment.get(matchKey(name));
      if (!item)
        this.warnings.add(`The plant has no equipment named ${JSON.stringify(name.slice(0, LIMITS.nameLength))}`);
      if (!item || !supersedes(ts, plant.memory.equipmentTs[item.id] ?? -Infinity, commit.now)) continue;
      plant.memory.equipmentTs[item.id] = ts;
      if (item.collectorStatus === status) continue;
      item.collectorStatus = status;
      commit.equipmentStatuses.set(item.id, status);
      commit.announceChange(plant.row.id, 'equipment');
    }
  }

  private moveSignal({ slot, signal, parameter }: Channel, ts: number, reading: CollectorReading): void {
    const { commit, plant } = this;
    const usable = usableValue(reading);
    if (ts < signal.firstTs || !hasOwnReading(signal)) {
      // A value that was lent by a former tag gives way, even to an older one.
      if (!hasOwnReading(signal)) Object.assign(signal, emptySignal());
      signal.firstTs = ts;
      this.starts.set(slot, ts);
    }
    const isNewest = supersedes(ts, signal.ts, commit.now);
    if (isNewest) {
      signal.ts = ts;
      signal.value = reading.value;
      signal.quality = reading.quality;
    }
    if (usable !== null && supersedes(ts, signal.usableTs, commit.now)) {
      signal.usableTs = ts;
      signal.usableValue = usable;
      signal.usableArrivedAt = commit.now;
    }
    if (!parameter) return;

    if (isNewest) {
      this.movedTiles[parameter.slot] = parameter;
      evaluateRules(commit, plant, parameter, usable);
    }
    const isLate = !isNewest || ts < plant.memory.timersRanUntil;
    if (isLate && parameter.rules.length > 0) extendSpans(this.late, ts, ts).parameterIds.add(parameter.id);
  }

  /** Gives a new tag a channel while there is room, so that mapping it later finds its history. */
  private channelOf(tag: string): Channel | undefined {
    const { commit, plant } = this;
    const known = plant.channelsByTag.get(tag) ?? plant.channelsByTag.get(matchKey(tag));
    if (known) return known;

    this.unmappedRoom ??= unmappedRoom(plant);
    const slot = plant.channels.length;
    if (this.unmappedRoom <= 0 || slot > MAX_SLOT) {
      this.warnings.add(
        `Readings of some unknown tags were dropped: a plant keeps ${LIMITS.unmappedTagsPerPlant} such tags`,
      );
      if (plant.memory.droppedTag === null) commit.announceChange(plant.row.id, 'collector');
      plant.memory.droppedTag ??= tag;
      return undefined;
    }
    this.unmappedRoom -= 1;
    const channel: Channel = { slot, tag, dismissed: false, parameter: undefined, signal: emptySignal() };
    addChannel(plant, channel);
    commit.channels.push({ plantSeq: plant.row.seq, slot, tag, dismissed: 0 });
    commit.announceChange(plant.row.id, 'collector');
    return channel;
  }
}

// Clients hear of a run of refusals once in this time, not once for each request.
const REFUSAL_NOTICE_MS = 10_000;

export function noteContact(commit: Commit, { memory, row }: PlantState, refusalReason: string | undefined): void {
  memory.lastContactAt = commit.now;
  if (refusalReason === undefined) return;
  const period = (at: number): number => Math.floor(at / REFUSAL_NOTICE_MS);
  if (!memory.refusal || period(memory.refusal.at) !== period(commit.now)) commit.announceChange(row.id, 'collector');
  memory.refusal = { at: commit.now, reason: refusalReason };
}

export async function takeRequest(commit: Commit, plant: PlantState, request: CollectorRequest): Promise<IngestResult> {
  const { messages, rejected, warnings } = request;
  const plantId = plant.row.id;
  await commit.rows.prepare(
    plant.cursor,
    messages.map(({ ts }) => ts),
  );
  const intake = new Intake(commit, plant, warnings);
  for (const message of messages) {
    intake.takeReadings(message);
    intake.takeEquipment(message);
  }

  // From there on a former tag's readings no longer count, also in hours that this request did not touch.
  const takeovers = [...intake.starts].flatMap(([slot, ts]) => (takesOver(plant, slot) ? ts : []));
  if (takeovers.length > 0) await invalidateSummaries(commit.trx, plant.row.seq, Math.min(...takeovers));

  const movedTiles = intake.movedTiles.filter(Boolean);
  for (const { id, signal } of movedTiles) {
    const { ts, value, quality } = toLatest(signal);
    commit.messages.push({ type: 'reading', plantId, parameterId: id, ts, value, quality });
  }
  if (intake.accepted > movedTiles.length) commit.announceChange(plantId, 'backlog');
  for (const span of intake.late) commit.lateSpans.push(toSpanRow(plantId, span));
  const refused = rejected[0];
  noteContact(commit, plant, refused?.tag ? `${refused.tag}: ${refused.reason}` : refused?.reason);

  return {
    accepted: intake.accepted,
    duplicates: intake.duplicates,
    unmapped: [...intake.unmapped].slice(0, LIMITS.ingestListEntries),
    rejected,
    warnings: [...warnings].slice(0, LIMITS.ingestListEntries),
  };
}
