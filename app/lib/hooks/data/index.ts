// Everything that screens know of the server, the cache and the connection.
export { DataProvider } from './DataProvider';
export { reread } from './reread';
export type { Change, Resource } from './resource';
export * from './useAccount';
export * from './useAlerts';
export * from './useClock';
export * from './useConnection';
export * from './useEquipment';
export * from './useHistory';
export * from './useLiveValue';
export * from './useMembers';
export * from './useNotice';
export * from './useNotifications';
export * from './useParameters';
export * from './usePlants';
export * from './useReports';
export * from './useRules';
export * from './useSession';

export type { AlertFilter } from '../../services/alertService';
export { ApiError } from '../../services/apiError';
export type { HistoryRequest } from '../../services/readingService';
export { IS_SERVER_FIXED } from '../../services/serverAddress';
export { serverNow } from '../../stores/live/clockStore';
export { showNotice } from '../../stores/noticeStore';
export type { DashboardFigures, ParameterInfo } from '../../stores/cache/queries';
export type { Trail } from '../../stores/live/trail';
