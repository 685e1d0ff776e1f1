import { AUTO_RESOLVE_MS, DAY, MINUTE, sameBounds, SECOND, type Span } from '@biogas/core';
import { batches } from '../db/batches';
import type { AlertRow, PlantRow, Queries, RuleRow, Tables } from '../db/tables';
import type { Job } from '../jobs';
import type { Commit } from './commit';
import { loadSeries, scanReadings, type Series } from '../readings/series';
import type { Services } from '../services';
import { newAlertRow, thresholdOpening } from '../alerts/alertRows';
import { type Excursion, ExcursionFinder } from './excursions';

// The longest delay and the time to auto-resolve: how far a reading's effect on a rule can reach.
const REACH_MS = 60 * MINUTE + AUTO_RESOLVE_MS;
const LONGEST_LOOK_BACK_MS = DAY;
const SPANS_PER_RUN = 1000;

interface LateWork extends Span {
  plantId: string;
  spanIds: string[];
  parameterIds: Set<string>;
}

interface Replay {
  parameter: Series;
  rule: RuleRow;
  finder: ExcursionFinder;
}

/** `spans` come by plant and time. Those within reach of each other are replayed as one. */
function joinSpans(spans: Tables['lateSpans'][]): LateWork[] {
  const joined: LateWork[] = [];
  for (const { id, plantId, parameterIds, fromTs, toTs } of spans) {
    let work = joined.at(-1);
    if (work?.plantId !== plantId || fromTs - work.to > REACH_MS) {
      joined.push((work = { plantId, from: fromTs, to: toTs, spanIds: [], parameterIds: new Set() }));
    }
    work.to = Math.max(work.to, toTs);
    work.spanIds.push(id);
    for (const parameterId of JSON.parse(parameterIds) as string[]) work.parameterIds.add(parameterId);
  }
  return joined;
}

function loggedAlerts(db: Queries, ruleIds: string[], { from, to }: Span): Promise<AlertRow[]> {
  return db
    .selectFrom('alerts')
    .selectAll()
    .where('subjectId', 'in', ruleIds)
    .where((eb) => eb('resolvedAt', 'is', null).or('resolvedAt', '>=', from))
    .where('startedAt', '<=', to)
    .orderBy('startedAt')
    .execute();
}

async function replay(db: Queries, work: LateWork, lookBackMs = REACH_MS): Promise<Replay[]> {
  const series = (await loadSeries(db, work.plantId)).filter(({ id }) => work.parameterIds.has(id));
  const rules = await db
    .selectFrom('rules')
    .selectAll()
    .where('plantId', '=', work.plantId)
    .where('enabled', '=', 1)
    .execute();
  const ruleIds = rules.filter(({ parameterId }) => work.parameterIds.has(parameterId)).map(({ id }) => id);
  if (ruleIds.length === 0) return [];

  // A late alert that this backlog may move or split is replayed from its start to its end.
  const reach = { from: work.from - lookBackMs, to: work.to };
  const logged = await loggedAlerts(db, ruleIds, reach);
  const affected = logged.filter(({ late }) => late);
  const from = Math.min(reach.from, affected[0]?.startedAt ?? Infinity);
  const until = affected.reduce((end, { resolvedAt }) => Math.max(end, resolvedAt ?? end), reach.to);
  const bySeries = series.map((parameter) =>
    rules
      .filter(({ parameterId }) => parameterId === parameter.id)
      .map((rule) => ({ parameter, rule, finder: new ExcursionFinder(rule, until) })),
  );
  const replays = bySeries.flat();
  await scanReadings(
    db,
    series,
    { from, to: Number.MAX_SAFE_INTEGER },
    (index, ts, value, quality) => {
      if (value !== null && quality !== 'bad') bySeries[index]?.forEach(({ finder }) => finder.take(ts, value));
    },
    () => replays.every(({ finder }) => finder.isDone),
  );

  // An excursion that ran on into a live alert is not in the log until this backlog shows where it ended.
  const mayHaveBegunEarlier = ({ rule, finder }: Replay): boolean =>
    !finder.wasCalmBefore(work.from) &&
    !logged.some(({ subjectId, startedAt }) => subjectId === rule.id && startedAt <= work.from);
  const looksFurther = lookBackMs < LONGEST_LOOK_BACK_MS && replays.some(mayHaveBegunEarlier);
  return looksFurther ? replay(db, work, LONGEST_LOOK_BACK_MS) : replays;
}

const overlaps = (alert: AlertRow, { startedAt, resolvedAt }: Excursion): boolean =>
  alert.startedAt <= resolvedAt && (alert.resolvedAt ?? Infinity) > startedAt;

/** A backlog can come in pieces, so a late alert is corrected as more of its readings arrive. */
async function logExcursions(
  commit: Commit,
  plant: PlantRow,
  work: LateWork,
  { parameter, rule, finder }: Replay,
): Promise<void> {
  const { trx } = commit;
  const found = finder.finish(commit.now).filter(({ resolvedAt }) => resolvedAt >= work.from);
  const logged = await loggedAlerts(trx, [rule.id], {
    from: Math.min(work.from, found[0]?.startedAt ?? Infinity),
    to: Math.max(work.to, found.at(-1)?.resolvedAt ?? -Infinity),
  });
  const isCorrectable = (alert: AlertRow): boolean => alert.late === 1 && sameBounds(alert, rule);
  const settled = logged.filter((alert) => !isCorrectable(alert));
  const unconfirmed = new Set(logged.filter(isCorrectable));

  const added: AlertRow[] = [];
  for (const excursion of found) {
    const earlier = [...unconfirmed].filter((alert) => overlaps(alert, excursion));
    const kept = earlier.find(({ ackAt }) => ackAt !== null) ?? earlier[0];
    const { startedAt, at: openedAt, peak: peakValue, resolvedAt } = excursion;
    if (kept) {
      unconfirmed.delete(kept);
      await trx
        .updateTable('alerts')
        .set({ startedAt, openedAt, peakValue, resolvedAt })
        .where('id', '=', kept.id)
        .execute();
      commit.announceAlert(kept.id, 'updated');
    } else if (!settled.some((alert) => overlaps(alert, excursion))) {
      const opening = thresholdOpening(parameter, rule, excursion);
      added.push(
        newAlertRow(plant, { ...opening, late: 1, state: 'resolved', resolvedAt, resolution: 'back_in_range' }),
      );
    }
  }
  for (const batch of batches(added)) await trx.insertInto('alerts').values(batch).execute();
  for (const { id } of added) commit.announceAlert(id, 'resolved');

  for (const { id, ackAt } of unconfirmed) {
    if (ackAt !== null) continue;
    await trx.deleteFrom('alerts').where('id', '=', id).execute();
    commit.announceChange(plant.id, 'plant');
  }
}

/** Enters the excursions among late readings in the log, as resolved alerts that notify nobody. */
export function lateAlertsJob({ db, monitor }: Services): Job {
  return {
    name: 'late alerts',
    everyMs: 2 * SECOND,
    async run() {
      const spans = await db.read
        .selectFrom('lateSpans')
        .selectAll()
        .orderBy('plantId')
        .orderBy('fromTs')
        .limit(SPANS_PER_RUN)
        .execute();
      for (const work of joinSpans(spans)) {
        const replays = await replay(db.read, work);
        await monitor.change([], async (commit) => {
          const plant = await commit.trx
            .selectFrom('plants')
            .selectAll()
            .where('id', '=', work.plantId)
            .executeTakeFirst();
          if (plant?.deletedAt === null) for (const one of replays) await logExcursions(commit, plant, work, one);
          await commit.trx.deleteFrom('lateSpans').where('id', 'in', work.spanIds).execute();
        });
      }
    },
  };
}
