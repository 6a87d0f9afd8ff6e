import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAccountServices } from '@/hooks/useAccount';
import { usePlayers } from '@/hooks/usePlayers';
import { useReminderScheduler } from '@/hooks/useReminders';
import { AboutScreen } from '@/screens/about/AboutScreen';
import { LegalScreen } from '@/screens/about/LegalScreen';
import { LicenseListScreen } from '@/screens/about/LicenseListScreen';
import { LicenseScreen } from '@/screens/about/LicenseScreen';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { EmailCodeScreen } from '@/screens/account/EmailCodeScreen';
import { FeedbackScreen } from '@/screens/feedback/FeedbackScreen';
import { BackupScreen } from '@/screens/backup/BackupScreen';
import { RestoreScreen } from '@/screens/backup/RestoreScreen';
import { GameDetailScreen } from '@/screens/game/GameDetailScreen';
import { GameEditorScreen } from '@/screens/game/GameEditorScreen';
import { BestsScreen } from '@/screens/insights/BestsScreen';
import { PracticeTotalsScreen } from '@/screens/insights/PracticeTotalsScreen';
import { RecentFormScreen } from '@/screens/insights/RecentFormScreen';
import { SplitsScreen } from '@/screens/insights/SplitsScreen';
import { LanguageScreen } from '@/screens/more/LanguageScreen';
import { ThemeScreen } from '@/screens/more/ThemeScreen';
import { FirstPlayerScreen } from '@/screens/onboarding/FirstPlayerScreen';
import { WelcomeScreen } from '@/screens/onboarding/WelcomeScreen';
import { PlayerCardScreen } from '@/screens/player/PlayerCardScreen';
import { PlayerEditorScreen } from '@/screens/player/PlayerEditorScreen';
import { PlayerListScreen } from '@/screens/player/PlayerListScreen';
import { PracticeDetailScreen } from '@/screens/practice/PracticeDetailScreen';
import { PracticeEditorScreen } from '@/screens/practice/PracticeEditorScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';
import { ScheduleEditorScreen } from '@/screens/schedule/ScheduleEditorScreen';
import { ShareGameScreen } from '@/screens/share/ShareGameScreen';
import { SharePlayerScreen } from '@/screens/share/SharePlayerScreen';
import { ShareStatsScreen } from '@/screens/share/ShareStatsScreen';
import { SpreadsheetScreen } from '@/screens/spreadsheet/SpreadsheetScreen';
import { SubscriptionScreen } from '@/screens/subscription/SubscriptionScreen';
import { FirstSyncHost } from '@/screens/sync/FirstSyncHost';
import { SyncStatusScreen } from '@/screens/sync/SyncStatusScreen';
import { TeamEditorScreen } from '@/screens/team/TeamEditorScreen';
import { TeamListScreen } from '@/screens/team/TeamListScreen';
import { toNavigationTheme } from '@/theme/navigationTheme';
import { useAppTheme } from '@/theme/useAppTheme';

import { getStatusBarStyle, MainStatusBar } from './MainStatusBar';
import { MainTabs } from './MainTabs';
import type { RootStackParamList } from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

function MainScreen(): ReactElement {
  if (usePlayers().length > 0) {
    return <MainTabs />;
  }
  return (
    <>
      {/* Replaces the style that a tab set before the phone was erased. */}
      <MainStatusBar />
      <WelcomeScreen />
    </>
  );
}

export function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  const hasPlayer = usePlayers().length > 0;
  useReminderScheduler();
  useAccountServices();
  return (
    <NavigationContainer
      theme={toNavigationTheme(theme)}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          statusBarStyle: getStatusBarStyle(theme.colors.background),
        }}
      >
        <Stack.Screen name="Main" component={MainScreen} />
        <Stack.Screen name="FirstPlayer" component={FirstPlayerScreen} />
        <Stack.Screen name="Account" component={AccountScreen} />
        <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="Terms" component={LegalScreen} />
        <Stack.Screen name="Privacy" component={LegalScreen} />
        {hasPlayer && (
          <Stack.Group>
            <Stack.Screen name="GameEditor" component={GameEditorScreen} />
            <Stack.Screen name="GameDetail" component={GameDetailScreen} />
            <Stack.Screen
              name="PracticeEditor"
              component={PracticeEditorScreen}
            />
            <Stack.Screen
              name="PracticeDetail"
              component={PracticeDetailScreen}
            />
            <Stack.Screen
              name="ScheduleEditor"
              component={ScheduleEditorScreen}
            />
            <Stack.Screen name="Bests" component={BestsScreen} />
            <Stack.Screen
              name="PracticeTotals"
              component={PracticeTotalsScreen}
            />
            <Stack.Screen name="RecentForm" component={RecentFormScreen} />
            <Stack.Screen name="Splits" component={SplitsScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Spreadsheet" component={SpreadsheetScreen} />
            <Stack.Screen name="PlayerList" component={PlayerListScreen} />
            <Stack.Screen name="PlayerCard" component={PlayerCardScreen} />
            <Stack.Screen name="PlayerEditor" component={PlayerEditorScreen} />
            <Stack.Screen name="ShareGame" component={ShareGameScreen} />
            <Stack.Screen name="ShareStats" component={ShareStatsScreen} />
            <Stack.Screen name="SharePlayer" component={SharePlayerScreen} />
            <Stack.Screen name="TeamList" component={TeamListScreen} />
            <Stack.Screen name="TeamEditor" component={TeamEditorScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="LicenseList" component={LicenseListScreen} />
            <Stack.Screen name="License" component={LicenseScreen} />
            <Stack.Screen name="Language" component={LanguageScreen} />
            <Stack.Screen name="Theme" component={ThemeScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      <FirstSyncHost />
    </NavigationContainer>
  );
}
