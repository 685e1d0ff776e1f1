import {
  type CollectorMessage,
  type CollectorReading,
  type CollectorRequest,
  isAhead,
  leadOver,
  LIMITS,
  matchKey,
  qualityOf,
  rejectReading,
  toIso,
  usableValue,
} from '@biogas/core';
import { MAX_SLOT, type RowEntry } from '../readings/rowFormat';
import { emptySignal, hasOwnReading, markUsable } from '../readings/signal';
import { noteMixedClocks } from './clockSetBack';
import type { Commit } from './commit';
import { noteValues } from './frozen';
import { extendSpans, type LateSpan } from './lateSpans';
import { addChannel, type Channel, type PlantState, type WatchedParameter } from './plantState';
import { unmappedRoom } from './retagging';
import { takesOver } from './takesOver';
import { evaluateRules } from './thresholds';

/** By the `matchKey` of each tag, since a request can carry the stamps of several clocks. Undefined where none leads. */
function leadsOf({ messages }: CollectorRequest, now: number): Map<string, number> | undefined {
  if (!isAhead(messages.at(-1)?.ts ?? now, now)) return undefined;
  return new Map(messages.flatMap(({ ts, readings }) => readings.map(({ tag }) => [matchKey(tag), leadOver(ts, now)])));
}

/** Takes the readings of one collector request: stores each, moves tiles and runs rules. */
export class Intake {
  accepted = 0;
  duplicates = 0;
  readonly unmapped = new Set<string>();
  /** By slot. */
  readonly movedTiles: WatchedParameter[] = [];
  readonly late: LateSpan[] = [];
  /** By slot: the first readings of tags, where this request brought them. */
  readonly starts = new Map<number, number>();
  private unmappedRoom: number | undefined;
  /** The time of the plant's newest usable reading so far, and whether the present message has changed a value. */
  private newestTs: number;
  private hasChanged = false;
  private readonly leads: Map<string, number> | undefined;

  constructor(
    private readonly commit: Commit,
    private readonly plant: PlantState,
    private readonly request: CollectorRequest,
  ) {
    this.newestTs = plant.memory.lastReadingAt ?? -Infinity;
    this.leads = leadsOf(request, commit.now);
  }

  take({ ts, index, readings }: CollectorMessage): void {
    const entries = this.commit.rows.entriesAt(this.plant.cursor, ts);
    const previousTs = this.newestTs;
    this.hasChanged = false;
    const bySlot = new Array<RowEntry | undefined>(this.plant.channels.length);
    for (const entry of entries) bySlot[entry.slot] = entry;
    const { lastOrder } = this.plant;
    let place = 0;
    for (const reading of readings) {
      const { tag, value, quality } = reading;
      if (lastOrder[place]?.tag !== tag) lastOrder[place] = this.channelOf(tag);
      const channel = lastOrder[place++];
      if (!channel?.parameter) this.unmapped.add(channel?.tag ?? tag);
      if (!channel) continue;
      const stored = bySlot[channel.slot];
      if (!stored) {
        entries.push((bySlot[channel.slot] = { slot: channel.slot, value, quality }));
        if (channel.parameter) this.accepted += 1;
        this.moveSignal(channel, ts, reading);
      } else if (channel.parameter) {
        this.duplicates += 1;
        if (stored.value === value) continue;
        const reason = `${toIso(ts)} already has the value ${stored.value}: check the collector’s clock`;
        rejectReading(this.request, { message: index, tag, reason });
      }
    }
    if (previousTs > -Infinity) noteValues(this.plant, this.hasChanged, previousTs, this.newestTs);
    if (this.newestTs > previousTs) this.plant.memory.lastReadingAt = this.newestTs;
  }

  private moveSignal({ slot, signal, parameter }: Channel, stamp: number, reading: CollectorReading): void {
    const { commit, plant } = this;
    const { now } = commit;
    const { value } = reading;
    if (stamp < signal.firstTs || !hasOwnReading(signal)) {
      // A value that was lent by a former tag gives way, even to an older one. Silence still counts from it.
      const { usableTs, usableArrivedAt } = signal;
      if (!hasOwnReading(signal)) Object.assign(signal, emptySignal(), { usableTs, usableArrivedAt });
      signal.firstTs = stamp;
      this.starts.set(slot, stamp);
    }
    const lead = this.leads?.get(matchKey(reading.tag)) ?? 0;
    const ts = stamp - lead;
    const quality = parameter ? qualityOf(value, reading.quality, parameter.possible) : reading.quality;
    const usable = usableValue({ value, quality });
    const isNewest = takesOver(plant, stamp, lead, signal.stamp, now);

    if (isNewest) {
      if (stamp < signal.stamp) noteMixedClocks(plant, now, signal.stamp);
      signal.stamp = stamp;
      signal.ts = ts;
      signal.value = value;
      signal.quality = reading.quality;
      if (parameter) this.follow(parameter, usable);
    }
    if (usable !== null && (isNewest || stamp > signal.usableTs)) markUsable(signal, Math.min(ts, signal.ts), now);

    const isLate = !isNewest || ts < plant.memory.timersRanUntil;
    if (isLate && parameter?.rules.length) extendSpans(this.late, stamp, stamp).parameterIds.add(parameter.id);
  }

  /** `value` is the parameter's newest, if that is usable. */
  private follow(parameter: WatchedParameter, value: number | null): void {
    const { commit, plant } = this;
    this.movedTiles[parameter.slot] = parameter;
    evaluateRules(commit, plant, parameter, value);
    if (value === null) return;
    if (parameter.signal.ts > this.newestTs) this.newestTs = parameter.signal.ts;
    if (value !== (parameter.lastUsable ?? value)) this.hasChanged = parameter.signal.hasChanged = true;
    parameter.lastUsable = value;
  }

  /** Gives a new tag a channel while there is room, so that mapping it later finds its history. */
  private channelOf(tag: string): Channel | undefined {
    const { commit, plant } = this;
    const known = plant.channelsByTag.get(tag) ?? plant.channelsByTag.get(matchKey(tag));
    if (known) return known;

    this.unmappedRoom ??= unmappedRoom(plant);
    const slot = plant.channels.length;
    if (this.unmappedRoom <= 0 || slot > MAX_SLOT) {
      this.request.warnings.add(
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
