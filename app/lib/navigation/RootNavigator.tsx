import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useState } from 'react';
import { needing } from '../components/commons/Permitted';
import { Shell } from '../components/shell/Shell';
import { useNotificationTap, useSessionStage } from '../hooks/data';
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

export function RootNavigator(): ReactElement {
  const stage = useSessionStage();
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [ready, setReady] = useState(false);
  const [shownAlertId, setShownAlertId] = useState<string>();
  const openAlert = useCallback((alertId: string) => navigation.navigate('Alert', { alertId }), [navigation]);
  useNotificationTap(openAlert, ready);

  function noteShownAlert(): void {
    const params = navigation.getCurrentRoute()?.params;
    setShownAlertId(params && 'alertId' in params ? String(params.alertId) : undefined);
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
      <Shell signedIn={stage === 'ready'} shownAlertId={shownAlertId}>
        <Stack.Navigator UNSTABLE_routeNamesChangeBehavior="lastUnhandled" screenOptions={{ headerShown: false }}>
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
