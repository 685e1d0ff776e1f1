import { enforceAccess } from './accounts/access';
import { authRoutes } from './accounts/authRoutes';
import { organisationRoutes } from './accounts/organisationRoutes';
import { alertRoutes } from './alerts/alertRoutes';
import { lateAlertsJob } from './alerts/lateAlerts';
import { ruleRoutes } from './alerts/ruleRoutes';
import type { Api } from './http/api';
import { healthRoutes } from './http/health';
import { ingestRoutes } from './ingest/routes';
import type { Job } from './jobs';
import { liveRoutes } from './live/routes';
import { equipmentRoutes } from './plants/equipmentRoutes';
import { parameterRoutes } from './plants/parameterRoutes';
import { plantRoutes } from './plants/plantRoutes';
import { plantPurgeJob } from './plants/purge';
import { dashboardRoutes } from './readings/dashboard';
import { readingRoutes } from './readings/routes';
import { summariserJob } from './readings/summariser';
import type { Services } from './services';

const ROUTES = [
  healthRoutes,
  authRoutes,
  organisationRoutes,
  plantRoutes,
  parameterRoutes,
  equipmentRoutes,
  readingRoutes,
  dashboardRoutes,
  ruleRoutes,
  alertRoutes,
  liveRoutes,
];

export async function addRoutes(api: Api, services: Services): Promise<void> {
  await api.register(async (scope: Api) => ingestRoutes(scope, services));
  await api.register(async (scope: Api) => {
    enforceAccess(scope, services);
    for (const routes of ROUTES) routes(scope, services);
  });
}

export function backgroundJobs(services: Services): Job[] {
  const { db, clock, monitor, hub } = services;
  return [
    monitor.timersJob(),
    lateAlertsJob(services),
    hub.heartbeatJob(),
    summariserJob(db, clock),
    plantPurgeJob(db),
  ];
}
