import {
  acknowledgeAllSchema,
  acknowledgedAlertsSchema,
  acknowledgeSchema,
  alertCountsQuerySchema,
  alertCountsSchema,
  alertDetailSchema,
  alertNoteSchema,
  alertPageSchema,
  alertQuerySchema,
  idParams,
  resolveSchema,
} from '@biogas/core';
import { type Membership, visiblePlantIds } from '../accounts/access';
import { access, type Api } from '../http/api';
import type { Services } from '../services';
import { acknowledge, addNote, resolveByHand } from './alertActions';
import { type AlertScope, countAlerts, findAlertDetail, findAlerts, listAlerts } from './alertQueries';

export function alertRoutes(api: Api, { db }: Services): void {
  const scopeOf = async (member: Membership): Promise<AlertScope> => ({
    orgId: member.orgId,
    plantIds: await visiblePlantIds(db.read, member),
  });
  const oneAlert = { params: idParams, response: { 200: alertDetailSchema } };

  api.get(
    '/alerts',
    {
      config: access('view'),
      schema: { summary: 'The inbox, newest first', querystring: alertQuerySchema, response: { 200: alertPageSchema } },
    },
    async ({ member, query }) => listAlerts(db.read, await scopeOf(member), query),
  );

  api.get(
    '/alerts/counts',
    {
      config: access('view'),
      schema: {
        summary: 'How many alerts need attention',
        querystring: alertCountsQuerySchema,
        response: { 200: alertCountsSchema },
      },
    },
    async ({ member, query }) => countAlerts(db.read, await scopeOf(member), query),
  );

  api.get(
    '/alerts/:id',
    { config: access('view', 'alert'), schema: { summary: 'An alert with its timeline', ...oneAlert } },
    ({ params }) => findAlertDetail(db.read, params.id),
  );

  api.post(
    '/alerts/:id/acknowledge',
    { config: access('operate', 'alert'), schema: { summary: 'Acknowledge', body: acknowledgeSchema, ...oneAlert } },
    async ({ params, plantId, body, caller, change }) => {
      await change([], ({ ledger }) =>
        acknowledge(ledger, { plantIds: [plantId], ids: [params.id] }, caller.user, body),
      );
      return findAlertDetail(db.read, params.id);
    },
  );

  api.post(
    '/alerts/acknowledge',
    {
      config: access('operate'),
      schema: {
        summary: 'Acknowledge these alerts and no others. Any that have gone are skipped.',
        body: acknowledgeAllSchema,
        response: { 200: acknowledgedAlertsSchema },
      },
    },
    async ({ body, member, caller, change }) => {
      const { ids } = body;
      await change([], async ({ trx, ledger }) =>
        acknowledge(ledger, { plantIds: await visiblePlantIds(trx, member), ids }, caller.user, body),
      );
      return { items: await findAlerts(db.read, await scopeOf(member), ids) };
    },
  );

  api.post(
    '/alerts/:id/notes',
    {
      config: access('operate', 'alert'),
      schema: { summary: 'Add a note to the timeline', body: alertNoteSchema, ...oneAlert },
    },
    async ({ params: { id }, plantId, body, caller, change }) => {
      await change([], ({ ledger }) => addNote(ledger, { plantId, id }, caller.user, body));
      return findAlertDetail(db.read, id);
    },
  );

  api.post(
    '/alerts/:id/resolve',
    {
      config: access('operate', 'alert'),
      schema: { summary: 'Resolve by hand, which re-arms the rule', body: resolveSchema, ...oneAlert },
    },
    async ({ params: { id }, plantId, body, caller, change }) => {
      await change([plantId], ({ ledger }) => resolveByHand(ledger, { plantId, id }, caller.user, body.note));
      return findAlertDetail(db.read, id);
    },
  );
}
