import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AlertDetailScreen } from '../components/alerts/AlertDetailScreen';
import { RosterAlertsScreen } from '../components/alerts/RosterAlertsScreen';
import { BrowserScreen } from '../components/browser/BrowserScreen';
import { WebsiteScreen } from '../components/browser/WebsiteScreen';
import { MoveDetailScreen } from '../components/moves/MoveDetailScreen';
import { MoveFormScreen } from '../components/moves/MoveFormScreen';
import { ListingHistoryScreen } from '../components/releases/ListingHistoryScreen';
import { ReleaseDetailScreen } from '../components/releases/ReleaseDetailScreen';
import { ReportWizardScreen } from '../components/reports/ReportWizardScreen';
import { SentReportScreen } from '../components/reports/SentReportScreen';
import { DeleteAccountScreen } from '../components/settings/DeleteAccountScreen';
import { MonitoredPlatformsScreen } from '../components/settings/MonitoredPlatformsScreen';
import { PasskeysScreen } from '../components/settings/PasskeysScreen';
import { PlanScreen } from '../components/settings/PlanScreen';
import { FinishSetupScreen } from '../components/setup/FinishSetupScreen';
import { useNeedsSetup } from '../hooks/useNeedsSetup';
import type { AccountParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<AccountParamList>();

const MODAL_OPTIONS = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
} as const;

export function AccountNavigator(): ReactElement {
  const needsSetup = useNeedsSetup();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {/* One route for both, so that it stays under the website when setup ends there. */}
      <Stack.Screen
        name="Home"
        component={needsSetup ? FinishSetupScreen : TabNavigator}
      />
      {!needsSetup && (
        <Stack.Group>
          <Stack.Screen name="ReleaseDetail" component={ReleaseDetailScreen} />
          <Stack.Screen
            name="ListingHistory"
            component={ListingHistoryScreen}
          />
          <Stack.Screen name="AlertDetail" component={AlertDetailScreen} />
          <Stack.Screen name="RosterAlerts" component={RosterAlertsScreen} />
          <Stack.Screen name="SentReport" component={SentReportScreen} />
          <Stack.Screen name="MoveDetail" component={MoveDetailScreen} />
          <Stack.Screen
            name="MonitoredPlatforms"
            component={MonitoredPlatformsScreen}
          />
          <Stack.Screen
            name="ReportWizard"
            component={ReportWizardScreen}
            options={MODAL_OPTIONS}
          />
          <Stack.Screen
            name="MoveForm"
            component={MoveFormScreen}
            options={MODAL_OPTIONS}
          />
        </Stack.Group>
      )}
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="Passkeys" component={PasskeysScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen
        name="Browser"
        component={BrowserScreen}
        options={MODAL_OPTIONS}
      />
      <Stack.Screen
        name="Website"
        component={WebsiteScreen}
        options={MODAL_OPTIONS}
      />
    </Stack.Navigator>
  );
}
