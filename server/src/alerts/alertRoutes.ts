import {
  acknowledgeSchema,
  alertCountsSchema,
  alertDetailSchema,
  alertPageSchema,
  alertQuerySchema,
  idParams,
} from '@biogas/core';
import { type Membership, visiblePlantIds } from '../accounts/access';
import { access, type Api } from '../http/api';
import type { Services } from '../services';
import { acknowledge, resolveByHand } from './alertActions';
import { type AlertScope, countAlerts, findAlertDetail, listAlerts } from './alertQueries';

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
      schema: { summary: 'How many alerts need attention', response: { 200: alertCountsSchema } },
    },
    async ({ member }) => countAlerts(db.read, await scopeOf(member)),
  );

  api.get(
    '/alerts/:id',
    { config: access('view', 'alert'), schema: { summary: 'An alert with its timeline', ...oneAlert } },
    ({ params }) => findAlertDetail(db.read, params.id),
  );

  api.post(
    '/alerts/:id/acknowledge',
    { config: access('operate', 'alert'), schema: { summary: 'Acknowledge', body: acknowledgeSchema, ...oneAlert } },
    async ({ params, body, caller, change }) => {
      await change([], (commit) => acknowledge(commit, params.id, caller.user, body));
      return findAlertDetail(db.read, params.id);
    },
  );

  api.post(
    '/alerts/:id/resolve',
    { config: access('operate', 'alert'), schema: { summary: 'Resolve by hand, which re-arms the rule', ...oneAlert } },
    async ({ params, plantId, caller, change }) => {
      await change([plantId], (commit) => resolveByHand(commit, params.id, caller.user));
      return findAlertDetail(db.read, params.id);
    },
  );
}
