import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAccount } from '../hooks/account/useAccount';
import { AccountPrompts } from '../screens/account/AccountPrompts';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { SignInCodeScreen } from '../screens/account/SignInCodeScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreBackupScreen } from '../screens/backup/RestoreBackupScreen';
import { BatchDetailScreen } from '../screens/batchDetail/BatchDetailScreen';
import { BatchEditorScreen } from '../screens/batchEditor/BatchEditorScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { IngredientEditorScreen } from '../screens/ingredients/IngredientEditorScreen';
import { IngredientSearchScreen } from '../screens/ingredients/IngredientSearchScreen';
import { OwnIngredientsScreen } from '../screens/ingredients/OwnIngredientsScreen';
import { LogServingScreen } from '../screens/logServing/LogServingScreen';
import { ReminderEditorScreen } from '../screens/reminders/ReminderEditorScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { ServingDetailScreen } from '../screens/servingDetail/ServingDetailScreen';
import { MemberEditorScreen } from '../screens/settings/MemberEditorScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { ChangeFoodScreen } from '../screens/standaloneFood/ChangeFoodScreen';
import { StandaloneFoodScreen } from '../screens/standaloneFood/StandaloneFoodScreen';
import { UpgradeScreen } from '../screens/upgrade/UpgradeScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';
import { useAppStage } from './useAppStage';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack(): ReactElement {
  const stage = useAppStage();
  const isSignedIn = useAccount() !== null;
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      layout={({ children, state }) => (
        <>
          {children}
          <AccountPrompts routeName={state.routes[state.index]?.name} />
        </>
      )}
    >
      {stage === 'ledger' && (
        <>
          <Stack.Screen name="Tabs" component={MainTabs} />
          {isSignedIn && <Stack.Screen name="Backup" component={BackupScreen} />}
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="BatchDetail" component={BatchDetailScreen} />
          <Stack.Screen name="ServingDetail" component={ServingDetailScreen} />
          <Stack.Screen name="StandaloneFood" component={StandaloneFoodScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="Ingredients" component={OwnIngredientsScreen} />
          <Stack.Screen name="IngredientSearch" component={IngredientSearchScreen} />
          <Stack.Screen name="IngredientEditor" component={IngredientEditorScreen} />
          {/* Forms slide up but are not native modals, which on iOS would cover the toast. */}
          <Stack.Group
            screenOptions={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
          >
            <Stack.Screen name="BatchEditor" component={BatchEditorScreen} />
            <Stack.Screen name="LogServing" component={LogServingScreen} />
            <Stack.Screen name="ChangeFood" component={ChangeFoodScreen} />
            <Stack.Screen name="MemberEditor" component={MemberEditorScreen} />
            <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
          </Stack.Group>
        </>
      )}
      {stage === 'welcome' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {stage === 'restore' && <Stack.Screen name="RestoreBackup" component={RestoreBackupScreen} />}
      {/* The key closes these when the stage changes. Setup is first: the setup stage starts on it. */}
      <Stack.Group navigationKey={stage}>
        <Stack.Screen name="Setup" component={SetupScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
        <Stack.Screen
          name="Upgrade"
          component={UpgradeScreen}
          options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
        />
      </Stack.Group>
    </Stack.Navigator>
  );
}
