import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useCallback, useState } from 'react';
import { Shell } from '../components/shell/Shell';
import { useNotificationTap, useSessionStage } from '../hooks/data';
import { AlertPage } from '../pages/AlertPage';
import { CreateOrganisationPage } from '../pages/CreateOrganisationPage';
import { IngestKeyPage } from '../pages/IngestKeyPage';
import { ParameterEditorPage } from '../pages/ParameterEditorPage';
import { PlantEditorPage } from '../pages/PlantEditorPage';
import { RuleEditorPage } from '../pages/RuleEditorPage';
import { SignInPage } from '../pages/SignInPage';
import { SignUpPage } from '../pages/SignUpPage';
import { COLOURS } from '../utils/theme';
import { linking } from './linking';
import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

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
      onReady={() => setReady(true)}
      onStateChange={noteShownAlert}
    >
      <Shell signedIn={stage === 'ready'} shownAlertId={shownAlertId}>
        <Stack.Navigator UNSTABLE_routeNamesChangeBehavior="lastUnhandled" screenOptions={{ headerShown: false }}>
          {stage === 'signedOut' && (
            <>
              <Stack.Screen name="SignIn" component={SignInPage} />
              <Stack.Screen name="SignUp" component={SignUpPage} />
            </>
          )}
          {stage === 'noOrganisation' && <Stack.Screen name="CreateOrganisation" component={CreateOrganisationPage} />}
          {stage === 'ready' && (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen name="Alert" component={AlertPage} getId={({ params }) => params.alertId} />
              <Stack.Screen name="PlantEditor" component={PlantEditorPage} />
              <Stack.Screen name="IngestKey" component={IngestKeyPage} />
              <Stack.Screen name="ParameterEditor" component={ParameterEditorPage} />
              <Stack.Screen name="RuleEditor" component={RuleEditorPage} />
            </>
          )}
        </Stack.Navigator>
      </Shell>
    </NavigationContainer>
  );
}
