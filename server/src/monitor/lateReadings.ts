import { isDeepStrictEqual } from 'node:util';
import { groupBy, HOUR, SECOND, usableValue } from '@biogas/core';
import type { AlertRow, Queries } from '../db/tables';
import type { Job } from '../jobs';
import { loadSeries, scanReadings, type Series } from '../readings/series';
import { parameterClock } from '../readings/signal';
import type { Services } from '../services';
import type { Commit } from './commit';
import { coverLateWarnings, LogCorrection } from './correctLog';
import { joinSpanRows, type LateSpan } from './lateSpans';
import { loadPlantState, type PlantState } from './plantState';
import { earliestPendingStart, leadOf, RuleReplay } from './ruleReplay';

const SPANS_PER_RUN = 1000;
const FIRST_LOOK_AHEAD_MS = HOUR;

/** The alerts of these rules that were live at some time from `from` to `to`, by rule and oldest first. */
async function readLogs(db: Queries, ruleIds: string[], from: number, to: number): Promise<Map<string, AlertRow[]>> {
  const alerts = await db
    .selectFrom('alerts')
    .selectAll()
    .where('subjectId', 'in', ruleIds)
    .where((eb) => eb('resolvedAt', 'is', null).or('resolvedAt', '>=', from))
    .where('startedAt', '<=', to)
    .orderBy('startedAt')
    .orderBy('openedAt')
    .execute();
  return groupBy(alerts, ({ subjectId }) => subjectId);
}

/** The replay of one run of late readings. It is read off the writer, and only its last stretch inside the commit. */
class SpanReplay {
  private logs = new Map<string, AlertRow[]>();
  /** By parameter: the stamp of the newest reading that its rules have been shown. */
  private readonly readUntil = new Map<string, number>();

  private constructor(
    private readonly series: Series[],
    private readonly replays: RuleReplay[],
  ) {}

  /** Undefined where no rule watches these readings any more. */
  static async start(
    db: Queries,
    plant: PlantState,
    series: Series[],
    span: LateSpan,
  ): Promise<SpanReplay | undefined> {
    const watched = plant.parameters.filter(({ id, signal }) => span.parameterIds.has(id) && span.from <= signal.stamp);
    const rules = watched.flatMap((parameter) => parameter.rules);
    if (rules.length === 0) return undefined;
    const from = Math.min(...rules.map((rule) => earliestPendingStart(rule, span.from - leadOf(plant, rule))));
    const ruleIds = rules.map(({ id }) => id);
    const logs = await readLogs(db, ruleIds, from, span.from);
    const replay = new SpanReplay(
      series.filter(({ id }) => watched.some((parameter) => parameter.id === id)),
      rules.map((rule) => new RuleReplay(rule, span, logs.get(rule.id) ?? [], leadOf(plant, rule))),
    );
    const newest = Math.max(...watched.map(({ signal }) => signal.ts));
    for (let ahead = FIRST_LOOK_AHEAD_MS; ; ahead *= 8) {
      await replay.readTo(db, plant, span.to + ahead);
      if (span.to + ahead >= newest || replay.running.length === 0) return replay;
    }
  }

  /** False if a rule has changed meanwhile, so that the replay must start again. */
  async apply(commit: Commit, plant: PlantState): Promise<boolean> {
    const isAsReplayed = ({ rule }: RuleReplay): boolean => {
      const now = plant.rules.get(rule.id);
      return (
        now?.enabled === 1 && now.parameter.slot === rule.parameter.slot && isDeepStrictEqual(now.limits, rule.limits)
      );
    };
    if (!this.replays.every(isAsReplayed)) return false;
    const until = Math.max(...this.replays.map(({ stoppedAt }) => stoppedAt ?? Number.MAX_SAFE_INTEGER));
    await this.readTo(commit.trx, plant, until);

    for (const parameter of plant.parameters) {
      const alerts: AlertRow[] = [];
      for (const rule of parameter.rules) {
        const replay = this.replays.find((one) => one.rule.id === rule.id);
        if (!replay) continue;
        if (replay.stoppedAt === null)
          replay.finish(Math.max(parameter.signal.ts, parameterClock(parameter.signal, commit.now)));
        const log = (await commit.ledger.take(this.logs.get(rule.id) ?? [])).map(({ alert }) => alert);
        alerts.push(...(await new LogCorrection(commit, plant, rule, replay, log).apply()));
      }
      coverLateWarnings(commit, plant, alerts);
    }
    return true;
  }

  private get running(): RuleReplay[] {
    return this.replays.filter(({ stoppedAt }) => stoppedAt === null);
  }

  /** Goes no further than each parameter's newest reading, past which lie only stamps that it has overruled. */
  private async readTo(db: Queries, plant: PlantState, to: number): Promise<void> {
    const from = Math.min(...this.replays.map((replay) => replay.from));
    const ruleIds = this.replays.map(({ rule }) => rule.id);
    this.logs = await readLogs(db, ruleIds, from, to);
    const { running } = this;
    for (const replay of running) replay.setLog(this.logs.get(replay.rule.id) ?? []);

    const reads = this.series.flatMap((series) => {
      const replays = running.filter(({ rule }) => rule.parameterId === series.id);
      const leadMs = replays[0]?.leadMs ?? 0;
      const { ts = -Infinity, stamp = ts } = plant.parametersById.get(series.id)?.signal ?? {};
      const after = this.readUntil.get(series.id) ?? Math.min(...replays.map((replay) => replay.from)) + leadMs - 1;
      const until = Math.min(to + leadMs, leadMs > 0 ? stamp : ts);
      return replays.length > 0 && after < until ? [{ series, replays, after, until }] : [];
    });
    if (reads.length === 0) return;
    await scanReadings(
      db,
      reads.map(({ series }) => series),
      { from: Math.min(...reads.map(({ after }) => after)) + 1, to: Math.max(...reads.map(({ until }) => until)) + 1 },
      (index, ts, value, quality) => {
        const read = reads[index];
        if (!read || ts <= read.after || ts > read.until) return;
        for (const replay of read.replays) replay.take(ts, usableValue({ value, quality }));
      },
      () => this.running.length === 0,
    );
    for (const { series, until } of reads) this.readUntil.set(series.id, until);
  }
}

/** Corrects the log for readings that came out of order, so that it ends as if they had come in order. */
export function lateReadingsJob({ db, clock, monitor }: Services): Job {
  async function replayPlant(plantId: string, spans: LateSpan[], stopping: AbortSignal): Promise<void> {
    const plant = await loadPlantState(db.read, plantId, clock.now());
    const series = await loadSeries(db.read, plantId);
    for (const span of spans) {
      if (stopping.aborted) return;
      const replay = plant && (await SpanReplay.start(db.read, plant, series, span));
      const isDone = await monitor.change([], async (commit) => {
        const current = await commit.plant(plantId);
        if (replay && current && !(await replay.apply(commit, current))) return false;
        await commit.trx.deleteFrom('lateSpans').where('id', 'in', span.ids).execute();
        return true;
      });
      if (!isDone) return;
    }
  }

  return {
    name: 'late alerts',
    everyMs: 2 * SECOND,
    async run(stopping) {
      const plants = await db.read.selectFrom('lateSpans').select('plantId').distinct().execute();
      for (const { plantId } of plants) {
        const rows = await db.read
          .selectFrom('lateSpans')
          .selectAll()
          .where('plantId', '=', plantId)
          .orderBy('fromTs')
          .limit(SPANS_PER_RUN)
          .execute();
        await replayPlant(plantId, joinSpanRows(rows), stopping);
      }
    },
  };
}
