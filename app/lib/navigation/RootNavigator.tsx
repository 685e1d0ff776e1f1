import { toIso } from '@biogas/core';
import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useState } from 'react';
import { needing } from '../components/commons/Permitted';
import { withPageBoundary } from '../components/shell/PageBoundary';
import { Shell } from '../components/shell/Shell';
import type { ShownAlerts } from '../hooks/alerts/useAttention';
import { type PushTap, serverNow, useNotificationTap, useSessionStage } from '../hooks/data';
import { AlertAddressPage } from '../pages/AlertAddressPage';
import { AlertPage } from '../pages/AlertPage';
import { CreateOrganisationPage } from '../pages/CreateOrganisationPage';
import { EquipmentEditorPage } from '../pages/EquipmentEditorPage';
import { IngestKeyPage } from '../pages/IngestKeyPage';
import { InvitePage } from '../pages/InvitePage';
import { MemberPage } from '../pages/MemberPage';
import { MembersPage } from '../pages/MembersPage';
import { OrganisationPage } from '../pages/OrganisationPage';
import { ParameterEditorPage } from '../pages/ParameterEditorPage';
import { PasswordPage } from '../pages/PasswordPage';
import { PlantAlertsPage } from '../pages/PlantAlertsPage';
import { PlantEditorPage } from '../pages/PlantEditorPage';
import { ProfilePage } from '../pages/ProfilePage';
import { QuietHoursPage } from '../pages/QuietHoursPage';
import { ReportPage } from '../pages/ReportPage';
import { ResetPasswordPage } from '../pages/ResetPasswordPage';
import { RuleEditorPage } from '../pages/RuleEditorPage';
import { SignInPage } from '../pages/SignInPage';
import { SignUpPage } from '../pages/SignUpPage';
import { COLOURS } from '../utils/theme';
import { linking } from './linking';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const forAdministrators = needing('administer');

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: COLOURS.forest, background: COLOURS.white },
};

const NONE_SHOWN: ShownAlerts = {};

export function RootNavigator(): ReactElement {
  const stage = useSessionStage();
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [ready, setReady] = useState(false);
  const [shown, setShown] = useState(NONE_SHOWN);
  const openTapped = useCallback(
    ({ alertId, plantId }: PushTap) =>
      plantId ? navigation.navigate('PlantAlerts', { plantId }) : navigation.navigate('Alert', { alertId }),
    [navigation],
  );
  useNotificationTap(openTapped, ready);

  function noteShownAlert(): void {
    const { name, params } = navigation.getCurrentRoute() ?? {};
    setShown(name === 'Alert' || name === 'PlantAlerts' ? { ...params, since: toIso(serverNow()) } : NONE_SHOWN);
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      linking={linking}
      documentTitle={{ formatter: () => 'Biogas Monitor' }}
      onReady={() => {
        setReady(true);
        noteShownAlert();
      }}
      onStateChange={noteShownAlert}
    >
      <Shell signedIn={stage === 'ready'} shown={shown}>
        <Stack.Navigator
          screenLayout={withPageBoundary}
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
          screenOptions={{ headerShown: false }}
        >
          {stage === 'signedOut' && (
            <>
              <Stack.Screen name="SignIn" component={SignInPage} />
              <Stack.Screen name="SignUp" component={SignUpPage} />
              <Stack.Screen name="ResetPassword" component={ResetPasswordPage} />
            </>
          )}
          {stage === 'noOrganisation' && <Stack.Screen name="CreateOrganisation" component={CreateOrganisationPage} />}
          {stage === 'ready' && (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="PlantAlerts" component={PlantAlertsPage} getId={({ params }) => params.plantId} />
              <Stack.Screen name="Alert" component={AlertPage} getId={({ params }) => params.alertId} />
              <Stack.Screen name="PlantEditor" component={PlantEditorPage} layout={forAdministrators} />
              <Stack.Screen name="IngestKey" component={IngestKeyPage} />
              <Stack.Screen name="ParameterEditor" component={ParameterEditorPage} layout={forAdministrators} />
              <Stack.Screen name="RuleEditor" component={RuleEditorPage} />
              <Stack.Screen name="EquipmentEditor" component={EquipmentEditorPage} />
              <Stack.Screen name="Report" component={ReportPage} />
              <Stack.Screen name="Profile" component={ProfilePage} />
              <Stack.Screen name="Password" component={PasswordPage} />
              <Stack.Screen name="QuietHours" component={QuietHoursPage} />
              <Stack.Screen name="AlertAddress" component={AlertAddressPage} />
              <Stack.Screen name="Organisation" component={OrganisationPage} layout={forAdministrators} />
              <Stack.Screen name="Members" component={MembersPage} layout={forAdministrators} />
              <Stack.Screen name="Member" component={MemberPage} layout={forAdministrators} />
              <Stack.Screen name="Invite" component={InvitePage} layout={forAdministrators} />
            </>
          )}
        </Stack.Navigator>
      </Shell>
    </NavigationContainer>
  );
}
