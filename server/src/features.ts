import { enforceAccess } from './accounts/access';
import { authRoutes } from './accounts/authRoutes';
import { expirySweepJob, organisationPurgeJob } from './accounts/cleanUp';
import { inviteRoutes } from './accounts/inviteRoutes';
import { memberRoutes } from './accounts/memberRoutes';
import { organisationRoutes } from './accounts/organisationRoutes';
import { profileRoutes } from './accounts/profileRoutes';
import { alertRoutes } from './alerts/alertRoutes';
import { attentionLapseJob } from './alerts/attentionLapse';
import { healthRoutes } from './health/routes';
import type { Api } from './http/api';
import { allowDevelopmentOrigins, compressLargeAnswers } from './http/app';
import { ingestRoutes } from './ingest/routes';
import type { Job } from './jobs';
import { liveRoutes } from './live/routes';
import { lateReadingsJob } from './monitor/lateReadings';
import type { Notifier } from './notifications/notifier';
import { pushReceiptsJob } from './notifications/receipts';
import { notificationRoutes } from './notifications/routes';
import { dashboardRoutes } from './plants/dashboard';
import { equipmentRoutes } from './plants/equipmentRoutes';
import { muteRoutes } from './plants/muteRoutes';
import { parameterRoutes } from './plants/parameterRoutes';
import { plantRoutes } from './plants/plantRoutes';
import { plantPurgeJob } from './plants/purge';
import { ruleRoutes } from './plants/ruleRoutes';
import { readingRoutes } from './readings/routes';
import { summariserJob } from './readings/summariser';
import { reportsJob } from './reports/job';
import { reportRoutes } from './reports/routes';
import type { Services } from './services';

const ROUTES = [
  healthRoutes,
  authRoutes,
  profileRoutes,
  notificationRoutes,
  organisationRoutes,
  inviteRoutes,
  memberRoutes,
  plantRoutes,
  parameterRoutes,
  equipmentRoutes,
  readingRoutes,
  dashboardRoutes,
  ruleRoutes,
  muteRoutes,
  alertRoutes,
  reportRoutes,
  liveRoutes,
];

export async function addRoutes(api: Api, services: Services): Promise<void> {
  await api.register(async (scope: Api) => ingestRoutes(scope, services));
  await api.register(async (scope: Api) => {
    await allowDevelopmentOrigins(scope);
    await compressLargeAnswers(scope);
    enforceAccess(scope, services);
    for (const routes of ROUTES) routes(scope, services);
  });
}

export function backgroundJobs(services: Services, notifier: Notifier): Job[] {
  const { db, clock, monitor, hub } = services;
  return [
    monitor.timersJob(),
    lateReadingsJob(services),
    attentionLapseJob(services),
    ...notifier.jobs(),
    pushReceiptsJob(services),
    hub.heartbeatJob(),
    summariserJob(db, clock),
    organisationPurgeJob(services),
    reportsJob(services),
    plantPurgeJob(db),
    expirySweepJob(services),
    { name: 'checkpoints', everyMs: 100, run: () => db.checkpoint() },
  ];
}
