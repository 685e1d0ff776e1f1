import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type PlantSegment = 'live' | 'dashboard' | 'history' | 'rules';

/** The screens of the Plants tab, which keep the tab bar. */
export type PlantsRoutes = {
  Plants: undefined;
  /** `parameterId` is the parameter that History opens on. */
  Plant: { plantId: string; segment?: PlantSegment; parameterId?: string };
  PlantSetup: { plantId: string };
};

export type TabRoutes = {
  PlantsTab: NavigatorScreenParams<PlantsRoutes> | undefined;
  Alerts: undefined;
  Reports: undefined;
  Settings: undefined;
};

/** The screens that fill the window. */
export type RootRoutes = {
  SignIn: undefined;
  /** `server` is the address typed at Sign-in. */
  SignUp: { server?: string } | undefined;
  ResetPassword: { server?: string; email?: string } | undefined;
  CreateOrganisation: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `focus` opens it with the keyboard on the note. */
  Alert: { alertId: string; focus?: 'note' };
  PlantAlerts: { plantId: string; focus?: 'note' };
  PlantEditor: { plantId?: string } | undefined;
  IngestKey: { plantId: string };
  /** `tag` is an unmapped tag to start from. */
  ParameterEditor: { plantId: string; parameterId?: string; tag?: string };
  RuleEditor: { plantId: string; ruleId?: string; parameterId?: string };
  /** `name` is a reported name to start from. */
  EquipmentEditor: { plantId: string; equipmentId?: string; name?: string };
  Report: { reportId: string };
  Profile: undefined;
  Password: undefined;
  QuietHours: undefined;
  AlertAddress: undefined;
  Organisation: undefined;
  Members: undefined;
  Member: { memberId: string };
  Invite: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;
export type RootPageProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;
export type PlantsPageProps<Name extends keyof PlantsRoutes> = NativeStackScreenProps<RootRoutes & PlantsRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation` by merging
    interface RootParamList extends RootRoutes {}
  }
}
