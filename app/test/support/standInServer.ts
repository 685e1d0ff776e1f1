import {
  type AlertChange,
  type AlertDetail,
  CLOSE_CODES,
  needsAttention,
  type Parameter,
  type Plant,
  toIso,
} from '@biogas/core';
import { AxiosError, CanceledError } from 'axios';
import { buildAlert, buildParameter, buildPlant, DASHBOARD_FIGURES } from './builders';
import { createLiveEmitter } from './liveEmitter';
import { addRoutes, refusal } from './routes';
import { type UserName, USERS } from './users';

export const SERVER_ADDRESS = 'https://monitor.example.test';
export const START = Date.parse('2026-02-03T10:15:00Z');

/** Stands in for the server inside the test's own process. It holds data and evaluates no rules. */
class StandInServer {
  /** `cut` fails every call at once, and `silent` swallows traffic without a word. */
  link: 'up' | 'cut' | 'silent';
  address: string;
  users: typeof USERS;
  tokens: Map<string, UserName>;
  plants: Plant[];
  parameters: Parameter[];
  alerts: AlertDetail[];
  rules;
  equipment;
  reports;
  invites;
  unmappedTags;
  dashboard;
  /** Every call that arrived, as `{ route: 'GET /plants', params, body, user }`. */
  calls;
  live: ReturnType<typeof createLiveEmitter>;
  private routes;
  private actionIds: Set<string>;
  private startedAt: number;

  reset() {
    Object.assign(this, { plants: [], parameters: [], alerts: [], rules: [], equipment: [], reports: [] });
    Object.assign(this, { invites: [], unmappedTags: [], calls: [], routes: [], link: 'up', address: SERVER_ADDRESS });
    this.users = JSON.parse(JSON.stringify(USERS));
    this.tokens = new Map();
    this.actionIds = new Set();
    this.dashboard = { ...DASHBOARD_FIGURES };
    this.startedAt = performance.now();
    this.live = createLiveEmitter(this);
    addRoutes(this);
  }

  /** Follows the test's timers, and not the phone's clock, which a test may set wrong. */
  now() {
    return START + Math.round(performance.now() - this.startedAt);
  }

  /**
   * Answers a route such as `'PATCH /rules/:id'`, in place of any earlier answer. The handler gets
   * `{ id, params, body, me, token, usual }`, where `usual()` gives the earlier answer. It may be
   * async, and may throw a `refusal`.
   */
  on(route: string, handler) {
    this.routes.unshift({ pattern: new RegExp(`^${route.replace(':id', '([^/]+)')}$`), handler });
  }

  callsTo(route: string) {
    return this.calls.filter((call) => call.route === route);
  }

  issueToken(user: UserName) {
    const token = `token-${user}-${this.tokens.size}`;
    this.tokens.set(token, user);
    return token;
  }

  accepts(authorization) {
    return !!this.tokens.get(authorization?.replace('Bearer ', ''));
  }

  isPurity(parameterId: string) {
    return this.parameters.some(({ id, kind }) => id === parameterId && kind === 'ch4');
  }

  endSessions() {
    this.tokens.forEach((_user, token) => this.tokens.set(token, null));
    if (this.link === 'up') this.live.closeAll(CLOSE_CODES.signedOut);
  }

  setLink(link: StandInServer['link']) {
    this.link = link;
    if (link === 'cut') this.live.closeAll();
  }

  addPlant(fields: Partial<Plant> = {}) {
    return this.plants[this.plants.push(buildPlant(fields)) - 1];
  }

  addParameter(plant: Plant, fields: Partial<Parameter> = {}) {
    return this.parameters[this.parameters.push(buildParameter(plant.id, fields)) - 1];
  }

  postReading(parameter: Parameter, value: number | null, { quality = 'good', at = this.now() } = {}) {
    const plant = this.plantOf(parameter);
    parameter.latest = { ts: toIso(at), value, quality };
    this.live.emit({ type: 'reading', plantId: plant.id, parameterId: parameter.id, ...parameter.latest });
    if (quality === 'bad') return;
    plant.lastReadingAt = toIso(at);
    if (plant.status !== 'online') this.setStatus(plant, 'online');
  }

  setStatus(plant: Plant, status: Plant['status']) {
    plant.status = status;
    this.live.emit({ type: 'status', plantId: plant.id, status, lastReadingAt: plant.lastReadingAt });
  }

  openAlert(parameter: Parameter, fields: Partial<AlertDetail> = {}) {
    const alert = buildAlert(this.plantOf(parameter), parameter, toIso(this.now()), { ...fields, revision: 0 });
    this.alerts.unshift(alert);
    return this.update(alert, {}, 'opened');
  }

  /** Changes an alert's facts, and what follows from them. */
  update(alert: AlertDetail, fields: Partial<AlertDetail>, change: AlertChange = 'updated') {
    Object.assign(alert, fields);
    const [raisedAt, ackAt, resolvedAt] = [alert.raisedAt, alert.ackAt, alert.resolvedAt].map(
      (at) => at && Date.parse(at),
    );
    alert.needsAttention = needsAttention({ ...alert, raisedAt, ackAt, resolvedAt }, this.now());
    alert.state = resolvedAt ? 'resolved' : ackAt ? 'acknowledged' : 'open';
    alert.revision++;
    return this.publish(alert, change);
  }

  acknowledge(alert: AlertDetail, { user }, body = {}) {
    const entry = this.addEntry(alert, 'acknowledged', user, body);
    if (!entry) return alert;
    const first = { ackAt: entry.at, ackBy: user.id, ackByName: user.name, ackNote: entry.note };
    return this.update(alert, alert.ackAt ? {} : first, 'acknowledged');
  }

  addNote(alert: AlertDetail, { user }, body) {
    return this.addEntry(alert, 'note', user, body) ? this.update(alert, {}) : alert;
  }

  resolve(alert: AlertDetail, by = null, body = {}) {
    const { at, byName, note } = this.addEntry(alert, 'resolved', by?.user, body);
    const resolution = by ? 'by_hand' : 'back_in_range';
    return this.update(alert, { resolvedAt: at, resolution, resolvedByName: byName, resolveNote: note }, 'resolved');
  }

  /** Null for an action that has been seen before. */
  private addEntry(alert: AlertDetail, type, user, { note = null, actionId = null }) {
    if (actionId && this.actionIds.has(alert.id + actionId)) return null;
    this.actionIds.add(alert.id + actionId);
    const entry = { type, at: toIso(this.now()), tappedAt: null, byName: user?.name ?? null, note };
    alert.timeline.push(entry);
    return entry;
  }

  publish(detail: AlertDetail, change: AlertChange) {
    const { timeline, delayMin, ...alert } = detail;
    this.live.emit({
      type: 'alert',
      ts: toIso(this.now()),
      plantId: alert.plantId,
      alertId: alert.id,
      state: alert.state,
      change,
      alert,
    });
    return detail;
  }

  /** The axios adapter. */
  adapter = (config) =>
    new Promise((resolve, reject) => {
      const fail = (code, response?) => reject(new AxiosError(code, code, config, null, response));
      if (this.link === 'cut' || config.baseURL !== this.address) return fail(AxiosError.ERR_NETWORK);
      const timeout = setTimeout(() => fail(AxiosError.ECONNABORTED), config.timeout);
      config.signal?.addEventListener('abort', () => reject(new CanceledError()));
      if (this.link === 'silent') return;
      this.answer(config)
        .then(
          (body) => resolve({ config, status: body === undefined ? 204 : 200, data: JSON.stringify(body) }),
          (error) => (error.status ? fail(AxiosError.ERR_BAD_RESPONSE, { config, ...error }) : reject(error)),
        )
        .finally(() => clearTimeout(timeout));
    });

  private async answer({ method, url, params = {}, data, headers }) {
    const route = `${method.toUpperCase()} ${url}`;
    const token = headers.get('Authorization')?.replace('Bearer ', '');
    const user = this.tokens.get(token);
    const body = data ? JSON.parse(data) : undefined;
    this.calls.push({ route, params, body, user });
    if (!user && !url.startsWith('/auth/')) throw refusal(401, 'Sign in again');
    const run = ([match, ...earlier]) => {
      if (!match) throw refusal(404, `The stand-in has no ${route}. Add it with server.on().`);
      const id = match.pattern.exec(route)[1];
      return match.handler({ id, params, body, token, me: this.users[user], usual: () => run(earlier) });
    };
    return run(this.routes.filter(({ pattern }) => pattern.test(route)));
  }

  private plantOf({ plantId }: Parameter) {
    return this.plants.find(({ id }) => id === plantId);
  }
}

export const server = new StandInServer();
