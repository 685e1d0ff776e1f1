import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import type { RootRoutes } from './routes';

/** Every screen's address, so that reload, back and bookmarks work in a browser. */
export const linking: LinkingOptions<RootRoutes> = {
  prefixes: ['biogas-monitor://'],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Tabs',
    screens: {
      SignIn: 'sign-in',
      // A link must not choose the server that a password is sent to.
      SignUp: { path: 'sign-up', parse: { server: () => undefined } },
      ResetPassword: { path: 'reset-password', parse: { server: () => undefined } },
      CreateOrganisation: 'organisation',
      Tabs: {
        screens: {
          PlantsTab: {
            initialRouteName: 'Plants',
            screens: {
              // Not empty: that would give /app, which is outside the service worker's scope and cannot load offline.
              Plants: 'plants',
              Plant: 'plants/:plantId',
              PlantSetup: 'plants/:plantId/set-up',
            },
          },
          Alerts: 'alerts',
          Reports: 'reports',
          Settings: 'settings',
        },
      },
      Alert: 'alerts/:alertId',
      PlantAlerts: 'plants/:plantId/alerts',
      PlantEditor: 'plant-editor',
      IngestKey: 'plants/:plantId/ingest-key',
      ParameterEditor: 'plants/:plantId/parameter',
      RuleEditor: 'plants/:plantId/rule',
      EquipmentEditor: 'plants/:plantId/equipment',
      Report: 'reports/:reportId',
      Profile: 'settings/profile',
      Password: 'settings/password',
      QuietHours: 'settings/quiet-hours',
      AlertAddress: 'settings/alert-address',
      Organisation: 'settings/organisation',
      Members: 'settings/members',
      Member: 'settings/members/:memberId',
      Invite: 'settings/invite',
    },
  },
};
